import { slotInstant, type Slots } from '@andante/contract/booking';
import type { Catalog, Location, Provider } from '@andante/contract/catalog';
import { addDays, dayIn, MINUTE_MS, startOfDay } from '@andante/contract/time';
import { zoneOfVisit } from '@andante/contract/visitRules';
import { whoAndWhere } from '../../common/booking/whoAndWhere';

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

/** Asks the zone once a day rather than once a start, as a search can return thousands. */
export const groupByDay = (starts: number[], zone: string): OpenDay[] => {
  const days: OpenDay[] = [];
  let nextMidnight = -Infinity;

  for (const start of starts) {
    if (start >= nextMidnight) {
      const day = dayIn(slotInstant(start), zone);
      nextMidnight = startOfDay(addDays(day, 1), zone).getTime() / MINUTE_MS;
      days.push({ day, starts: [] });
    }
    days[days.length - 1].starts.push(start);
  }
  return days;
};

export const toSchedules = (
  slots: Slots,
  catalog: Catalog,
  deviceZone: string,
): Schedule[] =>
  slots.schedules.flatMap(({ starts, ...ids }) => {
    const { provider, location } = whoAndWhere(catalog, ids);
    const zone = zoneOfVisit({ location }, deviceZone);

    return provider
      ? [{ provider, location, zone, days: groupByDay(starts, zone) }]
      : [];
  });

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
