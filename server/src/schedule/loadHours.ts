import { WAITING_STATUSES } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { canSeeBooking } from '../access';
import type { Caller } from '../context';
import type { Db } from '../database/connect';
import type { Place } from '../slots/loadCalendars';
import type { Span } from '../slots/openStarts';
import { toMinutes, weeklySpans } from '../slots/wallClock';
import { selectVisits, toVisit } from '../visits/selectVisits';
import { coveredMinutes, sharedMinutes, spanOf } from './spans';

/** A provider's weekly hours, with the one-off blocks and time off that end after `since`. */
export const loadHours = async (db: Db, providerId: string, since: Date) => {
  const { zone, restMinutes, locationIds } = await db
    .selectFrom('providers')
    .select(['timezone as zone', 'restMinutes', 'locationIds'])
    .where('userId', '=', providerId)
    .executeTakeFirstOrThrow();
  const locations = await db
    .selectFrom('locations')
    .select(['id', 'name', 'addressText', 'timezone'])
    .where(eb => eb('id', '=', eb.fn.any(eb.val(locationIds))))
    .orderBy('name')
    .execute();
  const weekly = await db
    .selectFrom('weeklyHours')
    .selectAll()
    .where('providerId', '=', providerId)
    .execute();
  const blocks = await db
    .selectFrom('availabilityBlocks')
    .selectAll()
    .where('providerId', '=', providerId)
    .where('endsAt', '>', since)
    .execute();
  const timeOff = await db
    .selectFrom('timeOff')
    .selectAll()
    .where('providerId', '=', providerId)
    .where('endsAt', '>', since)
    .orderBy('startsAt')
    .execute();

  const zones = new Map<string | null, string>(
    locations.map(location => [location.id, location.timezone]),
  ).set(null, zone);

  // Hours at a location that the provider has left give no slots, so they don't count here either.
  const withZone = <Row extends Pick<Place, 'locationId'>>(row: Row) => {
    const zoneThere = zones.get(row.locationId);
    return zoneThere ? [{ ...row, zone: zoneThere }] : [];
  };

  return {
    zone,
    restMinutes,
    locations,
    /** The zone of each place that the provider may work at. Null is virtual. */
    zones,
    weekly: weekly.flatMap(withZone),
    blocks: blocks.flatMap(withZone),
    timeOff,
  };
};

export type Hours = Awaited<ReturnType<typeof loadHours>>;

export interface ShiftSpan extends Place {
  id: string;
  repeats: boolean;
  span: Span;
}

/** Each time that any of the hours touch a period, soonest first. */
export const shiftsDuring = (hours: Hours, period: Span): ShiftSpan[] =>
  [
    ...hours.weekly.flatMap(weekly =>
      weeklySpans(weekly, weekly.zone, period).map(span => ({ ...weekly, repeats: true, span })),
    ),
    ...hours.blocks.map(block => ({ ...block, repeats: false, span: spanOf(block) })),
  ]
    .filter(shift => sharedMinutes(shift.span, period) > 0)
    .sort((one, other) => one.span[0] - other.span[0]);

export const isWithinHours = (visit: Visit, hours: Hours): boolean => {
  const span: Span = [toMinutes(visit.start), toMinutes(visit.end)];
  const hoursThere = shiftsDuring(hours, span)
    .filter(shift => shift.locationId === (visit.location?.id ?? null))
    .map(shift => shift.span);

  return (
    coveredMinutes(span, hoursThere) >= span[1] - span[0] &&
    coveredMinutes(span, hours.timeOff.map(spanOf)) === 0
  );
};

export const comingVisits = async (
  db: Db,
  caller: Caller,
  now: Date,
): Promise<Visit[]> => {
  const rows = await selectVisits(db)
    .where(canSeeBooking(caller))
    .where('status', 'in', WAITING_STATUSES)
    .where('startsAt', '>', now)
    .orderBy('startsAt')
    .execute();

  return rows.map(toVisit);
};
