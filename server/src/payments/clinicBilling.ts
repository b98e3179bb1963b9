import type { Clock } from '@andante/contract/time';
import type { Db } from '../database/connect';
import type { PaymentGateway, Refund } from './gateway';

/** Takes no money: it puts each visit on the member's bill, which the clinic exports. */
export const createClinicBilling = (db: Db, clock: Clock): PaymentGateway => {
  const enter = async (
    kind: 'charge' | 'credit',
    { idempotencyKey, memberId, amountCents }: Refund,
  ) => {
    await db
      .insertInto('billEntries')
      .values({
        paymentId: idempotencyKey,
        memberId,
        kind,
        amountCents: kind === 'credit' ? -amountCents : amountCents,
        createdAt: clock.now(),
      })
      .onConflict(conflict =>
        conflict.columns(['paymentId', 'kind']).doNothing(),
      )
      .execute();
  };

  return {
    billing: 'clinic',
    charge: async charge => {
      await enter('charge', charge);
      return { approved: true, reference: `bill:${charge.idempotencyKey}` };
    },
    refund: refund => enter('credit', refund),
  };
};
