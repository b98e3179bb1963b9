import {
  BOOK_AHEAD_DAYS,
  LEAD_HOURS,
  type Opening,
  slotInstant,
  type Slots,
} from '@andante/contract/booking';
import type { Mode, ServiceId } from '@andante/contract/services';
import { DAY_MINUTES } from '@andante/contract/time';
import type { FreePlace, FreeTime } from './freeTimeOf';
import { openStarts, type Span } from './openStarts';
import { toMinutes } from './wallClock';

export interface Wish {
  serviceId: ServiceId;
  durationMin: number;
  mode: Mode;
  /** Where the member will be during a virtual visit. */
  state: string;
  /** Anyone, if left out. */
  providerId?: string;
  /** Anywhere, if left out. */
  locationIds?: string[];
  /** The member's other visits. */
  busy: Span[];
  /** When the visit may start, at a place in this zone. Any time, if left out. */
  periodIn?(zone: string): Span;
}

/** The starts that can be booked at all right now. */
const bookablePeriod = (now: Date): Span => [
  Math.ceil(toMinutes(now)) + LEAD_HOURS * 60,
  Math.floor(toMinutes(now)) + BOOK_AHEAD_DAYS * DAY_MINUTES + 1,
];

const suitablePlaces = (provider: FreeTime, wish: Wish): FreePlace[] => {
  const isWanted = !wish.providerId || wish.providerId === provider.providerId;
  if (!isWanted || !provider.serviceIds.has(wish.serviceId)) {
    return [];
  }

  return provider.places.filter(({ locationId }) =>
    wish.mode === 'virtual'
      ? locationId === null && provider.licensedStates.includes(wish.state)
      : locationId !== null && (wish.locationIds?.includes(locationId) ?? true),
  );
};

const periodAt = (
  place: FreePlace,
  wish: Wish,
  [earliest, latest]: Span,
): Span => {
  const [first, last] = wish.periodIn?.(place.zone) ?? [earliest, latest];

  return [Math.max(first, earliest), Math.min(last, latest)];
};

/** Every opening that meets a wish, soonest first. Listing, holding and moving all ask this. */
export const schedulesOf = (
  providers: FreeTime[],
  wish: Wish,
  now: Date,
): Slots['schedules'] => {
  const bookable = bookablePeriod(now);

  return providers
    .flatMap(provider =>
      suitablePlaces(provider, wish).map(place => ({
        providerId: provider.providerId,
        locationId: place.locationId,
        starts: openStarts(place.gaps, wish, periodAt(place, wish, bookable)),
      })),
    )
    .filter(({ starts }) => starts.length > 0)
    .sort((a, b) => a.starts[0] - b.starts[0]);
};

/** The first of those openings, found without listing the rest. */
export const firstOpening = (
  providers: FreeTime[],
  wish: Wish,
  now: Date,
): Opening | null => {
  const [earliest, latest] = bookablePeriod(now);
  let timeToBeat = latest;
  let first: Opening | null = null;

  for (const provider of providers) {
    for (const place of suitablePlaces(provider, wish)) {
      const period = periodAt(place, wish, [earliest, timeToBeat]);
      const [start] = openStarts(place.gaps, wish, period, 1);
      if (start !== undefined) {
        timeToBeat = start;
        first = {
          providerId: provider.providerId,
          locationId: place.locationId,
          mode: wish.mode,
          start: slotInstant(start),
        };
      }
    }
  }
  return first;
};
