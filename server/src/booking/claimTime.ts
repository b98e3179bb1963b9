import type { SlotChoice } from '@andante/contract/booking';
import type { ServiceId } from '@andante/contract/services';
import { STATE_NAMES } from '@andante/contract/states';
import { addMinutes } from '@andante/contract/time';
import type { Tx } from '../database/connect';
import { conflict, invalidField } from '../errors';
import { freeTimeOf } from '../slots/freeTimeOf';
import { type Calendar, loadCalendars } from '../slots/loadCalendars';
import { loadOwnVisits } from '../slots/loadOwnVisits';
import type { Span } from '../slots/openStarts';
import { schedulesOf } from '../slots/schedulesOf';
import { toMinutes } from '../slots/wallClock';
import { lockProvider } from '../visits/lockVisit';

interface Claim extends SlotChoice {
  memberId: string;
  serviceId: ServiceId;
  durationMin: number;
  movingVisitId?: string;
}

/** The constraints count a lapsed hold until it is released. Rows lock in id order, against deadlock. */
const releaseHoldsInTheWay = (
  tx: Tx,
  { memberId, providerId }: Claim,
  now: Date,
) =>
  tx
    .updateTable('appointments')
    .set({ status: 'released' })
    .where(
      'id',
      'in',
      tx
        .selectFrom('appointments')
        .select('id')
        .where('status', '=', 'held')
        .where(eb =>
          eb('memberId', '=', memberId).or(
            eb('providerId', '=', providerId).and('holdExpiresAt', '<=', now),
          ),
        )
        .orderBy('id')
        .forNoKeyUpdate(),
    )
    .execute();

const whyNotOpen = (
  calendar: Calendar | undefined,
  claim: Claim,
  isOpenIn: (calendar: Calendar, busy: Span[]) => boolean,
) => {
  if (
    calendar &&
    claim.mode === 'virtual' &&
    !calendar.licensedStates.includes(claim.state)
  ) {
    return conflict(
      'not_licensed',
      `This provider isn’t licensed in ${STATE_NAMES[claim.state]}. Choose another.`,
    );
  }

  const isWithinHours =
    calendar && isOpenIn({ ...calendar, visits: [], timeOff: [] }, []);
  if (isWithinHours && !isOpenIn({ ...calendar, timeOff: [] }, [])) {
    return conflict('time_taken', 'This time was just taken.');
  }
  return conflict(
    'time_unavailable',
    'This time is no longer open, or overlaps another of your visits. Choose another.',
  );
};

/**
 * Locks the provider and checks every slot rule again. The member must be locked
 * already. Gives the columns that put an appointment at that time.
 */
export const claimTime = async (tx: Tx, claim: Claim, now: Date) => {
  const isVirtual = claim.mode === 'virtual';
  if (!isVirtual && !claim.locationId) {
    throw invalidField('locationId', 'Choose a location.');
  }

  await lockProvider(tx, claim.providerId);
  await releaseHoldsInTheWay(tx, claim, now);

  const start = toMinutes(claim.start);
  const period: Span = [start, start + 1];
  const wish = {
    ...claim,
    locationIds: claim.locationId ? [claim.locationId] : [],
    periodIn: () => period,
  };
  const isOpenIn = (calendar: Calendar, busy: Span[]) =>
    schedulesOf([freeTimeOf(calendar, period)], { ...wish, busy }, now).some(
      ({ starts }) => starts.includes(start),
    );

  const { replaced, busy } = await loadOwnVisits(tx, claim, now);
  const [calendar] = await loadCalendars(tx, {
    providerIds: [claim.providerId],
    ignoredVisitIds: replaced.map(visit => visit.id),
    period,
    now,
  });
  if (!calendar || !isOpenIn(calendar, busy)) {
    throw whyNotOpen(calendar, claim, isOpenIn);
  }

  return {
    providerId: claim.providerId,
    mode: claim.mode,
    locationId: isVirtual ? null : claim.locationId,
    memberState: isVirtual ? claim.state : null,
    startsAt: new Date(claim.start),
    endsAt: addMinutes(claim.start, claim.durationMin),
  };
};
