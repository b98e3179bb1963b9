import { dayIn, daysBetween } from '@andante/contract/time';
import moment from 'moment-timezone';

type Instant = Date | string;

/** A calendar day, by default as "Tue, Jan 12". */
export const formatDay = (day: string, pattern = 'ddd, MMM D'): string =>
  moment.utc(day).format(pattern);

/** "Jan 12, 2027" */
export const formatFullDay = (day: string): string =>
  formatDay(day, 'MMM D, YYYY');

/** "Jan 11–17" or "Jan 28–Feb 3" */
export const formatDayRange = (from: string, to: string): string => {
  if (from === to) {
    return formatDay(from, 'MMM D');
  }
  const sameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${formatDay(from, 'MMM D')}–${formatDay(to, sameMonth ? 'D' : 'MMM D')}`;
};

const NEAR_DAYS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Today", "Tomorrow", "Tue, Jan 12", or "Dec 17, 2026" for a past year. */
export const formatNearDay = (day: string, today: string): string => {
  const isPastYear = day.slice(0, 4) < today.slice(0, 4);

  return (
    NEAR_DAYS[daysBetween(today, day)] ??
    (isPastYear ? formatFullDay(day) : formatDay(day))
  );
};

/** "2:30 PM", with a space that no line breaks at. */
export const formatTime = (time: Instant, zone: string): string =>
  moment.tz(time, zone).format('h:mm\u00A0A');

/** Minutes after midnight as "9 AM" or "9:30 AM". */
export const formatWallClock = (minutes: number): string =>
  moment
    .utc(0)
    .add(minutes, 'minutes')
    .format(minutes % 60 ? 'h:mm A' : 'h A');

/** "EST" */
export const zoneAbbreviation = (time: Instant, zone: string): string =>
  moment.tz(time, zone).format('z').replace(/^[+-]/, 'UTC$&');

const US_ZONE_NAMES: Record<string, string> = {
  EST: 'Eastern',
  EDT: 'Eastern',
  CST: 'Central',
  CDT: 'Central',
  MST: 'Mountain',
  MDT: 'Mountain',
  PST: 'Pacific',
  PDT: 'Pacific',
  AKST: 'Alaska',
  AKDT: 'Alaska',
  AST: 'Atlantic',
};

/** "Eastern Time (EST)", or by its city: "Honolulu Time (HST)". */
export const zoneName = (time: Instant, zone: string): string => {
  const abbreviation = zoneAbbreviation(time, zone);
  const city = zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  const region = zone.startsWith('America/')
    ? US_ZONE_NAMES[abbreviation]
    : undefined;

  return city === abbreviation
    ? abbreviation
    : `${region ?? city} Time (${abbreviation})`;
};

/** "10:00–10:45 AM EST" */
export const formatTimeRange = (
  start: Instant,
  end: Instant,
  zone: string,
): string => {
  const [from, to] = [formatTime(start, zone), formatTime(end, zone)];
  const sameHalfOfDay = from.slice(-2) === to.slice(-2);

  return `${sameHalfOfDay ? from.slice(0, -3) : from}–${to} ${zoneAbbreviation(start, zone)}`;
};

/** "Mon, Jan 11 at 10:00 AM EST" */
export const formatMoment = (time: Instant, zone: string): string =>
  `${formatDay(dayIn(time, zone))} at ${formatTime(time, zone)} ${zoneAbbreviation(time, zone)}`;

/** "Today at 2:30 PM" or "Tue, Jan 12 at 9:00 AM" */
export const formatNearMoment = (
  time: Instant,
  zone: string,
  now: Date,
): string =>
  `${formatNearDay(dayIn(time, zone), dayIn(now, zone))} at ${formatTime(time, zone)}`;
