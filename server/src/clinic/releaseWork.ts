import { sql, type SqlBool } from 'kysely';
import type { Tx } from '../database/connect';

/* However the staff has changed, no member is left waiting for someone who can no longer answer. */

const IS_WITH_A_COORDINATOR = sql<SqlBool>`exists (
  select from users
  where users.id = chat_threads.coordinator_id and role = 'coordinator' and deleted_at is null
)`;

// `closePractice` has cleared `prescribes` for anyone who is no longer a provider.
const IS_WITH_A_PRESCRIBER = sql<SqlBool>`exists (
  select from providers join users member on member.id = refill_requests.member_id
  where providers.user_id = refill_requests.provider_id and prescribes and member.state = any (licensed_states)
)`;

const describeRelease = (change: string, rows: unknown[]) =>
  rows.length > 0 ? [`${change} (${rows.length})`] : [];

export const releaseThreads = async (tx: Tx): Promise<string[]> => {
  const threads = await tx
    .updateTable('chatThreads')
    .set({ coordinatorId: null })
    .where('coordinatorId', 'is not', null)
    .where(eb => eb.not(IS_WITH_A_COORDINATOR))
    .returning('memberId')
    .execute();

  return describeRelease('Unassign threads', threads);
};

export const releaseRefills = async (tx: Tx, now: Date): Promise<string[]> => {
  const refills = await tx
    .updateTable('refillRequests')
    .set({ status: 'new', providerId: null, updatedAt: now })
    .where('status', '=', 'sent_to_provider')
    .where(eb => eb.not(IS_WITH_A_PRESCRIBER))
    .returning('id')
    .execute();

  return describeRelease('Return refills to the coordinators', refills);
};
