import type { Db } from '../database/connect';
import type { Place } from '../slots/loadCalendars';
import type { Span } from '../slots/openStarts';
import { weeklySpans } from '../slots/wallClock';
import { sharedMinutes, spanOf } from './spans';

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
      weeklySpans(weekly, weekly.zone, period).map(span => ({
        ...weekly,
        repeats: true,
        span,
      })),
    ),
    ...hours.blocks.map(block => ({
      ...block,
      repeats: false,
      span: spanOf(block),
    })),
  ]
    .filter(shift => sharedMinutes(shift.span, period) > 0)
    .sort((one, other) => one.span[0] - other.span[0]);
