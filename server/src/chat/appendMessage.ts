import type {
  BookingChange,
  Message,
  Suggestion,
} from '@andante/contract/chat';
import type { Refill } from '@andante/contract/refills';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import { toMessage } from './selectMessages';

const SENDER_NAME = sql<string>`(select preferred_name from users where id = sender_id)`;

export interface NewMessage {
  memberId: string;
  senderId: string;
  clientId: string;
  sentAt: Date;
  text: string;
  photoId?: string;
  refill?: Refill;
  suggestion?: Suggestion;
  booking?: BookingChange;
  /** For a coordinator's message: the last of the member's that it answers. */
  answersUpTo: number;
}

/** Adds a message to a thread. The table's trigger gives it its sequence and moves the thread on. */
export const appendMessage = async (
  db: Db,
  { refill, ...message }: NewMessage,
): Promise<Message> => {
  const row = await db
    .insertInto('chatMessages')
    .values({ ...message, refillId: refill?.id })
    .returningAll()
    .returning(SENDER_NAME.as('senderName'))
    .executeTakeFirstOrThrow();

  return toMessage(row, refill);
};
