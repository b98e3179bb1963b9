import type { Tx } from '../database/connect';
import { conflict } from '../errors';

/** A member has at most one. */
export const findLiveHold = (tx: Tx, memberId: string, now: Date) =>
  tx
    .selectFrom('appointments')
    .select(eb => [
      'id',
      'clientKey',
      eb
        .exists(
          eb
            .selectFrom('payments')
            .whereRef('appointmentId', '=', 'appointments.id'),
        )
        .as('isBeingPaid'),
    ])
    .where('memberId', '=', memberId)
    .where('status', '=', 'held')
    .where('holdExpiresAt', '>', now)
    .executeTakeFirst();

export const stillConfirming = () =>
  conflict(
    'payment_pending',
    'We’re still confirming the payment for another visit. Please try again in a few minutes.',
  );
