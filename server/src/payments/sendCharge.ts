import { lookForOpenings } from '../alerts/matchAlerts';
import { recordChange } from '../booking/recordChange';
import type { Context } from '../context';
import type { Db } from '../database/connect';
import { transact } from '../database/transact';
import { scheduleReminders } from '../notices/reminders';
import { carryOverTopics } from '../preparation/carryOverTopics';
import { lockMemberOfVisit, lockProvider } from '../visits/lockVisit';
import { askGateway } from './askGateway';
import type { ChargeResult } from './gateway';
import { markRefundDue } from './refunds';

const findPending = (db: Db, visitId: string) =>
  db
    .selectFrom('payments')
    .innerJoin('appointments', 'appointments.id', 'appointmentId')
    .select([
      'payments.id',
      'amountCents',
      'cardToken',
      'memberId',
      'providerId',
      'createdBy',
      'followUpOf',
    ])
    .where('appointmentId', '=', visitId)
    .where('payments.status', '=', 'pending')
    .executeTakeFirst();

const settle = (context: Context, visitId: string, result: ChargeResult) =>
  transact(context.db, async tx => {
    const now = context.clock.now();
    await lockMemberOfVisit(tx, visitId);
    const payment = await findPending(tx, visitId);
    if (!payment) {
      return;
    }

    await lockProvider(tx, payment.providerId);
    await tx
      .updateTable('payments')
      .set({ cardToken: null, retryAt: null })
      .set(
        result.approved
          ? { status: 'succeeded', providerRef: result.reference }
          : { status: 'failed' },
      )
      .where('id', '=', payment.id)
      .execute();

    // A hold that has lapsed is still booked, as long as nobody else has taken its time.
    const hold = tx
      .updateTable('appointments')
      .where('id', '=', visitId)
      .where('status', '=', 'held');
    const booked =
      result.approved &&
      (await hold
        .set({ status: 'booked', holdExpiresAt: null })
        .where('startsAt', '>', now)
        .returning('startsAt')
        .executeTakeFirst());
    if (!booked) {
      await hold.set({ status: 'released' }).execute();
      await markRefundDue(tx, visitId, now);
      await lookForOpenings(tx, payment.providerId, now);
      return;
    }

    if (payment.followUpOf) {
      await carryOverTopics(tx, { from: payment.followUpOf, to: visitId }, now);
    }
    await scheduleReminders(
      tx,
      { id: visitId, start: booked.startsAt.toISOString() },
      now,
    );
    const role =
      payment.createdBy === payment.memberId ? 'member' : 'coordinator';
    await recordChange(
      context,
      tx,
      { id: payment.createdBy, role },
      visitId,
      'booked',
    );
  });

/** Charges a visit's pending payment, outside any transaction. With no answer it stays pending. */
export const sendCharge = async (
  context: Context,
  visitId: string,
): Promise<void> => {
  const payment = await findPending(context.db, visitId);
  if (!payment) {
    return;
  }

  const { id, memberId, amountCents, cardToken } = payment;
  const outcome = await askGateway(
    context,
    context.gateway.charge({
      idempotencyKey: id,
      memberId,
      amountCents,
      cardToken,
    }),
  );
  if (outcome) {
    await settle(context, visitId, outcome.answer);
  }
};
