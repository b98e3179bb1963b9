import type { Message, Thread } from '@andante/contract/chat';
import fc from 'fast-check';
import {
  leavesGap,
  withFetched,
  withMessage,
  withReadMark,
  withRefill,
} from './threadUpdates';

const range = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

const replyAt = (sequence: number) =>
  ({
    sequence,
    memberId: 'noa',
    sender: { id: 'tess' },
    refill: null,
  }) as Message;

const threadOf = (from: number, to: number): Thread => ({
  memberId: 'noa',
  coordinator: null,
  teamNames: [],
  readBy: { member: 0, staff: 0 },
  unreadForMember: to,
  messages: range(from, to).map(replyAt),
  refills: [],
});

const sequencesOf = (thread: Thread) =>
  thread.messages.map(message => message.sequence);

test('however events are lost, repeated or reordered, the thread is a run with no gap', () => {
  const receive = (thread: Thread, sequence: number) =>
    leavesGap(thread, replyAt(sequence))
      ? withFetched(thread, threadOf(1, sequence))
      : withMessage(thread, replyAt(sequence));

  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 15 })), arrivals => {
      const thread = arrivals.reduce(receive, threadOf(1, 3));

      expect(thread).toEqual(threadOf(1, Math.max(3, ...arrivals)));
    }),
    { seed: 1 },
  );
});

test('a message that arrived during a fetch is kept, and counted as unread', () => {
  expect(withFetched(threadOf(1, 5), threadOf(1, 4))).toEqual(threadOf(1, 5));
});

test('messages read during a fetch stay read', () => {
  const read = withReadMark(threadOf(1, 4), { side: 'member', sequence: 4 });

  expect(withFetched(read, threadOf(1, 4)).unreadForMember).toBe(0);
});

test('earlier messages that join up with the fetched page are kept', () => {
  expect(sequencesOf(withFetched(threadOf(1, 10), threadOf(11, 40)))).toEqual(
    range(1, 40),
  );
});

test('earlier messages that would leave a gap are dropped', () => {
  expect(sequencesOf(withFetched(threadOf(1, 10), threadOf(12, 41)))).toEqual(
    range(12, 41),
  );
});

test('a long run is cut back to the fetched page', () => {
  expect(
    sequencesOf(withFetched(threadOf(1, 200), threadOf(171, 200))),
  ).toEqual(range(171, 200));
});

test('a late event doesn’t move a refill backwards', () => {
  const approved = {
    id: 'refill',
    status: 'approved',
    updatedAt: '2027-01-07T15:00:00.000Z',
  };
  const sent = {
    id: 'refill',
    status: 'sent_to_provider',
    updatedAt: '2027-01-07T14:00:00.000Z',
  };

  expect([approved, sent].reduce(withRefill, threadOf(1, 1)).refills).toEqual([
    approved,
  ]);
});
