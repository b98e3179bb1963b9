import { BOOK_AHEAD_DAYS, type NextOpenings } from '@andante/contract/booking';
import { nearbyLocations } from '@andante/contract/nearbyLocations';
import { memberActedFor } from '../access';
import { listLocations, listServices } from '../catalog/readCatalog';
import type { Caller, Context } from '../context';
import { firstOpening } from './findSlots';
import { loadCalendars } from './loadCalendars';
import type { Span } from './openStarts';
import { bookablePeriod, schedulesOf } from './schedulesOf';
import { DAY_MINUTES } from './wallClock';

/** Most services open within days, so only the rest are looked for further out. */
const STRETCHES_IN_DAYS = [
  [0, 2],
  [2, 9],
  [9, BOOK_AHEAD_DAYS],
];

export const findNextOpenings = async (
  { db, clock }: Context,
  caller: Caller,
  query: { state: string; memberId?: string },
): Promise<NextOpenings> => {
  const now = clock.now();
  const memberId = await memberActedFor(db, caller, query.memberId);
  const [earliest] = bookablePeriod(now);
  const [services, locations, member] = await Promise.all([
    listServices(db),
    listLocations(db),
    db
      .selectFrom('users')
      .select('timezone')
      .where('id', '=', memberId)
      .executeTakeFirstOrThrow(),
  ]);
  const nearby = nearbyLocations(locations, {
    state: query.state,
    zone: member.timezone,
  }).map(location => location.id);

  const sought = new Set(
    services.flatMap(service => service.modes.map(mode => ({ service, mode }))),
  );
  const found: NextOpenings = [];

  for (const [firstDay, lastDay] of STRETCHES_IN_DAYS) {
    if (sought.size === 0) {
      break;
    }
    const period: Span = [
      earliest + firstDay * DAY_MINUTES,
      earliest + lastDay * DAY_MINUTES,
    ];
    const serviceIds = [...sought].map(({ service }) => service.id);
    const calendars = await loadCalendars(db, {
      memberId,
      serviceIds,
      period,
      now,
    });

    for (const item of sought) {
      const { service, mode } = item;
      const wish = {
        durationMin: service.durationMin,
        mode,
        state: query.state,
        periodIn: () => period,
      };
      const schedules = calendars
        .filter(calendar => calendar.serviceIds.includes(service.id))
        .flatMap(calendar => schedulesOf(calendar, wish, now))
        .filter(({ locationId }) => !locationId || nearby.includes(locationId));

      const opening = firstOpening(schedules, mode);
      if (opening) {
        found.push({ ...opening, serviceId: service.id });
        sought.delete(item);
      }
    }
  }
  return found.sort((a, b) => a.start.localeCompare(b.start));
};
