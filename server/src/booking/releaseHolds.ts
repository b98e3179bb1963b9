import { canCoordinate } from '../access';
import { lookForOpenings } from '../alerts/matchAlerts';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { transact } from '../database/transact';
import { notFound } from '../errors';
import { lockMemberOfVisit } from '../visits/lockVisit';

/** A hold that is being paid for is left alone: its payment decides what becomes of it. */
const releaseIfUnpaid = async (tx: Tx, holdId: string, now: Date) => {
  await lockMemberOfVisit(tx, holdId);

  const released = await tx
    .updateTable('appointments')
    .set({ status: 'released' })
    .where('id', '=', holdId)
    .where('status', '=', 'held')
    .where(eb =>
      eb.not(
        eb.exists(
          eb.selectFrom('payments').where('appointmentId', '=', holdId),
        ),
      ),
    )
    .returning('providerId')
    .executeTakeFirst();

  if (released) {
    await lookForOpenings(tx, released.providerId, now);
  }
};

export const releaseHold = async (
  { db, clock }: Context,
  caller: Caller,
  holdId: string,
): Promise<void> => {
  const now = clock.now();
  const { memberId } = await db
    .selectFrom('appointments')
    .select('memberId')
    .where('id', '=', holdId)
    .where(canCoordinate(caller, 'memberId'))
    .executeTakeFirstOrThrow(notFound);

  await transact(db, async tx => {
    await releaseIfUnpaid(tx, holdId, now);
    await audit(tx, caller, {
      action: 'write',
      subject: 'bookings',
      memberIds: [memberId],
      at: now,
    });
  });
};

export const releaseLapsedHolds = async ({
  db,
  clock,
}: Context): Promise<void> => {
  const now = clock.now();
  const lapsed = await db
    .selectFrom('appointments')
    .select('id')
    .where('status', '=', 'held')
    .where('holdExpiresAt', '<=', now)
    .execute();

  for (const hold of lapsed) {
    await transact(db, tx => releaseIfUnpaid(tx, hold.id, now));
  }
};
