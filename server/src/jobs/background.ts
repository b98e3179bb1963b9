import { Logger, run, type RunnerOptions } from 'graphile-worker';
import { forgetLapsedAlerts } from '../alerts/alerts';
import { matchAlerts } from '../alerts/matchAlerts';
import { forgetExpired } from '../auth/forgetExpired';
import { welcomeStaff } from '../clinic/welcomeStaff';
import type { Context } from '../context';
import { forgetOldNotices } from '../notices/forgetOldNotices';
import { mailUnread } from '../notices/mailUnread';
import { pushNotice } from '../notices/pushNotice';
import { sendReminder } from '../notices/reminders';
import { forgetOldChanges } from '../database/changes';
import { sweepPayments } from '../payments/sweep';
import { forgetUnsentPhotos } from '../photos/photos';
import { closeSignedOutSockets } from '../realtime/closeSignedOutSockets';
import type { AnyJob } from './queue';
import { unlockAbandonedJobs } from './unlockAbandonedJobs';

const JOBS: AnyJob[] = [
  matchAlerts,
  welcomeStaff,
  pushNotice,
  mailUnread,
  sendReminder,
];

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

/**
 * graphile-worker doesn't await the query that records a job's end, so a connection that
 * drops just then would end the process. The job stays locked, and is run again later.
 * Its `completeJobBatchDelay` catches the error, but then stops taking jobs for good.
 */
const startWorker = async (context: Context) => {
  const logRejection = (error: unknown) =>
    context.log.error({ err: error }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);
  const worker = await run(workerOptions(context));

  return async () => {
    await worker.stop();
    process.off('unhandledRejection', logRejection);
  };
};

/** Starts the job worker and the chores, as every instance does. Returns the way to stop them. */
export const startBackgroundWork = async (context: Context) => {
  const stops = [
    await startWorker(context),
    repeat(context, sweepPayments, 5),
    repeat(context, closeSignedOutSockets, 5),
    repeat(context, unlockAbandonedJobs, 15),
    repeat(context, forgetExpired, 600),
    repeat(context, forgetLapsedAlerts, 600),
    repeat(context, forgetOldChanges, 600),
    repeat(context, forgetUnsentPhotos, 3600),
    repeat(context, forgetOldNotices, 3600),
  ];

  return async () => {
    await Promise.all(stops.map(stop => stop()));
  };
};
