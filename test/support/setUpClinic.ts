import { runOnce } from 'graphile-worker';
import { workerOptions } from '../../server/src/jobs/background';
import { insertCatalog } from '../builders/catalog';
import { START_OF_TESTS } from '../fakes/clock';
import { clinicOn, type TestClinic } from './clinic';
import { type ServerOptions, startServer } from './startServer';

const ALL_BUT_DATE =
  'hrtime nextTick performance queueMicrotask requestAnimationFrame cancelAnimationFrame requestIdleCallback cancelIdleCallback setImmediate clearImmediate setInterval clearInterval setTimeout clearTimeout'.split(
    ' ',
  );

const untilIdle = async ({ context: { pool } }: TestClinic) => {
  // Work that a closing socket starts has yet to borrow its connection.
  await new Promise(resolve => setImmediate(resolve));
  while (pool.idleCount < pool.totalCount) {
    await new Promise(resolve =>
      pool.once('release', () => setImmediate(resolve)),
    );
  }
};

const emptyEveryTable = async ({ context: { pool } }: TestClinic) => {
  const { rows } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'",
  );
  // In one statement, foreign keys are checked only after every table is empty.
  const deletes = rows.map(
    ({ tablename }) => `empty_${tablename} as (delete from ${tablename})`,
  );

  await pool.query(`
    alter table audit_log disable trigger append_only;
    with ${deletes.join(', ')} select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs));
    alter table audit_log enable trigger append_only`);
};

/** Starts one server for the file. Each test begins with the catalog of builders/catalog.ts and nobody in it. */
export const setUpClinic = (options?: ServerOptions) => {
  const clinic = {
    /** Runs the jobs that are due by the clinic's clock, which the worker reads from Date. */
    runJobs: async () => {
      jest.useFakeTimers({ now: clinic.clock.now(), doNotFake: ALL_BUT_DATE });
      try {
        await runOnce({ ...workerOptions(clinic.context), concurrency: 1 });
      } finally {
        jest.useRealTimers();
      }
    },
  } as TestClinic & { runJobs(): Promise<void> };

  beforeAll(async () => {
    Object.assign(clinic, clinicOn(await startServer(options)));
  });

  beforeEach(async () => {
    clinic.context.io.local.disconnectSockets(true);
    await untilIdle(clinic);
    await emptyEveryTable(clinic);
    await insertCatalog(clinic.context);

    clinic.clock.set(START_OF_TESTS);
    clinic.mailbox.sent.length = 0;
    Object.assign(clinic.gateway, { behaviour: 'works', ledger: [] });
  });

  afterAll(() => clinic.stop());
  return clinic;
};
