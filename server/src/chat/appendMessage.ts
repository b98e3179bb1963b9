import type {
  BookingChange,
  Message,
  Suggestion,
} from '@andante/contract/chat';
import type { Refill } from '@andante/contract/refills';
import { addMinutes } from '@andante/contract/time';
import { sql } from 'kysely';
import type { Db } from '../database/connect';
import { Refusal } from '../errors';
import { type MessageRow, toMessage } from './selectMessages';

export const MAX_MESSAGES_A_MINUTE = 120;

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

/** A thread's `waiting_since` once everything up to a sequence is answered. */
export const waitingAfter = (sequence: number) => sql<Date | null>`(
  select min(later.sent_at) from chat_messages later
  where later.member_id = chat_threads.member_id and later.sequence > ${sequence}
    and later.sender_id = later.member_id and later.sent_at >= chat_threads.waiting_since
)`;

const isWithinRate = (now: Date) => sql`not exists (
  select from chat_messages earlier
  where earlier.member_id = chat_threads.member_id
    and earlier.sequence = chat_threads.last_sequence + 1 - ${MAX_MESSAGES_A_MINUTE}
    and earlier.sent_at > ${addMinutes(now, -1)}
)`;

/** Takes the next sequence. The thread's row stays locked until commit, so messages commit in order. */
const advanceThread = (message: NewMessage) => {
  const { memberId, senderId, sentAt } = message;
  const byMember = senderId === memberId;
  const waitingSince = byMember
    ? sql`coalesce(chat_threads.waiting_since, excluded.waiting_since)`
    : waitingAfter(message.answersUpTo);

  return sql`
    insert into chat_threads (member_id, coordinator_id, last_sequence, last_message_at, waiting_since)
    values (${memberId}, ${byMember ? null : senderId}, 1, ${sentAt}, ${byMember ? sentAt : null})
    on conflict (member_id) do update set
      coordinator_id = coalesce(chat_threads.coordinator_id, excluded.coordinator_id),
      last_sequence = chat_threads.last_sequence + 1,
      last_message_at = excluded.last_message_at,
      waiting_since = ${waitingSince}
    where ${message.booking ? sql`true` : isWithinRate(sentAt)}
    returning member_id, last_sequence`;
};

/**
 * Adds a message to a thread in one statement. A repeated client id breaks the
 * constraint `message_is_sent_once`, which also gives its sequence back.
 */
export const appendMessage = async (
  db: Db,
  message: NewMessage,
): Promise<Message> => {
  const { rows } = await sql<MessageRow>`
    with thread as (${advanceThread(message)})
    insert into chat_messages
      (member_id, sequence, client_id, sender_id, sent_at, text, photo_id, refill_id, suggestion, booking)
    select
      member_id, last_sequence, ${message.clientId}, ${message.senderId}, ${message.sentAt}, ${message.text},
      ${message.photoId ?? null}, ${message.refill?.id ?? null},
      ${message.suggestion ?? null}, ${message.booking ?? null}
    from thread
    returning *, (select preferred_name from users where id = sender_id) as sender_name
  `.execute(db);

  if (rows.length === 0) {
    throw new Refusal(
      429,
      'too_many_tries',
      'That’s a lot of messages. Please try again in a minute.',
    );
  }
  return toMessage(rows[0], message.refill);
};
