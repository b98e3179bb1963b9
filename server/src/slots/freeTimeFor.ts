import type { Context } from '../context';
import { reloadSome } from './loadFreeTime';
import { loadOwnVisits, type Seeker } from './loadOwnVisits';

/** The providers' free time as one member sees it: their hold, or the visit that they move, takes none. */
export const freeTimeFor = async (
  { db, freeTime }: Context,
  seeker: Seeker,
  now: Date,
) => {
  const [everyone, { replaced, busy }] = await Promise.all([
    freeTime(),
    loadOwnVisits(db, seeker, now),
  ]);

  const providers = await reloadSome(db, everyone, {
    providerIds: replaced.map(visit => visit.providerId),
    ignoredVisitIds: replaced.map(visit => visit.id),
    now,
  });
  return { providers, busy };
};
