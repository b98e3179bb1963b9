import { addMinutes } from '@andante/contract/time';
import type { Context } from '../context';
import type { Tx } from '../database/connect';
import { announceVisit } from '../visits/announceVisit';
import { askGateway, RETRY_AFTER_MINUTES } from './askGateway';

/** Records a refund as owed, in the transaction that causes it, so that no crash loses it. */
export const markRefundDue = async (
  tx: Tx,
  visitId: string,
  now: Date,
): Promise<void> => {
  await tx
    .updateTable('payments')
    .set({
      status: 'refund_due',
      retryAt: addMinutes(now, RETRY_AFTER_MINUTES),
    })
    .where('appointmentId', '=', visitId)
    .where('status', '=', 'succeeded')
    .execute();
};

/** Sends whatever refunds these visits are owed. One that gets no answer stays owed. */
export const sendRefunds = async (
  context: Context,
  visitIds: string[],
): Promise<void> => {
  const { db, gateway, clock } = context;
  const owed = await db
    .selectFrom('payments')
    .innerJoin('appointments', 'appointments.id', 'appointmentId')
    .select(['payments.id', 'amountCents', 'memberId', 'providerId'])
    .where(eb => eb('appointmentId', '=', eb.fn.any(eb.val(visitIds))))
    .where('payments.status', '=', 'refund_due')
    .execute();

  await Promise.all(
    owed.map(async ({ id, amountCents, memberId, providerId }) => {
      if (
        await askGateway(
          context,
          gateway.refund({ idempotencyKey: id, memberId, amountCents }),
        )
      ) {
        await db
          .updateTable('payments')
          .set({ status: 'refunded', refundedAt: clock.now(), retryAt: null })
          .where('id', '=', id)
          .where('status', '=', 'refund_due')
          .execute();
        announceVisit(context, {
          member: { id: memberId },
          provider: { id: providerId },
        });
      }
    }),
  );
};
