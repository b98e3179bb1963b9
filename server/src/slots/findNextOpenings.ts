import type { NextOpenings } from '@andante/contract/booking';
import { nearbyLocations } from '@andante/contract/nearbyLocations';
import { memberActedFor } from '../access';
import { listLocations, listServices } from '../catalog/readCatalog';
import type { Caller, Context } from '../context';
import { freeTimeFor } from './freeTimeFor';
import { firstOpening } from './schedulesOf';

export const findNextOpenings = async (
  context: Context,
  caller: Caller,
  query: { state: string; memberId?: string },
): Promise<NextOpenings> => {
  const { db, clock } = context;
  const { state } = query;
  const now = clock.now();
  const memberId = await memberActedFor(db, caller, query.memberId);
  const [services, locations, member, { providers, busy }] = await Promise.all([
    listServices(db),
    listLocations(db),
    db
      .selectFrom('users')
      .select('timezone')
      .where('id', '=', memberId)
      .executeTakeFirstOrThrow(),
    freeTimeFor(context, { memberId }, now),
  ]);
  const locationIds = nearbyLocations(locations, {
    state,
    zone: member.timezone,
  }).map(location => location.id);

  return services
    .flatMap(({ id: serviceId, durationMin, modes }) =>
      modes.flatMap(mode => {
        const wish = { serviceId, durationMin, mode, state, locationIds, busy };
        const opening = firstOpening(providers, wish, now);

        return opening ? [{ ...opening, serviceId }] : [];
      }),
    )
    .sort((a, b) => a.start.localeCompare(b.start));
};
