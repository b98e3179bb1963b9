import type { CancelInput } from '@andante/contract/booking';
import { isFreeChangeFor, isWaiting } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { lookForOpenings } from '../alerts/matchAlerts';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { transact } from '../database/transact';
import { conflict, invalidField } from '../errors';
import { markRefundDue, sendRefunds } from '../payments/refunds';
import { lockVisit } from '../visits/lockVisit';
import { findVisit } from '../visits/readVisits';
import { recordChange } from './recordChange';
import { recordWaiver } from './waiveFee';

/** Cancels a visit from `lockVisit`. After commit, `sendRefunds` or the next sweep sends any refund. */
export const cancelLockedVisit = async (
  context: Context,
  tx: Tx,
  caller: Caller,
  visit: Visit,
  input: Partial<CancelInput>,
): Promise<void> => {
  const now = context.clock.now();
  const byProvider = caller.role === 'provider';
  if (!isWaiting(visit) && !(byProvider && visit.status === 'in_progress')) {
    throw conflict('not_cancellable', 'This visit can’t be cancelled now.');
  }
  if (byProvider && !input.reason) {
    throw invalidField('reason', 'Tell the member why.');
  }

  const isFree = byProvider || isFreeChangeFor(caller, visit, now);
  const isWaived =
    !isFree &&
    (await recordWaiver(tx, caller, visit.id, input.waiveReason, now));
  if (isFree || isWaived) {
    await markRefundDue(tx, visit.id, now);
  } else if (!input.acceptsNoRefund) {
    throw conflict(
      'no_refund',
      'Free changes have ended, so cancelling now gives no refund.',
    );
  }

  await tx
    .updateTable('appointments')
    .set({
      status: 'cancelled',
      cancelledAt: now,
      cancelledBy: caller.id,
      cancelReason: input.reason,
      changeUnseenSince: caller.role === 'member' ? null : now,
    })
    .where('id', '=', visit.id)
    .execute();
  await tx
    .deleteFrom('openingAlerts')
    .where('movingVisitId', '=', visit.id)
    .execute();

  await lookForOpenings(tx, visit.provider.id, now);
  await recordChange(context, tx, caller, visit.id, 'cancelled');
};

/** Safe to repeat. */
export const cancelVisit = async (
  context: Context,
  caller: Caller,
  visitId: string,
  input: Partial<CancelInput>,
): Promise<Visit> => {
  await transact(context.db, async tx => {
    const visit = await lockVisit(tx, caller, visitId);
    if (visit.status !== 'cancelled') {
      await cancelLockedVisit(context, tx, caller, visit, input);
    }
  });

  await sendRefunds(context, [visitId]);
  return findVisit(context.db, caller, visitId);
};
