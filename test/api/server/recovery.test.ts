import { createServer } from 'node:http';
import { sql } from 'kysely';
import { unlockAbandonedJobs } from '../../../server/src/jobs/unlockAbandonedJobs';
import { closeSignedOutSockets } from '../../../server/src/realtime/closeSignedOutSockets';
import { createSocketServer } from '../../../server/src/realtime/socketServer';
import { queueNotice } from '../../builders/notices';
import { nextEvent } from '../../support/person';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic({ settings: { LOG_LEVEL: 'silent' } });

const cutConnections = (condition: string) =>
  clinic.context.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and ${condition}`,
  );

describe('a mail whose worker was killed', () => {
  const abandonMailJob = async () => {
    await queueNotice(clinic.context, await clinic.member());
    clinic.clock.advance({ minutes: 10 });
    await sql`update graphile_worker._private_jobs
      set locked_by = 'killed', locked_at = ${clinic.clock.now()}`.execute(
      clinic.db,
    );
  };

  const recoverAfter = async (seconds: number) => {
    clinic.clock.advance({ seconds });
    await unlockAbandonedJobs(clinic.context);
    await clinic.runJobs();
  };

  test('is sent after a minute', async () => {
    await abandonMailJob();

    await recoverAfter(60);

    expect(clinic.mailbox.sent).toHaveLength(1);
  });

  test('is left alone while the worker may still be sending it', async () => {
    await abandonMailJob();

    await recoverAfter(59);

    expect(clinic.mailbox.sent).toEqual([]);
  });

  test('does not count as sent until the mail server has it', async () => {
    await queueNotice(clinic.context, await clinic.member());
    let whileSending;
    jest.spyOn(clinic.mailbox, 'send').mockImplementationOnce(async () => {
      whileSending = await clinic.db
        .selectFrom('notices')
        .select('mailedAt')
        .execute();
    });

    await recoverAfter(600);

    expect(whileSending).toEqual([{ mailedAt: null }]);
  });
});

describe('a sign-out that this instance never heard of', () => {
  const missSignOut = async (member: { id: string }) => {
    await clinic.db
      .deleteFrom('sessions')
      .where('userId', '=', member.id)
      .execute();
    await closeSignedOutSockets(clinic.context);
  };

  test('still closes that device’s socket', async () => {
    const member = await clinic.member();
    const ending = nextEvent(await member.connect(), 'disconnect');

    await missSignOut(member);

    expect(await ending).toBe('io server disconnect');
  });

  test('leaves everyone else connected', async () => {
    await (await clinic.member()).connect();

    await missSignOut(await clinic.member());

    expect(clinic.context.io.sockets.sockets.size).toBe(1);
  });
});

test('open apps refetch everything once a dropped listener is back', async () => {
  const socket = await (await clinic.member()).connect();

  await cutConnections("query like 'LISTEN%'");

  expect(await nextEvent(socket, 'changed')).toEqual({ queryKey: [] });
});

test('a socket server can close as soon as it has started', async () => {
  const { DATABASE_URL } = clinic.context.config;
  const sockets = await createSocketServer(
    createServer(),
    DATABASE_URL,
    jest.fn(),
  );

  await expect(sockets.close()).resolves.toBeUndefined();
});
