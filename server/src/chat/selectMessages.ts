import type { Message } from '@andante/contract/chat';
import type { Refill } from '@andante/contract/refills';
import type { InferResult } from 'kysely';
import type { Db } from '../database/connect';
import { selectRefills, toRefill } from '../refills/selectRefills';

/** The start of every query for a thread's messages. Check access, then pass the rows to `toMessages`. */
export const selectMessages = (db: Db, memberId: string) =>
  db
    .selectFrom('chatMessages')
    .innerJoin('users', 'users.id', 'senderId')
    .selectAll('chatMessages')
    .select('preferredName as senderName')
    .where('memberId', '=', memberId);

type MessageRow = InferResult<ReturnType<typeof selectMessages>>[number];

export const toMessage = (row: MessageRow, refill?: Refill): Message => ({
  clientId: row.clientId,
  memberId: row.memberId,
  sequence: row.sequence,
  sender: { id: row.senderId, name: row.senderName },
  sentAt: row.sentAt.toISOString(),
  text: row.text,
  photoId: row.photoId,
  refill: refill ?? null,
  suggestion: row.suggestion,
  booking: row.booking,
});

export const toMessages = async (
  db: Db,
  rows: MessageRow[],
): Promise<Message[]> => {
  const refillIds = rows.flatMap(row => row.refillId ?? []);
  const refillRows =
    refillIds.length > 0
      ? await selectRefills(db).where('id', 'in', refillIds).execute()
      : [];
  const refills = refillRows.map(toRefill);

  return rows.map(row =>
    toMessage(
      row,
      refills.find(refill => refill.id === row.refillId),
    ),
  );
};
