import { canSeeBooking } from '../access';
import type { Caller, Context } from '../context';
import { notFound } from '../errors';
import { markVisitChangesRead } from '../notices/markRead';
import { announceVisit } from '../visits/announceVisit';

/** Takes a visit that staff changed off the coordinators' list of members to phone. */
export const markChangeSeen = async (
  context: Context,
  caller: Caller,
  visitId: string,
): Promise<void> => {
  const { providerId } = await context.db
    .updateTable('appointments')
    .set({ changeUnseenSince: null })
    .where('id', '=', visitId)
    .where(canSeeBooking(caller))
    .returning('providerId')
    .executeTakeFirstOrThrow(notFound);

  await markVisitChangesRead(context, caller, visitId);
  announceVisit(context, { member: caller, provider: { id: providerId } });
};
