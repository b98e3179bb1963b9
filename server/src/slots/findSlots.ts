import {
  type Opening,
  slotInstant,
  type SlotQuery,
  type Slots,
} from '@andante/contract/booking';
import type { Service } from '@andante/contract/catalog';
import type { Mode } from '@andante/contract/services';
import { DAY_MINUTES } from '@andante/contract/time';
import { memberActedFor } from '../access';
import { findService } from '../catalog/findService';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { loadCalendars } from './loadCalendars';
import type { Span } from './openStarts';
import { schedulesOf, stretchesAhead, type Wish } from './schedulesOf';
import { spanOfDays } from './wallClock';

type Search = SlotQuery & { memberId: string };
type Schedules = Slots['schedules'];

const soonestFirst = (schedules: Schedules) =>
  schedules.sort((a, b) => a.starts[0] - b.starts[0]);

export const firstOpening = (
  schedules: Schedules,
  mode: Mode,
): Opening | null => {
  const [first] = soonestFirst(schedules);

  return first
    ? {
        providerId: first.providerId,
        locationId: first.locationId,
        mode,
        start: slotInstant(first.starts[0]),
      }
    : null;
};

const schedulesDuring = async (
  db: Db,
  search: Search,
  service: Service,
  period: Span,
  periodIn: Wish['periodIn'],
  now: Date,
) => {
  const calendars = await loadCalendars(db, {
    ...search,
    serviceIds: [service.id],
    period,
    now,
  });
  const wish = { ...search, durationMin: service.durationMin, periodIn };

  return soonestFirst(
    calendars.flatMap(calendar => schedulesOf(calendar, wish, now)),
  );
};

export const schedulesOnDays = (
  db: Db,
  search: Search,
  service: Service,
  now: Date,
): Promise<Schedules> => {
  const daysIn = (zone: string) => spanOfDays(search.from, search.to, zone);
  if (search.mode === 'virtual') {
    const period = daysIn(search.zone);
    return schedulesDuring(db, search, service, period, () => period, now);
  }

  const [from, to] = daysIn('UTC');
  return schedulesDuring(
    db,
    search,
    service,
    [from - DAY_MINUTES, to + DAY_MINUTES],
    daysIn,
    now,
  );
};

export const findSlots = async (
  { db, clock }: Context,
  caller: Caller,
  query: SlotQuery,
): Promise<Slots> => {
  const now = clock.now();
  const search = {
    ...query,
    memberId: await memberActedFor(db, caller, query.memberId),
  };
  const service = await findService(db, query);

  const schedules = await schedulesOnDays(db, search, service, now);
  if (schedules.length > 0) {
    return { schedules, nextOpening: null };
  }

  for (const period of stretchesAhead(now)) {
    const others = await schedulesDuring(
      db,
      search,
      service,
      period,
      () => period,
      now,
    );
    if (others.length > 0) {
      return { schedules, nextOpening: firstOpening(others, query.mode) };
    }
  }
  return { schedules, nextOpening: null };
};
