import { MINUTE_MS, weekdayOf } from '@andante/contract/time';
import type { Span } from '../slots/openStarts';
import { spanOfDays, toMinutes, weeklySpans } from '../slots/wallClock';

export const toDate = (minutes: number): Date => new Date(minutes * MINUTE_MS);

export const spanOf = (row: { startsAt: Date; endsAt: Date }): Span => [
  toMinutes(row.startsAt),
  toMinutes(row.endsAt),
];

export const columnsOf = ([start, end]: Span) => ({
  startsAt: toDate(start),
  endsAt: toDate(end),
});

export const sharedMinutes = (one: Span, other: Span): number =>
  Math.max(0, Math.min(one[1], other[1]) - Math.max(one[0], other[0]));

/** How much of a span is covered by others, which must not overlap each other. */
export const coveredMinutes = (span: Span, covers: Span[]): number =>
  covers.reduce((sum, cover) => sum + sharedMinutes(span, cover), 0);

/** Wall-clock times on one day in a zone. */
export const spanOnDay = (
  day: string,
  times: { startMinute: number; endMinute: number },
  zone: string,
): Span =>
  weeklySpans(
    { ...times, weekday: weekdayOf(day) },
    zone,
    spanOfDays(day, day, zone),
  )[0];
