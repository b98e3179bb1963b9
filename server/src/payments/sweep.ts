import { addMinutes } from '@andante/contract/time';
import { releaseLapsedHolds } from '../booking/releaseHolds';
import type { Context } from '../context';
import { RETRY_AFTER_MINUTES } from './askGateway';
import { sendRefunds } from './refunds';
import { sendCharge } from './sendCharge';

const BATCH = 50;

/**
 * Repeats each charge and refund whose outcome is unknown, under its first key. It
 * is not a job, because a job waits longer after each failure and at last gives up.
 */
export const sweepPayments = async (context: Context): Promise<void> => {
  const { db, clock } = context;
  const now = clock.now();

  const due = await db
    .updateTable('payments')
    .set({ retryAt: addMinutes(now, RETRY_AFTER_MINUTES) })
    .where(
      'id',
      'in',
      db
        .selectFrom('payments')
        .select('id')
        .where('status', 'in', ['pending', 'refund_due'])
        .where('retryAt', '<=', now)
        .orderBy('retryAt')
        .limit(BATCH)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .returning('appointmentId')
    .execute();

  const visitIds = due.map(payment => payment.appointmentId);
  await Promise.all(visitIds.map(visitId => sendCharge(context, visitId)));
  await sendRefunds(context, visitIds);
  await releaseLapsedHolds(context);
};
