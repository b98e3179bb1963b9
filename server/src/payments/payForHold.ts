import type { PayInput, PayResult } from '@andante/contract/booking';
import { addMinutes } from '@andante/contract/time';
import { canCoordinate } from '../access';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { transact } from '../database/transact';
import { conflict, invalidField, notFound, Refusal } from '../errors';
import { lockMemberOfVisit } from '../visits/lockVisit';
import { findVisit } from '../visits/readVisits';
import { RETRY_AFTER_MINUTES } from './askGateway';
import { sendRefunds } from './refunds';
import { sendCharge } from './sendCharge';

/** A payment that has begun keeps its hold for at least this long. */
const PAYING_MINUTES = 2;

const findHold = (db: Db, caller: Caller, holdId: string) =>
  db
    .selectFrom('appointments')
    .leftJoin('payments', 'payments.appointmentId', 'appointments.id')
    .select([
      'memberId',
      'priceCents',
      'appointments.status',
      'payments.status as paymentStatus',
    ])
    .where('appointments.id', '=', holdId)
    .where(canCoordinate(caller, 'memberId'))
    .executeTakeFirstOrThrow(notFound);

const findCard = (
  db: Db,
  memberId: string,
  paymentMethodId: string | undefined,
) =>
  db
    .selectFrom('paymentMethods')
    .select(['token as cardToken', 'brand as cardBrand', 'last4 as cardLast4'])
    .where('memberId', '=', memberId)
    .where('id', '=', paymentMethodId ?? null)
    .executeTakeFirstOrThrow(() =>
      invalidField('paymentMethodId', 'Choose a card to pay with.'),
    );

const beginPayment = (
  { db, gateway, clock }: Context,
  caller: Caller,
  holdId: string,
  input: PayInput,
) =>
  transact(db, async tx => {
    const now = clock.now();
    await lockMemberOfVisit(tx, holdId);
    const hold = await findHold(tx, caller, holdId);
    if (hold.paymentStatus) {
      return;
    }
    if (caller.role === 'coordinator' && !input.memberAgreed) {
      throw invalidField(
        'memberAgreed',
        'Confirm that the member agreed to this charge.',
      );
    }

    await tx
      .updateTable('appointments')
      .set(eb => ({
        reason: caller.role === 'member' ? input.reason : null,
        createdBy: caller.id,
        holdExpiresAt: eb.fn<Date>('greatest', [
          'holdExpiresAt',
          eb.val(addMinutes(now, PAYING_MINUTES)),
        ]),
      }))
      .where('id', '=', holdId)
      .where('status', '=', 'held')
      .where('holdExpiresAt', '>', now)
      .returning('id')
      .executeTakeFirstOrThrow(() =>
        conflict(
          'hold_expired',
          'Your hold expired, and you haven’t been charged.',
        ),
      );

    const card =
      gateway.billing === 'card'
        ? await findCard(tx, hold.memberId, input.paymentMethodId)
        : null;
    await tx
      .insertInto('payments')
      .values({
        ...card,
        appointmentId: holdId,
        amountCents: hold.priceCents,
        status: 'pending',
        retryAt: addMinutes(now, RETRY_AFTER_MINUTES),
        createdAt: now,
      })
      .execute();
  });

/** Pays for a hold and books it. However often it is repeated, there is one charge. */
export const payForHold = async (
  context: Context,
  caller: Caller,
  holdId: string,
  input: PayInput,
): Promise<PayResult> => {
  await beginPayment(context, caller, holdId, input);
  await sendCharge(context, holdId);

  const { status, paymentStatus } = await findHold(context.db, caller, holdId);
  if (paymentStatus === 'failed') {
    throw new Refusal(
      402,
      'payment_declined',
      'Your card was declined, and you haven’t been charged.',
    );
  }
  if (status === 'released') {
    await sendRefunds(context, [holdId]);
    throw conflict(
      'hold_expired',
      'Your hold expired before the payment was confirmed. Any charge is refunded in full.',
    );
  }

  const visit = await findVisit(context.db, caller, holdId);
  return { outcome: visit.status === 'held' ? 'pending' : 'booked', visit };
};
