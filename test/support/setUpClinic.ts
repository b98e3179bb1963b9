import { runOnce } from 'graphile-worker';
import { workerOptions } from '../../server/src/jobs/background';
import { insertCatalog } from '../builders/catalog';
import { START_OF_TESTS } from '../fakes/clock';
import { clinicOn, type TestClinic } from './clinic';
import { closeEverySocket, emptyEveryTable } from './resetClinic';
import { type ServerOptions, startServer } from './startServer';

const ALL_BUT_DATE = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Runs the jobs that are due by the clinic's clock, which the worker reads from Date. */
export const runJobs = async ({ clock, context }: TestClinic) => {
  jest.useFakeTimers({ now: clock.now(), doNotFake: ALL_BUT_DATE });
  try {
    await runOnce({ ...workerOptions(context), concurrency: 1 });
  } finally {
    jest.useRealTimers();
  }
};

/** Starts one server for the file. Each test begins with the catalog of builders/catalog.ts and nobody in it. */
export const setUpClinic = (options?: ServerOptions) => {
  const clinic = { runJobs: () => runJobs(clinic) } as TestClinic & {
    runJobs(): Promise<void>;
  };

  beforeAll(async () => {
    Object.assign(clinic, clinicOn(await startServer(options)));
  });

  beforeEach(async () => {
    // A closing app sends last requests, such as releasing its hold. Signed out, they lock nothing.
    await clinic.db.deleteFrom('sessions').execute();
    await closeEverySocket(clinic);
    await emptyEveryTable(clinic);
    await insertCatalog(clinic.context);

    clinic.clock.set(START_OF_TESTS);
    clinic.mailbox.sent.length = 0;
    Object.assign(clinic.gateway, { behavior: 'works', ledger: [] });
  });

  afterAll(() => clinic.stop());
  return clinic;
};
