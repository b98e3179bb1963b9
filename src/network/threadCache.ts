import {
  isFromMember,
  type Message,
  type Thread,
} from '@andante/contract/chat';
import type { QueryClient } from '@tanstack/react-query';
import { catchUp } from './queryClient';
import { leavesGap, withMessage } from './threadUpdates';

export const threadKey = (memberId: string) => ['thread', memberId];

/** Does nothing to a thread that this phone hasn't opened. */
export const updateThread = (
  queryClient: QueryClient,
  memberId: string,
  update: (thread: Thread) => Thread,
): void => {
  const queryKey = threadKey(memberId);
  const state = queryClient.getQueryState<Thread>(queryKey);
  if (!state?.data) {
    return;
  }

  // One event doesn't make the rest of a stale copy fresh.
  const updatedAt = state.isInvalidated ? 0 : state.dataUpdatedAt;
  queryClient.setQueryData(queryKey, update(state.data), { updatedAt });
};

export const receiveMessage = (queryClient: QueryClient, message: Message) => {
  const queryKey = threadKey(message.memberId);
  const known = queryClient.getQueryData<Thread>(queryKey);
  // A first reply also makes its writer the member's coordinator.
  const isFirstReply = !known?.coordinator && !isFromMember(message);

  updateThread(queryClient, message.memberId, thread =>
    withMessage(thread, message),
  );
  if (!known || leavesGap(known, message) || isFirstReply) {
    catchUp(queryClient, queryKey);
  }
};
