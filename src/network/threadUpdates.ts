import {
  isFromMember,
  type Message,
  type ReadMark,
  type Thread,
} from '@andante/contract/chat';
import type { Refill } from '@andante/contract/refills';

/*
 * The phone's copy of a thread is always a run of messages with no gap. Events
 * can come late, twice or never, so each of these is safe to apply in any order.
 */

/** Bounds what is saved on the phone. Older messages page in again. */
const MAX_KEPT_MESSAGES = 200;

export const lastSequenceOf = (thread: Thread): number =>
  thread.messages[thread.messages.length - 1]?.sequence ?? 0;

export const leavesGap = (thread: Thread, message: Message): boolean =>
  message.sequence > lastSequenceOf(thread) + 1;

export const withRefill = (thread: Thread, refill: Refill): Thread => {
  const known = thread.refills.find(({ id }) => id === refill.id);
  if (!known) {
    return { ...thread, refills: [refill, ...thread.refills] };
  }
  if (refill.updatedAt < known.updatedAt) {
    return thread;
  }
  return {
    ...thread,
    refills: thread.refills.map(each => (each === known ? refill : each)),
  };
};

/** Takes only the next message in order. */
export const withMessage = (thread: Thread, message: Message): Thread => {
  if (message.sequence !== lastSequenceOf(thread) + 1) {
    return thread;
  }

  const isUnread =
    !isFromMember(message) && message.sequence > thread.readBy.member;
  return {
    ...(message.refill ? withRefill(thread, message.refill) : thread),
    messages: [...thread.messages, message],
    unreadForMember: thread.unreadForMember + (isUnread ? 1 : 0),
  };
};

export const withReadMark = (
  thread: Thread,
  { side, sequence }: Pick<ReadMark, 'side' | 'sequence'>,
): Thread => {
  if (sequence <= thread.readBy[side]) {
    return thread;
  }

  const readBy = { ...thread.readBy, [side]: sequence };
  if (side === 'staff') {
    return { ...thread, readBy };
  }
  const unread = thread.messages.filter(
    message => !isFromMember(message) && message.sequence > sequence,
  );
  return { ...thread, readBy, unreadForMember: unread.length };
};

const olderMessagesToKeep = (known: Thread, fetched: Thread) => {
  const firstFetched = fetched.messages[0]?.sequence ?? 0;
  const joinsUp = lastSequenceOf(known) >= firstFetched - 1;

  return joinsUp && known.messages.length < MAX_KEPT_MESSAGES
    ? known.messages.filter(message => message.sequence < firstFetched)
    : [];
};

/** The server's answer, with the messages before it and whatever arrived while it was on its way. */
export const withFetched = (
  known: Thread | undefined,
  fetched: Thread,
): Thread => {
  if (!known) {
    return fetched;
  }

  const messages = [
    ...olderMessagesToKeep(known, fetched),
    ...fetched.messages,
  ];
  const marks = [
    { side: 'member', sequence: known.readBy.member },
    { side: 'staff', sequence: known.readBy.staff },
  ] as const;

  const joined = known.messages.reduce(withMessage, { ...fetched, messages });
  return marks.reduce(withReadMark, joined);
};
