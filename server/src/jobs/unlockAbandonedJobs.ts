import { addMinutes } from '@andante/contract/time';
import { sql } from 'kysely';
import type { Context } from '../context';

/** Longer than any job takes, a stalled mail server included. */
const ABANDONED_AFTER_MINUTES = 1;

/**
 * Frees the jobs of a worker that was killed or lost its connection, which graphile-worker
 * would do after four hours. All of a worker's jobs are freed at once, so all must be old.
 */
export const unlockAbandonedJobs = async ({
  db,
  clock,
}: Context): Promise<void> => {
  await sql`select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by is not null
    group by locked_by
    having max(locked_at) <= ${addMinutes(clock.now(), -ABANDONED_AFTER_MINUTES)}`.execute(
    db,
  );
};
