import { WAITING_STATUSES } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { canSeeBooking } from '../access';
import type { Caller } from '../context';
import type { Db } from '../database/connect';
import { selectVisits, toVisit } from '../visits/selectVisits';
import { type Hours, shiftsDuring } from './loadHours';
import { coveredMinutes, spanOf } from './spans';

interface BookedTime {
  startsAt: Date;
  endsAt: Date;
  locationId: string | null;
}

export const isWithinHours = (time: BookedTime, hours: Hours): boolean => {
  const span = spanOf(time);
  const hoursThere = shiftsDuring(hours, span)
    .filter(shift => shift.locationId === time.locationId)
    .map(shift => shift.span);

  return (
    coveredMinutes(span, hoursThere) >= span[1] - span[0] &&
    coveredMinutes(span, hours.timeOff.map(spanOf)) === 0
  );
};

/** The provider's coming visits whose time matches. There can be hundreds, so only those are read in full. */
export const comingVisitsWhere = async (
  db: Db,
  caller: Caller,
  now: Date,
  matches: (time: BookedTime) => boolean,
): Promise<Visit[]> => {
  const times = await db
    .selectFrom('appointments')
    .select(['id', 'startsAt', 'endsAt', 'locationId'])
    .where('providerId', '=', caller.id)
    .where('status', 'in', WAITING_STATUSES)
    .where('startsAt', '>', now)
    .execute();
  const ids = times.filter(matches).map(time => time.id);
  if (ids.length === 0) {
    return [];
  }

  const rows = await selectVisits(db)
    .where('id', 'in', ids)
    .where(canSeeBooking(caller))
    .orderBy('startsAt')
    .execute();
  return rows.map(toVisit);
};
