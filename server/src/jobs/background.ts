import { Logger, run, type RunnerOptions } from 'graphile-worker';
import { forgetLapsedAlerts } from '../alerts/alerts';
import { matchAlerts } from '../alerts/matchAlerts';
import { forgetExpired } from '../auth/forgetExpired';
import { closeSockets, welcomeStaff } from '../clinic/jobs';
import type { Context } from '../context';
import { noticeJobs } from '../notices/jobs';
import { sweepPayments } from '../payments/sweep';
import { forgetUnsentPhotos } from '../photos/photos';
import type { AnyJob } from './queue';

const JOBS: AnyJob[] = [matchAlerts, welcomeStaff, closeSockets, ...noticeJobs];

export const workerOptions = (context: Context): RunnerOptions => ({
  pgPool: context.pool,
  concurrency: 3,
  noHandleSignals: true,
  useNodeTime: true,
  crontab: '',
  // The worker's own messages quote errors, which can hold an address.
  logger: new Logger(scope => (level, _message, meta) => {
    if (level === 'error') {
      context.log.error(
        { job: scope.taskIdentifier, err: meta?.error },
        'job failed',
      );
    }
  }),
  taskList: Object.fromEntries(
    JOBS.map(job => [
      job.name,
      (payload: unknown) => job.run(context, job.payload.parse(payload)),
    ]),
  ),
});

/** Runs a chore again and again, never twice at once. Returns the way to stop it. */
const repeat = (
  context: Context,
  chore: (context: Context) => Promise<void>,
  seconds: number,
) => {
  let running: Promise<void> | null = null;

  const timer = setInterval(() => {
    running ??= chore(context)
      .catch(error =>
        context.log.error({ err: error, chore: chore.name }, 'chore failed'),
      )
      .finally(() => {
        running = null;
      });
  }, seconds * 1000);

  return async () => {
    clearInterval(timer);
    await running;
  };
};

/** Starts the job worker and the chores, as every instance does. Returns the way to stop them. */
export const startBackgroundWork = async (context: Context) => {
  const worker = await run(workerOptions(context));
  const stops = [
    () => worker.stop(),
    repeat(context, sweepPayments, 5),
    repeat(context, forgetExpired, 600),
    repeat(context, forgetLapsedAlerts, 600),
    repeat(context, forgetUnsentPhotos, 3600),
  ];

  return async () => {
    await Promise.all(stops.map(stop => stop()));
  };
};
