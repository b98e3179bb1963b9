import type { CardInput, PaymentMethod } from '@andante/contract/payments';
import { memberActedFor } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db, Tx } from '../database/connect';
import { transact } from '../database/transact';
import { conflict, notFound } from '../errors';
import { lockMember } from '../visits/lockVisit';

const MAX_CARDS = 10;

/** The default comes first, then the newest. */
const cardsOf = (db: Db, memberId: string): Promise<PaymentMethod[]> =>
  db
    .selectFrom('paymentMethods')
    .select(['id', 'brand', 'last4', 'expiryMonth', 'expiryYear', 'isDefault'])
    .where('memberId', '=', memberId)
    .orderBy('isDefault', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();

const makeDefault = async (tx: Tx, memberId: string, cardId: string) => {
  const cards = tx
    .updateTable('paymentMethods')
    .where('memberId', '=', memberId);

  await cards.set({ isDefault: false }).execute();
  await cards
    .set({ isDefault: true })
    .where('id', '=', cardId)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
};

const changeCards = (
  { db }: Context,
  caller: Caller,
  change: (tx: Tx) => Promise<void>,
) =>
  transact(db, async tx => {
    await lockMember(tx, caller.id);
    await change(tx);
    return cardsOf(tx, caller.id);
  });

export const listCards = async (
  { db, clock }: Context,
  caller: Caller,
  namedMemberId?: string,
) => {
  const memberId = await memberActedFor(db, caller, namedMemberId);

  await audit(db, caller, {
    action: 'read',
    subject: 'payment_methods',
    memberIds: [memberId],
    at: clock.now(),
  });
  return cardsOf(db, memberId);
};

/** A new card becomes the default. */
export const addCard = (context: Context, caller: Caller, card: CardInput) =>
  changeCards(context, caller, async tx => {
    if (context.gateway.billing !== 'card') {
      throw conflict(
        'no_cards',
        'The clinic bills you directly, so no card is needed.',
      );
    }
    if ((await cardsOf(tx, caller.id)).length >= MAX_CARDS) {
      throw conflict(
        'too_many_cards',
        `You can save up to ${MAX_CARDS} cards. Remove one first.`,
      );
    }

    const { id } = await tx
      .insertInto('paymentMethods')
      .values({
        ...card,
        memberId: caller.id,
        isDefault: false,
        createdAt: context.clock.now(),
      })
      .onConflict(repeat =>
        repeat.columns(['memberId', 'token']).doUpdateSet(card),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    await makeDefault(tx, caller.id, id);
  });

export const chooseDefaultCard = (
  context: Context,
  caller: Caller,
  cardId: string,
) => changeCards(context, caller, tx => makeDefault(tx, caller.id, cardId));

export const removeCard = (context: Context, caller: Caller, cardId: string) =>
  changeCards(context, caller, async tx => {
    await tx
      .deleteFrom('paymentMethods')
      .where('id', '=', cardId)
      .where('memberId', '=', caller.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);

    const [first] = await cardsOf(tx, caller.id);
    if (first && !first.isDefault) {
      await makeDefault(tx, caller.id, first.id);
    }
  });
