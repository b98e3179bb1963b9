import { eraseFromCommunity } from '../community/eraseFromCommunity';
import type { Tx } from '../database/connect';

/** The clinic collects outside the app, so any charge that is not being credited may still be owed. */
const addressIfBilled = (tx: Tx, memberId: string) =>
  tx
    .selectFrom('billEntries')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .innerJoin('users as member', 'member.id', 'memberId')
    .select('member.email')
    .where('memberId', '=', memberId)
    .where('payments.status', '=', 'succeeded')
    .limit(1);

/** Erases all of a member's data that is not a medical or payment record, and closes the account. */
export const eraseMember = async (
  tx: Tx,
  memberId: string,
  now: Date,
): Promise<void> => {
  const address = tx
    .selectFrom('users')
    .select('email')
    .where('id', '=', memberId);
  const visitIds = tx
    .selectFrom('appointments')
    .select('id')
    .where('memberId', '=', memberId);

  const erasures = [
    tx.deleteFrom('signInCodes').where('email', 'in', address),
    tx.deleteFrom('paymentMethods').where('memberId', '=', memberId),
    tx.deleteFrom('openingAlerts').where('memberId', '=', memberId),
    tx.deleteFrom('notices').where('userId', '=', memberId),
    tx.deleteFrom('noticeSwitches').where('userId', '=', memberId),
    tx.deleteFrom('phoneRequests').where('appointmentId', 'in', visitIds),
    tx.deleteFrom('deletedJournalEntries').where('memberId', '=', memberId),
    tx
      .deleteFrom('journalEntries')
      .where('memberId', '=', memberId)
      .where('sharedWithCareTeam', '=', false),
  ];
  for (const erasure of erasures) {
    await erasure.execute();
  }
  await eraseFromCommunity(tx, memberId);

  await tx
    .updateTable('users')
    .set({
      email: null,
      billingEmail: addressIfBilled(tx, memberId),
      phone: null,
      passwordHash: null,
      passwordRequired: false,
      deletedAt: now,
    })
    .where('id', '=', memberId)
    .execute();
};
