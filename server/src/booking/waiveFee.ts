import type { Visit } from '@andante/contract/visits';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { transact } from '../database/transact';
import { conflict } from '../errors';
import { markRefundDue, sendRefunds } from '../payments/refunds';
import { lockVisit } from '../visits/lockVisit';
import { findVisit } from '../visits/readVisits';
import { recordChange } from './recordChange';

/** Puts a coordinator's reason on record, and tells whether there was one. */
export const recordWaiver = async (
  tx: Tx,
  caller: Caller,
  visitId: string,
  reason: string | null | undefined,
  now: Date,
): Promise<boolean> => {
  if (caller.role !== 'coordinator' || !reason) {
    return false;
  }

  await tx
    .insertInto('feeWaivers')
    .values({
      appointmentId: visitId,
      waivedBy: caller.id,
      reason,
      createdAt: now,
    })
    .execute();
  return true;
};

/** Refunds a visit that was cancelled late or missed. Safe to repeat. */
export const waiveFee = async (
  context: Context,
  caller: Caller,
  visitId: string,
  reason: string,
): Promise<Visit> => {
  const now = context.clock.now();

  await transact(context.db, async tx => {
    const visit = await lockVisit(tx, caller, visitId);
    if (visit.status !== 'cancelled' && visit.status !== 'no_show') {
      throw conflict(
        'no_fee',
        'Only a cancelled or missed visit has a fee to waive.',
      );
    }

    if (visit.payment?.status === 'succeeded') {
      await recordWaiver(tx, caller, visitId, reason, now);
      await markRefundDue(tx, visitId, now);
      await recordChange(context, tx, caller, visitId, 'fee_waived');
    }
  });

  await sendRefunds(context, [visitId]);
  return findVisit(context.db, caller, visitId);
};
