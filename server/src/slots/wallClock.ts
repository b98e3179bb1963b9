import { MINUTE_MS, DAY_MINUTES } from '@andante/contract/time';
import moment from 'moment-timezone';
import type { Span } from './openStarts';

const WEEK_MINUTES = 7 * DAY_MINUTES;
const WEEKDAY_OF_1970 = 4;

export const toMinutes = (time: Date | string): number =>
  new Date(time).getTime() / MINUTE_MS;

const MAX_REMEMBERED_PER_ZONE = 20_000;
const remembered = new Map<string, Map<number, number>>();

/** The moment when clocks in a zone show a time. Remembered, as moment searches a century of rules for each. */
const fromWallClock = (wallMinutes: number, zone: string): number => {
  let known = remembered.get(zone);
  if (!known || known.size > MAX_REMEMBERED_PER_ZONE) {
    known = new Map();
    remembered.set(zone, known);
  }

  let minutes = known.get(wallMinutes);
  if (minutes === undefined) {
    const shown = moment.utc(wallMinutes * MINUTE_MS).toArray();
    minutes = toMinutes(moment.tz(shown, zone).toDate());
    known.set(wallMinutes, minutes);
  }
  return minutes;
};

/** Whole days in a zone, from the start of the first to the end of the last. */
export const spanOfDays = (first: string, last: string, zone: string): Span => [
  fromWallClock(toMinutes(first), zone),
  fromWallClock(toMinutes(last) + DAY_MINUTES, zone),
];

export interface WeeklyTime {
  weekday: number;
  startMinute: number;
  endMinute: number;
}

/** Each time that weekly hours come round during a period, and up to a day either side. */
export const weeklySpans = (
  hours: WeeklyTime,
  zone: string,
  [from, to]: Span,
): Span[] => {
  const firstEver = (hours.weekday - WEEKDAY_OF_1970) * DAY_MINUTES;
  const weeksSince = Math.ceil(
    (from - 2 * DAY_MINUTES - firstEver) / WEEK_MINUTES,
  );
  const spans: Span[] = [];

  for (
    let midnight = firstEver + weeksSince * WEEK_MINUTES;
    midnight < to + DAY_MINUTES;
    midnight += WEEK_MINUTES
  ) {
    spans.push([
      fromWallClock(midnight + hours.startMinute, zone),
      fromWallClock(midnight + hours.endMinute, zone),
    ]);
  }
  return spans;
};
