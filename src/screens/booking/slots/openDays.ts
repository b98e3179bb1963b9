import type { Slots } from '@andante/contract/booking';
import type { Catalog, Location, Provider } from '@andante/contract/catalog';
import { addDays, MINUTE_MS, startOfDay } from '@andante/contract/time';
import { zoneOfVisit } from '@andante/contract/visitRules';
import { whoAndWhere } from '../../common/booking/whoAndWhere';
import { type DayRange, daysOf } from './filters';

export interface OpenDay {
  day: string;
  /** Minutes since 1970, ascending. */
  starts: number[];
}

/** One provider's openings at one place. */
export interface Schedule {
  provider: Provider;
  location: Location | null;
  zone: string;
  days: OpenDay[];
}

/** A start in the schedule with this key. */
export interface Choice {
  key: string;
  start: number;
}

export const keyOf = ({ provider, location }: Schedule): string =>
  `${provider.id} ${location?.id ?? 'virtual'}`;

interface LocalDay {
  day: string;
  /** Its two midnights, in minutes since 1970. */
  from: number;
  to: number;
}

const midnightOf = (day: string, zone: string) =>
  startOfDay(day, zone).getTime() / MINUTE_MS;

export const localDays = (range: DayRange, zone: string): LocalDay[] =>
  daysOf(range).map(day => ({
    day,
    from: midnightOf(day, zone),
    to: midnightOf(addDays(day, 1), zone),
  }));

export const groupByDay = (starts: number[], days: LocalDay[]): OpenDay[] =>
  days
    .map(({ day, from, to }) => ({
      day,
      starts: starts.filter(start => start >= from && start < to),
    }))
    .filter(day => day.starts.length > 0);

export const toSchedules = (
  slots: Slots,
  catalog: Catalog,
  range: DayRange,
  deviceZone: string,
): Schedule[] => {
  // Zones are slow to ask, and many providers share one.
  const daysByZone: Record<string, LocalDay[]> = {};

  return slots.schedules.flatMap(({ starts, ...ids }) => {
    const { provider, location } = whoAndWhere(catalog, ids);
    const zone = zoneOfVisit({ location }, deviceZone);
    daysByZone[zone] ??= localDays(range, zone);
    const days = groupByDay(starts, daysByZone[zone]);

    return provider ? [{ provider, location, zone, days }] : [];
  });
};

/** What is left from a day onward, soonest first. */
export const fromDay = (schedules: Schedule[], firstDay: string): Schedule[] =>
  schedules
    .map(schedule => ({
      ...schedule,
      days: schedule.days.filter(({ day }) => day >= firstDay),
    }))
    .filter(({ days }) => days.length > 0)
    .sort((a, b) => a.days[0].starts[0] - b.days[0].starts[0]);

export const TIMES_IN_A_ROW = 3;

/** One row that shows how far a day reaches: its first time, its last, and a round one between. */
export const aFewOf = (starts: number[]): number[] => {
  if (starts.length <= TIMES_IN_A_ROW) {
    return starts;
  }

  const between = starts.slice(1, -1);
  const onTheHour = between.filter(start => start % 60 === 0);
  const choices = onTheHour.length > 0 ? onTheHour : between;
  const middle = choices[Math.floor((choices.length - 1) / 2)];

  return [starts[0], middle, starts[starts.length - 1]];
};
