import type { DeletionPlan } from '@andante/contract/deletion';
import { UNDECIDED_STATUSES } from '@andante/contract/refills';
import {
  canChangeForFree,
  isWaiting,
  joinClosesAt,
} from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import type { Caller } from '../context';
import type { Db } from '../database/connect';
import { conflict } from '../errors';
import { isUpcomingAt } from '../visits/readVisits';
import { selectVisits, toVisit } from '../visits/selectVisits';

// A visit that its provider forgot to finish must not keep an account open for good.
const isUnderWay = (visit: Visit, now: Date) =>
  visit.status === 'in_progress' && now <= joinClosesAt(visit);

const isBeingPaid = (visit: Visit) => visit.payment?.status === 'pending';

const totalOf = (visits: Visit[]) =>
  visits.reduce((cents, visit) => cents + visit.priceCents, 0);

/** What deleting the caller's account would cancel and refund at this moment. */
export const planDeletion = async (
  db: Db,
  caller: Caller,
  now: Date,
): Promise<DeletionPlan> => {
  const rows = await selectVisits(db)
    .where('memberId', '=', caller.id)
    .where(eb => eb('status', '=', 'held').or(isUpcomingAt(now)))
    .orderBy('startsAt')
    .execute();
  const upcoming = rows.map(toVisit);
  if (upcoming.some(visit => isUnderWay(visit, now))) {
    throw conflict(
      'visit_under_way',
      'You have a visit under way. You can delete your account once it has ended.',
    );
  }

  const openRefills = await db
    .selectFrom('refillRequests')
    .select('id')
    .where('memberId', '=', caller.id)
    .where('status', 'in', UNDECIDED_STATUSES)
    .execute();

  const visits = upcoming
    .filter(visit => isWaiting(visit) || isBeingPaid(visit))
    .map(visit => ({
      ...visit,
      isRefunded: isBeingPaid(visit) || canChangeForFree(visit, now),
    }));
  return {
    visits,
    refundedCents: totalOf(visits.filter(visit => visit.isRefunded)),
    forfeitedCents: totalOf(visits.filter(visit => !visit.isRefunded)),
    openRefills: openRefills.length,
  };
};
