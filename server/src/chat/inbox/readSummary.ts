import { type InboxSummary, MAX_INBOX_COUNT } from '@andante/contract/inbox';
import { canCoordinate } from '../../access';
import type { Caller, Context } from '../../context';
import { listUndecidedRefills } from '../../refills/listRefills';

export const readSummary = async (
  context: Context,
  caller: Caller,
): Promise<InboxSummary> => {
  const { db } = context;

  const [firstThreads, newRefills, toPhone, refills] = await Promise.all([
    db
      .selectFrom('chatThreads')
      .select('waitingSince')
      .where(canCoordinate(caller, 'chatThreads.memberId'))
      .orderBy('inboxRank')
      .limit(MAX_INBOX_COUNT)
      .execute(),
    db
      .selectFrom('refillRequests')
      .select('id')
      .where('status', '=', 'new')
      .where(canCoordinate(caller, 'refillRequests.memberId'))
      .limit(MAX_INBOX_COUNT)
      .execute(),
    db
      .selectFrom('appointments')
      .select('id')
      .where('changeUnseenSince', 'is not', null)
      .where(canCoordinate(caller, 'appointments.memberId'))
      .limit(MAX_INBOX_COUNT)
      .execute(),
    listUndecidedRefills(context, caller),
  ]);

  return {
    waitingCount: firstThreads.filter(thread => thread.waitingSince).length,
    newRefillCount: newRefills.length,
    toPhoneCount: toPhone.length,
    refills,
  };
};
