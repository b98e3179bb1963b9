import type { Message, MessageInput } from '@andante/contract/chat';
import { DatabaseError } from 'pg';
import { memberActedFor } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { transact } from '../database/transact';
import { conflict, Refusal } from '../errors';
import { notify } from '../notices/notify';
import { addRefill } from '../refills/addRefill';
import { appendMessage, type NewMessage } from './appendMessage';
import { checkAttachments } from './checkAttachments';
import { selectMessages, toMessages } from './selectMessages';
import { threadRooms } from './threadRooms';

type Outgoing = MessageInput &
  Pick<NewMessage, 'memberId' | 'senderId' | 'sentAt'>;

const store = (db: Db, { refill, photoId, ...message }: Outgoing) => {
  if (!refill) {
    return appendMessage(db, { ...message, photoId });
  }

  const { memberId, sentAt } = message;
  const request = { ...refill, memberId, drugLabelRef: photoId };
  return transact(db, async tx =>
    appendMessage(tx, {
      ...message,
      refill: await addRefill(tx, request, sentAt),
    }),
  );
};

const findAlreadySent = async (db: Db, outgoing: Outgoing) => {
  const row = await selectMessages(db, outgoing.memberId)
    .where('clientId', '=', outgoing.clientId)
    .where('senderId', '=', outgoing.senderId)
    .executeTakeFirstOrThrow(() =>
      conflict('id_taken', 'Another message has this id. Write it again.'),
    );

  const [message] = await toMessages(db, [row]);
  return message;
};

const storeOnce = async (db: Db, outgoing: Outgoing): Promise<Message> => {
  try {
    return await store(db, outgoing);
  } catch (error) {
    const constraint = error instanceof DatabaseError && error.constraint;
    if (constraint === 'message_is_sent_once') {
      return findAlreadySent(db, outgoing);
    }
    if (constraint === 'thread_is_not_flooded') {
      throw new Refusal(
        429,
        'too_many_tries',
        'That’s a lot of messages. Please try again in a minute.',
      );
    }
    throw error;
  }
};

/** Audits a reply, and notifies the member unless they have read it or been told of it. */
const followUpReply = (db: Db, caller: Caller, reply: Message, now: Date) =>
  transact(db, async tx => {
    const { memberId, sequence } = reply;
    await audit(tx, caller, {
      action: 'write',
      subject: 'thread',
      memberIds: [memberId],
      at: now,
    });

    const untold = await tx
      .updateTable('chatThreads')
      .set({ notifiedSequence: sequence })
      .where('memberId', '=', memberId)
      .where('notifiedSequence', '<', sequence)
      .where('memberReadSequence', '<', sequence)
      .returning('memberId')
      .executeTakeFirst();
    if (untold) {
      await notify(tx, memberId, { kind: 'chat_message' }, now);
    }
  });

/**
 * Delivers as soon as the message is committed, and answers once its follow-up
 * is too. A sender who gets no answer repeats the send, which finishes what was left.
 */
export const sendMessage = async (
  { db, io, clock }: Context,
  caller: Caller,
  input: MessageInput,
): Promise<Message> => {
  const now = clock.now();
  const memberId = await memberActedFor(db, caller, input.memberId);
  await checkAttachments(db, caller, input);

  const message = await storeOnce(db, {
    ...input,
    memberId,
    senderId: caller.id,
    sentAt: now,
  });
  io.to(threadRooms(memberId)).emit('message:new', message);

  if (caller.role === 'coordinator') {
    await followUpReply(db, caller, message, now);
  }
  return message;
};
