import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;
export const DAY_FORMAT = 'YYYY-MM-DD';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const addMinutes = (time: Date | string, minutes: number): Date =>
  new Date(new Date(time).getTime() + minutes * MINUTE_MS);

export const addHours = (time: Date | string, hours: number): Date =>
  addMinutes(time, hours * 60);

export const minutesBetween = (
  from: Date | string,
  to: Date | string,
): number => (new Date(to).getTime() - new Date(from).getTime()) / MINUTE_MS;

/** The calendar day that a moment falls on in a zone. */
export const dayIn = (time: Date | string, zone: string): string =>
  moment.tz(time, zone).format(DAY_FORMAT);

export const startOfDay = (day: string, zone: string): Date =>
  moment.tz(day, DAY_FORMAT, zone).toDate();

export const addDays = (day: string, days: number): string =>
  addHours(day, days * 24)
    .toISOString()
    .slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  minutesBetween(from, to) / DAY_MINUTES;

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (day: string): number =>
  new Date(day).getUTCDay() || 7;
