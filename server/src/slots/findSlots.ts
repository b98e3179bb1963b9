import type { Opening, SlotQuery, Slots } from '@andante/contract/booking';
import { memberActedFor } from '../access';
import { findService } from '../catalog/findService';
import type { Caller, Context } from '../context';
import { freeTimeFor } from './freeTimeFor';
import { firstOpening, schedulesOf, type Wish } from './schedulesOf';
import { spanOfDays } from './wallClock';

type Search = SlotQuery & { memberId: string };

const prepareSearch = async (context: Context, search: Search, now: Date) => {
  const [{ durationMin }, { providers, busy }] = await Promise.all([
    findService(context.db, search),
    freeTimeFor(context, search, now),
  ]);
  const wish: Wish = {
    ...search,
    durationMin,
    busy,
    locationIds: search.locationId ? [search.locationId] : undefined,
    periodIn: zone =>
      spanOfDays(
        search.from,
        search.to,
        search.mode === 'virtual' ? search.zone : zone,
      ),
  };

  return { providers, wish };
};

export const findFirstOpening = async (
  context: Context,
  search: Search,
): Promise<Opening | null> => {
  const now = context.clock.now();
  const { providers, wish } = await prepareSearch(context, search, now);

  return firstOpening(providers, wish, now);
};

export const findSlots = async (
  context: Context,
  caller: Caller,
  query: SlotQuery,
): Promise<Slots> => {
  const now = context.clock.now();
  const memberId = await memberActedFor(context.db, caller, query.memberId);
  const { providers, wish } = await prepareSearch(
    context,
    { ...query, memberId },
    now,
  );

  const schedules = schedulesOf(providers, wish, now);
  const onAnyDay = { ...wish, periodIn: undefined };
  return {
    schedules,
    nextOpening:
      schedules.length === 0 ? firstOpening(providers, onAnyDay, now) : null,
  };
};
