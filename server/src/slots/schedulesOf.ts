import {
  BOOK_AHEAD_DAYS,
  LEAD_HOURS,
  type Slots,
} from '@andante/contract/booking';
import type { Mode } from '@andante/contract/services';
import { DAY_MINUTES } from '@andante/contract/time';
import type { Calendar, Place } from './loadCalendars';
import { openStarts, type Span } from './openStarts';
import { toMinutes, weeklySpans } from './wallClock';

export interface Wish {
  durationMin: number;
  mode: Mode;
  locationId?: string | null;
  state: string;
  /** When the visit may start, at a place in this zone. */
  periodIn(zone: string): Span;
}

/** The starts that can be booked at all right now. */
export const bookablePeriod = (now: Date): Span => [
  Math.ceil(toMinutes(now)) + LEAD_HOURS * 60,
  Math.floor(toMinutes(now)) + BOOK_AHEAD_DAYS * DAY_MINUTES + 1,
];

const STRETCHES_IN_DAYS = [
  [0, 2],
  [2, 9],
  [9, BOOK_AHEAD_DAYS],
];

/** Where to look for a first opening, in turn. Most are within days, so few searches go further. */
export const stretchesAhead = (now: Date): Span[] => {
  const [earliest] = bookablePeriod(now);

  return STRETCHES_IN_DAYS.map(([firstDay, lastDay]) => [
    earliest + firstDay * DAY_MINUTES,
    earliest + lastDay * DAY_MINUTES,
  ]);
};

const placesOf = (calendar: Calendar, wish: Wish): Place[] => {
  const suits = ({ locationId }: Place) =>
    wish.mode === 'virtual'
      ? locationId === null && calendar.licensedStates.includes(wish.state)
      : locationId !== null && locationId === (wish.locationId ?? locationId);

  const hours = [...calendar.weekly, ...calendar.blocks].filter(suits);
  return [...new Map(hours.map(place => [place.locationId, place])).values()];
};

/** Every slot rule, in one place: listing, holding and moving all ask this. */
export const schedulesOf = (
  calendar: Calendar,
  wish: Wish,
  now: Date,
): Slots['schedules'] => {
  const { providerId, restMinutes } = calendar;
  const [earliest, latest] = bookablePeriod(now);
  // Rest follows the booked visit, and must also fit after a new one that comes before it.
  const withRest = calendar.visits.map(([start, end]): Span => [
    start - restMinutes,
    end + restMinutes,
  ]);
  const taken = [...withRest, ...calendar.unavailable];

  return placesOf(calendar, wish).flatMap(({ locationId, zone }) => {
    const [first, last] = wish.periodIn(zone);
    const period: Span = [Math.max(first, earliest), Math.min(last, latest)];
    const isHere = (place: Place) => place.locationId === locationId;

    const hours = [
      ...calendar.weekly
        .filter(isHere)
        .flatMap(weekly => weeklySpans(weekly, zone, period)),
      ...calendar.blocks.filter(isHere).map(block => block.span),
    ];
    const starts = openStarts(hours, taken, wish.durationMin).filter(
      start => start >= period[0] && start < period[1],
    );

    return starts.length > 0 ? [{ providerId, locationId, starts }] : [];
  });
};
