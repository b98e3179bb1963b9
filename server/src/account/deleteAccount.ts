import type { DeletionInput } from '@andante/contract/deletion';
import { isWaiting } from '@andante/contract/visitRules';
import { lookForOpenings } from '../alerts/matchAlerts';
import { deleteSessionsOf, disconnectSessions } from '../auth/sessions';
import { cancelLockedVisit } from '../booking/cancelVisit';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { afterCommit, transact } from '../database/transact';
import { conflict } from '../errors';
import { sendRefunds } from '../payments/refunds';
import { announceChange, roleRoom } from '../realtime/rooms';
import { lockMember } from '../visits/lockVisit';
import { eraseMember } from './eraseMember';
import { planDeletion } from './planDeletion';

const EVERY_QUERY: string[] = [];

/** A charge that is confirmed after this finds its hold gone, and is refunded like any other. */
const releaseHolds = async (tx: Tx, memberId: string, now: Date) => {
  const released = await tx
    .updateTable('appointments')
    .set({ status: 'released' })
    .where('memberId', '=', memberId)
    .where('status', '=', 'held')
    .returning('providerId')
    .execute();

  for (const { providerId } of released) {
    await lookForOpenings(tx, providerId, now);
  }
};

export const deleteAccount = async (
  context: Context,
  caller: Caller,
  shown: DeletionInput,
): Promise<void> => {
  const cancelledIds = await transact(context.db, async tx => {
    await lockMember(tx, caller.id);
    const now = context.clock.now();
    const plan = await planDeletion(tx, caller, now);
    if (plan.forfeitedCents > shown.forfeitedCents) {
      throw conflict(
        'no_refund',
        'Free changes have ended for one of your visits, so nothing was deleted. Check your refund, then try again.',
      );
    }

    const booked = plan.visits.filter(isWaiting);
    for (const visit of booked) {
      await cancelLockedVisit(context, tx, caller, visit, {
        acceptsNoRefund: !visit.isRefunded,
      });
    }
    await releaseHolds(tx, caller.id, now);

    const ended = await deleteSessionsOf(tx, caller.id).execute();
    afterCommit(tx, () => disconnectSessions(context, ended));

    await eraseMember(tx, caller.id, now);
    return booked.map(visit => visit.id);
  });

  // The member may be on any staff screen: a chart, a thread, a refill or a reported comment.
  announceChange(context.io, EVERY_QUERY, [
    roleRoom('provider'),
    roleRoom('coordinator'),
    roleRoom('editor'),
  ]);
  await sendRefunds(context, cancelledIds);
};
