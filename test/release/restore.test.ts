import { execFileSync } from 'node:child_process';
import { createThrowawayDatabase } from '../../dev/database';
import { rowFor, TABLE } from '../api/access/table';
import { DETAILS } from '../api/access/table/details';
import { MEMBER } from '../api/access/table/row';
import { openWorld } from '../api/access/world/openWorld';
import { createSender } from '../api/access/world/sender';
import { clinicOn } from '../support/clinic';
import { runJobs } from '../support/setUpClinic';
import { startServer } from '../support/startServer';

const READS = TABLE.filter(
  row => row.call.startsWith('GET') && row.allowed.length > 0,
);

let original, database, restored, sender;

beforeAll(async () => {
  original = await openWorld();
  database = await createThrowawayDatabase();

  const dump = execFileSync('pg_dump', [
    '--format=custom',
    original.clinic.context.config.DATABASE_URL,
  ]);
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${database.url}`],
    { input: dump },
  );

  restored = clinicOn(
    await startServer({ settings: { DATABASE_URL: database.url } }),
  );
  sender = createSender(restored, original);
});

afterAll(async () => {
  await Promise.all([original.clinic.stop(), restored.stop()]);
  await database.drop();
});

test.each(READS)(
  'a restored database gives the same answer to $call',
  async row => {
    const [who] = row.allowed;
    const { body } = await original.send(who, row);

    expect(await sender.send(who, row)).toEqual({ status: 200, body });
  },
);

test('a comment written after a restore comes before the older ones', async () => {
  const { body: comment } = await sender.send(
    MEMBER,
    rowFor('POST /articles/:article/comments'),
  );

  const { body } = await sender.send(
    MEMBER,
    rowFor('GET /articles/:article/comments'),
  );
  expect(body.items).toMatchObject([
    comment,
    { id: original.things.membersComment },
  ]);
});

test('mail that was waiting at the dump is sent after a restore', async () => {
  restored.clock.advance({ minutes: 10 });

  await runJobs(restored);

  expect(restored.mailbox.sent).toMatchObject([{ to: DETAILS.email.words }]);
});

test('a restored audit log is still append-only', async () => {
  await expect(restored.db.deleteFrom('auditLog').execute()).rejects.toThrow(
    'append-only',
  );
});
