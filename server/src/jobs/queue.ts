import { sql } from 'kysely';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Tx } from '../database/connect';

const MAX_ATTEMPTS = 12;

/**
 * Work that follows a commit and is retried until it succeeds. After a crash it can run
 * again although it had finished. Never money: see payments/sweep.ts.
 */
export interface Job<Payload> {
  name: string;
  payload: z.ZodType<Payload>;
  run(context: Context, payload: Payload): Promise<void>;
}

export type AnyJob = Job<unknown>;

/** Queues a job with the transaction that causes it. A repeated `key` replaces the waiting job. */
export const enqueue = async <Payload>(
  tx: Tx,
  job: Job<Payload>,
  payload: Payload,
  { runAt, key }: { runAt: Date; key?: string },
): Promise<void> => {
  await sql`select from graphile_worker.add_job(
    ${job.name}, ${JSON.stringify(payload)}::json,
    run_at := ${runAt}, job_key := ${key ?? null}, max_attempts := ${MAX_ATTEMPTS}
  )`.execute(tx);
};
