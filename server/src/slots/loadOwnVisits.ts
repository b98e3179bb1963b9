import { addMinutes } from '@andante/contract/time';
import type { Db } from '../database/connect';
import { spanOf } from '../schedule/spans';
import { LONGEST_VISIT_MINUTES } from './loadCalendars';

export interface Seeker {
  memberId: string;
  movingVisitId?: string;
}

/** The member's coming visits: when they are busy, and what a new time would take the place of. */
export const loadOwnVisits = async (
  db: Db,
  { memberId, movingVisitId }: Seeker,
  now: Date,
) => {
  const visits = await db
    .selectFrom('appointments')
    .select(['id', 'providerId', 'status', 'startsAt', 'endsAt'])
    .where('memberId', '=', memberId)
    .where('status', 'not in', ['cancelled', 'released'])
    .where('startsAt', '>', addMinutes(now, -LONGEST_VISIT_MINUTES))
    .execute();
  const replaced = visits.filter(
    ({ id, status }) => status === 'held' || id === movingVisitId,
  );

  return {
    replaced,
    busy: visits.filter(visit => !replaced.includes(visit)).map(spanOf),
  };
};
