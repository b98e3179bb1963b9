import type { NextOpenings, Slots } from '@andante/contract/booking';
import type { Service } from '@andante/contract/catalog';
import { nearbyLocations } from '@andante/contract/nearbyLocations';
import type { Mode } from '@andante/contract/services';
import { memberActedFor } from '../access';
import { listLocations, listServices } from '../catalog/readCatalog';
import type { Caller, Context } from '../context';
import { firstOpening } from './findSlots';
import { type Calendar, loadCalendars } from './loadCalendars';
import type { Span } from './openStarts';
import { schedulesOf, stretchesAhead } from './schedulesOf';

interface Offer {
  service: Service;
  mode: Mode;
}

const canGive = (calendar: Calendar, { service, mode }: Offer, state: string) =>
  calendar.serviceIds.includes(service.id) &&
  (mode === 'in_person' || calendar.licensedStates.includes(state));

/** A provider's services of one length have the same openings, so those are worked out once. */
const scheduleFinder = (state: string, period: Span, now: Date) => {
  const known = new Map<string, Slots['schedules']>();

  return (calendar: Calendar, { service: { durationMin }, mode }: Offer) => {
    const key = `${calendar.providerId} ${mode} ${durationMin}`;
    const schedules =
      known.get(key) ??
      schedulesOf(
        calendar,
        { durationMin, mode, state, periodIn: () => period },
        now,
      );

    known.set(key, schedules);
    return schedules;
  };
};

export const findNextOpenings = async (
  { db, clock }: Context,
  caller: Caller,
  query: { state: string; memberId?: string },
): Promise<NextOpenings> => {
  const now = clock.now();
  const memberId = await memberActedFor(db, caller, query.memberId);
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

  for (const period of stretchesAhead(now)) {
    if (sought.size === 0) {
      break;
    }
    const serviceIds = [...sought].map(({ service }) => service.id);
    const calendars = await loadCalendars(db, {
      memberId,
      serviceIds,
      period,
      now,
    });
    const findSchedules = scheduleFinder(query.state, period, now);

    for (const offer of sought) {
      const able = calendars.filter(calendar =>
        canGive(calendar, offer, query.state),
      );
      const schedules = able
        .flatMap(calendar => findSchedules(calendar, offer))
        .filter(({ locationId }) => !locationId || nearby.includes(locationId));

      const opening = firstOpening(schedules, offer.mode);
      if (opening) {
        found.push({ ...opening, serviceId: offer.service.id });
      }
      if (opening || able.length === 0) {
        sought.delete(offer);
      }
    }
  }
  return found.sort((a, b) => a.start.localeCompare(b.start));
};
