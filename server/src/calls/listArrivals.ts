import type { Arrival } from '@andante/contract/calls';
import { minutesBetween } from '@andante/contract/time';
import { WAITING_STATUSES } from '@andante/contract/visitRules';
import { canSeeBooking } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { isUpcomingAt } from '../visits/readVisits';
import { statusOf } from './seats';
import type { Seat } from './tables';

// A phone can't check in while the app is put away, but its owner is likely still waiting.
const LONGEST_PAUSE_MINUTES = 10;

const isStillWaiting = (seat: Seat, now: Date) => {
  const status = statusOf(seat, now);
  const isBrieflyAway =
    seat.isPaused && minutesBetween(seat.seenAt, now) <= LONGEST_PAUSE_MINUTES;

  return status === 'here' || (status === 'dropped' && isBrieflyAway);
};

const selectArrivedVisits = (db: Db, caller: Caller, now: Date) =>
  db
    .selectFrom('appointments')
    .where(canSeeBooking(caller))
    .where(isUpcomingAt(now))
    .where('mode', '=', 'virtual')
    .where('arrivedAt', 'is not', null);

export const listArrivals = async (
  { db, clock }: Context,
  caller: Caller,
): Promise<Arrival[]> => {
  const now = clock.now();

  const [visits, waitingSeats] = await Promise.all([
    selectArrivedVisits(db, caller, now)
      .leftJoin('phoneRequests', join =>
        join
          .onRef('appointmentId', '=', 'id')
          .onRef('visitStartsAt', '=', 'startsAt'),
      )
      .select(['id', 'memberId', 'phone'])
      .orderBy('startsAt')
      .execute(),
    selectArrivedVisits(db, caller, now)
      .innerJoin('callSeats', join =>
        join.onRef('appointmentId', '=', 'id').onRef('userId', '=', 'memberId'),
      )
      .selectAll('callSeats')
      .where('status', 'in', WAITING_STATUSES)
      .execute(),
  ]);

  await audit(db, caller, {
    action: 'read',
    subject: 'bookings',
    memberIds: visits.map(visit => visit.memberId),
    at: now,
  });
  return visits.map(visit => ({
    visitId: visit.id,
    isWaiting: waitingSeats.some(
      seat => seat.appointmentId === visit.id && isStillWaiting(seat, now),
    ),
    phoneToCall: visit.phone,
  }));
};
