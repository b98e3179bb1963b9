import type { Tx } from '../database/connect';
import { isUpcomingAt } from '../visits/readVisits';

/** Stops a provider or a location from going while members are still expected. */
export const refuseIfBooked = async (
  tx: Tx,
  column: 'providerId' | 'locationId',
  { id, name }: { id: string; name: string },
  now: Date,
): Promise<void> => {
  const visits = await tx
    .selectFrom('appointments')
    .innerJoin('users', 'users.id', 'memberId')
    .select('appointments.id')
    // Nobody can finish a visit that was left in progress once its member is deleted.
    .where('deletedAt', 'is', null)
    .where(column, '=', id)
    .where(eb => eb.or([isUpcomingAt(now), eb('status', '=', 'held')]))
    .execute();

  if (visits.length > 0) {
    throw new Error(
      `${name} can’t be removed yet. Move or cancel the visits still to come (${visits.length}) first.`,
    );
  }
};
