import {
  isFromMember,
  type Message,
  type Thread,
} from '@andante/contract/chat';
import type { Refill } from '@andante/contract/refills';
import { dayIn } from '@andante/contract/time';
import type { OutboxItem } from '../../../shared/redux/reducers/outboxReducer';
import type { ChatWork } from '../../../shared/redux/work/chatWork';

export type ThreadRow = { key: string } & (
  | { kind: 'day'; day: string }
  | { kind: 'sent'; message: Message; refill: Refill | null; isSeen: boolean }
  | { kind: 'unsent'; item: OutboxItem<ChatWork> }
);

const sentRow = (thread: Thread, message: Message): ThreadRow => {
  const reader = isFromMember(message) ? 'staff' : 'member';
  const refill = thread.refills.find(({ id }) => id === message.refill?.id);

  return {
    kind: 'sent',
    key: message.clientId,
    message,
    refill: refill ?? message.refill,
    isSeen: message.sequence <= thread.readBy[reader],
  };
};

/** Oldest first, with a row before each day's first message. */
export const sentRows = (
  thread: Thread,
  olderMessages: Message[],
  zone: string,
): ThreadRow[] => {
  const rows: ThreadRow[] = [];
  let lastDay = '';

  for (const message of [...olderMessages, ...thread.messages]) {
    const day = dayIn(message.sentAt, zone);
    if (day > lastDay) {
      rows.push({ kind: 'day', key: day, day });
      lastDay = day;
    }
    rows.push(sentRow(thread, message));
  }
  return rows;
};

/** A message can arrive before its acknowledgement takes it out of the outbox. It shows once. */
export const withUnsent = (
  sent: ThreadRow[],
  outbox: OutboxItem<ChatWork>[],
): ThreadRow[] => [
  ...sent,
  ...outbox
    .filter(item => sent.every(row => row.key !== item.id))
    .map((item): ThreadRow => ({ kind: 'unsent', key: item.id, item })),
];
