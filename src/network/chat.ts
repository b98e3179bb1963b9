import type {
  Message,
  ReadInput,
  Suggestion,
  Thread,
} from '@andante/contract/chat';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useNewId } from '../shared/hooks/useNewId';
import { useUser } from '../shared/hooks/useUser';
import { firstNameOf } from '../utils/words';
import { postReadMark } from './chatRequests';
import { useClient, useHttp } from './client';
import { useSavedIfMember } from './savedCopies';
import { useSocket } from './SocketProvider';
import { receiveMessage, threadKey, updateThread } from './threadCache';
import { withFetched, withReadMark } from './threadUpdates';
import { usePolling } from './usePolling';

const READ_MARK_RETRIES = 3;

const useThreadOptions = (memberId: string) => {
  const { http, queryClient } = useClient();
  const queryKey = threadKey(memberId);

  return {
    queryKey,
    queryFn: async () => {
      const fetched = await http.get<Thread>('/thread', { memberId });
      return withFetched(queryClient.getQueryData<Thread>(queryKey), fetched);
    },
    ...usePolling(),
    ...useSavedIfMember(),
  };
};

export const useThread = (memberId: string) =>
  useQuery(useThreadOptions(memberId));

/** The signed-in member's. */
export const useUnreadMessageCount = (): number | undefined =>
  useQuery({
    ...useThreadOptions(useUser().id),
    select: thread => thread.unreadForMember,
  }).data;

/** The full name of the signed-in member's coordinator, once they have one. Null for staff. */
export const useCoordinatorName = (): string | null => {
  const user = useUser();
  const { data } = useQuery({
    ...useThreadOptions(user.id),
    enabled: user.role === 'member',
    select: thread => thread.coordinator?.name,
  });

  return data ?? null;
};

/** "Tess", or null until the member has a coordinator. */
export const useCoordinatorFirstName = (): string | null => {
  const name = useCoordinatorName();
  return name && firstNameOf(name);
};

/** The messages before a sequence, a page for each `fetchNextPage`. They never change, so nothing refetches them. */
export const useOlderMessages = (memberId: string, before: number) => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['olderMessages', memberId, before],
    queryFn: ({ pageParam }) =>
      http.get<Message[]>('/thread/messages', { memberId, before: pageParam }),
    initialPageParam: before,
    getNextPageParam: ([oldest]) =>
      oldest && oldest.sequence > 1 ? oldest.sequence : null,
    enabled: false,
  });
};

export const useMarkThreadRead = () => {
  const { http, queryClient } = useClient();
  const socket = useSocket();

  return useMutation({
    mutationFn: (input: ReadInput) => postReadMark({ http, socket }, input),
    retry: READ_MARK_RETRIES,
    onSuccess: mark =>
      updateThread(queryClient, mark.memberId, thread =>
        withReadMark(thread, mark),
      ),
  });
};

/** A coordinator sends a member the suggested-visit card. Trying again after a failure sends one card. */
export const useSuggestVisit = () => {
  const { http, queryClient } = useClient();
  const newId = useNewId();
  const [clientId, setClientId] = useState(newId);

  return useMutation({
    mutationFn: ({
      memberId,
      text,
      ...suggestion
    }: Suggestion & { memberId: string; text?: string }) =>
      http.post<Message>('/thread/messages', {
        clientId,
        memberId,
        text,
        suggestion,
      }),
    onSuccess: message => {
      setClientId(newId());
      receiveMessage(queryClient, message);
    },
  });
};
