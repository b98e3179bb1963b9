import type { Shift, Week } from '@andante/contract/schedule';
import { addDays, DAY_FORMAT, DAY_MINUTES } from '@andante/contract/time';
import moment from 'moment-timezone';
import type { Caller, Context } from '../context';
import type { Span } from '../slots/openStarts';
import { spanOfDays, toMinutes } from '../slots/wallClock';
import { auditVisitsRead } from './auditVisitsRead';
import { loadHours, type ShiftSpan, shiftsDuring } from './loadHours';
import { comingVisitsWhere, isWithinHours } from './outsideHours';
import { coveredMinutes, spanOf, toDate } from './spans';

const minuteOfDay = (time: moment.Moment) => time.hours() * 60 + time.minutes();

const toShift = ({ id, repeats, locationId, zone, span }: ShiftSpan): Shift => {
  const [start, end] = span.map(minutes => moment.tz(toDate(minutes), zone));

  return {
    id,
    repeats,
    locationId,
    start: start.toISOString(),
    end: end.toISOString(),
    day: start.format(DAY_FORMAT),
    startMinute: minuteOfDay(start),
    endMinute: minuteOfDay(end) || DAY_MINUTES,
  };
};

const minutesFree = ({ span }: ShiftSpan, week: Span, timeOff: Span[]) => {
  const inWeek: Span = [Math.max(span[0], week[0]), Math.min(span[1], week[1])];

  return inWeek[1] - inWeek[0] - coveredMinutes(inWeek, timeOff);
};

/** Seven days of the provider's hours, by the provider's clock. */
export const readWeek = async (
  context: Context,
  caller: Caller,
  from: string,
): Promise<Week> => {
  const now = context.clock.now();
  // A day's margin, since the zone that the week starts in isn't known yet.
  const since = toDate(Math.min(toMinutes(now), toMinutes(from) - DAY_MINUTES));
  const hours = await loadHours(context.db, caller.id, since);

  const week = spanOfDays(from, addDays(from, 6), hours.zone);
  const shifts = shiftsDuring(hours, week);
  const timeOff = hours.timeOff.map(spanOf);
  const outsideHours = await comingVisitsWhere(
    context.db,
    caller,
    now,
    time => !isWithinHours(time, hours),
  );
  await auditVisitsRead(context, caller, outsideHours);

  return {
    zone: hours.zone,
    restMinutes: hours.restMinutes,
    locations: hours.locations,
    shifts: shifts.map(toShift),
    bookableMinutes: shifts.reduce(
      (sum, shift) => sum + minutesFree(shift, week, timeOff),
      0,
    ),
    timeOff: hours.timeOff.map(({ id, startsAt, endsAt }) => ({
      id,
      start: startsAt.toISOString(),
      end: endsAt.toISOString(),
    })),
    outsideHours,
  };
};
