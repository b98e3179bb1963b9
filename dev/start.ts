import path from 'node:path';
import { systemClock } from '@andante/contract/time';
import { createApp } from '../server/src/app';
import { createSmtpMailer } from '../server/src/mail';
import { createSocketPush } from '../server/src/notices/socketPush';
import { createFakeGateway } from '../test/fakes/gateway';
import { codeIn } from '../test/fakes/mailbox';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './database';
import { localConfig } from './localConfig';
import { startMailbox } from './mailbox';
import { claimDatabase } from './sample/claimDatabase';
import { LOGINS, SAMPLE_PASSWORD } from './sample/logins';
import { seedSampleClinic } from './sample/seed';

const { HOST, PORT = '4000', PREVIEW_PORT = '5173' } = process.env;

const main = async () => {
  await createDevDatabaseIfMissing();
  await claimDatabase(DEV_DATABASE_URL);

  let latestCode = {};
  const mailbox = await startMailbox(({ to, raw }) => {
    const code = codeIn(raw);
    console.log(code ? `Code for ${to}: ${code}` : `Mail to ${to}`);
    latestCode = code ? { to, code } : latestCode;
  });

  const config = localConfig(DEV_DATABASE_URL, {
    HOST,
    PORT,
    SMTP_URL: mailbox.url,
    LOG_LEVEL: 'warn',
  });
  const app = await createApp({
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    createGateway: createFakeGateway,
    createPush: createSocketPush,
  });
  app.api.get(
    '/dev/latest-code',
    { config: { allow: 'anyone' } },
    async () => latestCode,
  );

  if (
    !(await app.context.db
      .selectFrom('clinic')
      .select('name')
      .executeTakeFirst())
  ) {
    await seedSampleClinic(app.context);
  }
  await app.work();
  await app.listen();

  const { createServer } = await import('vite');
  const preview = await createServer({
    root: path.join(__dirname, 'preview'),
    server: {
      host: '127.0.0.1',
      port: Number(PREVIEW_PORT),
      strictPort: true,
      proxy: {
        '/api': {
          target: `http://127.0.0.1:${PORT}`,
          ws: true,
          rewrite: url => url.replace('/api', ''),
        },
      },
    },
  });
  await preview.listen();

  console.log(
    `\nAndante is running.\n\n  Preview  http://127.0.0.1:${PREVIEW_PORT}\n  API      http://127.0.0.1:${PORT}\n`,
  );
  console.log(
    `Sign up with any address, or sign in below. Codes are printed here; the password is "${SAMPLE_PASSWORD}".\n`,
  );
  Object.values(LOGINS).forEach(({ email, who }) =>
    console.log(`  ${email.padEnd(24)}${who}`),
  );

  await new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  await preview.close();
  await app.close();
  await mailbox.stop();
};

main().catch(error => {
  console.error(`Andante couldn't start: ${error.message || error.code}`);
  console.error(
    'It needs PostgreSQL running at DATABASE_URL (see the README), and its two ports free.',
  );
  process.exit(1);
});
