import { systemClock } from '@andante/contract/time';
import { createApp } from './app';
import { readConfig } from './config';
import { createSmtpMailer } from './mail';
import { createSocketPush } from './notices/socketPush';
import { createClinicBilling } from './payments/clinicBilling';

const main = async () => {
  const config = readConfig(process.env);
  const app = await createApp({
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    createGateway: createClinicBilling,
    createPush: createSocketPush,
  });

  await app.work();
  await app.listen();

  await new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  await app.close();
};

main().catch(error => {
  console.error(`Andante stopped. ${error.message || error.code}`);
  process.exit(1);
});
