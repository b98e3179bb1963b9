import {
  BOOK_AHEAD_DAYS,
  MAX_SEARCH_DAYS,
  type SlotQuery,
} from '@andante/contract/booking';
import type { Location, Provider } from '@andante/contract/catalog';
import { nearbyLocations } from '@andante/contract/nearbyLocations';
import type { Mode } from '@andante/contract/services';
import { addDays, daysBetween } from '@andante/contract/time';
import type { SlotsParams } from '../../common/booking/bookingParams';
import type { Booking } from '../BookingGate';

export const WEEK_DAYS = 7;

export type DayRange = Pick<SlotQuery, 'from' | 'to'>;
type Place = Pick<SlotQuery, 'mode' | 'state' | 'locationId'>;
export type Filters = DayRange & Place & Pick<SlotQuery, 'providerId'>;

const clampDay = (day: string, earliest: string, latest: string) => {
  if (day < earliest) {
    return earliest;
  }
  return day > latest ? latest : day;
};

export const lastBookableDay = (today: string): string =>
  addDays(today, BOOK_AHEAD_DAYS);

export const lengthOf = ({ from, to }: DayRange): number =>
  daysBetween(from, to) + 1;

export const daysOf = (range: DayRange): string[] =>
  Array.from({ length: lengthOf(range) }, (_, index) =>
    addDays(range.from, index),
  );

/** So many days from a first one, cut to what can be searched and booked. */
export const rangeFrom = (
  firstDay: string,
  days: number,
  today: string,
): DayRange => {
  const lastDay = lastBookableDay(today);
  const from = clampDay(firstDay, today, lastDay);
  const to = addDays(from, Math.min(days, MAX_SEARCH_DAYS) - 1);

  return { from, to: clampDay(to, from, lastDay) };
};

/** Those who could see the member for this service, in this way and place. */
export const providersFor = (
  { catalog, service }: Booking,
  { mode, state, locationId }: Place,
): Provider[] =>
  catalog.providers
    .filter(provider => provider.serviceIds.includes(service.id))
    .filter(provider =>
      mode === 'virtual'
        ? provider.licensedStates.includes(state)
        : provider.locationIds.some(id => !locationId || id === locationId),
    );

export const locationsFor = (booking: Booking): Location[] =>
  booking.catalog.locations.filter(
    ({ id }) =>
      providersFor(booking, {
        mode: 'in_person',
        state: booking.state,
        locationId: id,
      }).length > 0,
  );

export const modesFor = ({ service }: Booking, params: SlotsParams): Mode[] =>
  params.inPersonOnly ? ['in_person'] : service.modes;

/** Lets go of a location or provider that the other filters rule out, which would match nothing. */
export const reconcile = (booking: Booking, filters: Filters): Filters => {
  const locations = filters.mode === 'in_person' ? locationsFor(booking) : [];
  const locationId = locations.find(({ id }) => id === filters.locationId)?.id;
  const providerId = providersFor(booking, { ...filters, locationId }).find(
    ({ id }) => id === filters.providerId,
  )?.id;

  return { ...filters, locationId, providerId };
};

/** The only location near the member, unless a provider is wanted: then it's wherever they work. */
export const likelyLocationId = (
  booking: Booking,
  zone: string,
  providerId: string | undefined,
): string | undefined => {
  const nearby = nearbyLocations(locationsFor(booking), {
    state: booking.state,
    zone,
  });
  return nearby.length === 1 && !providerId ? nearby[0].id : undefined;
};

/** The coming week, by video if anyone is licensed where the member is. */
export const firstFilters = (
  booking: Booking,
  params: SlotsParams,
  { today, zone }: { today: string; zone: string },
): Filters => {
  const { state } = booking;
  const modes = modesFor(booking, params);
  const wanted = modes.find(mode => mode === params.mode);
  const staffed = modes.find(
    mode => providersFor(booking, { mode, state }).length > 0,
  );

  return reconcile(booking, {
    mode: wanted ?? staffed ?? modes[0],
    state,
    providerId: params.providerId,
    locationId:
      params.locationId ?? likelyLocationId(booking, zone, params.providerId),
    ...rangeFrom(params.from ?? today, WEEK_DAYS, today),
  });
};
