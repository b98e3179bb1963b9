import type { Page } from '@andante/contract/paging';
import type {
  DecisionInput,
  InboxRefill,
  QueuedRefill,
  Refill,
  RefillStatus,
} from '@andante/contract/refills';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useClient, useHttp } from './client';
import { paging } from './queryClient';
import { updateThread } from './threadCache';
import { withRefill } from './threadUpdates';
import { useChange } from './useChange';
import { usePolling } from './usePolling';

/** Every member's, for coordinators. */
export const useInboxRefills = (status: RefillStatus) => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['inbox', 'refills', status],
    queryFn: ({ pageParam }) =>
      http.get<Page<InboxRefill>>('/refills', { status, after: pageParam }),
    ...paging,
    ...usePolling(),
  });
};

const useShowChangedRefill = () => {
  const { queryClient } = useClient();

  return (refill: Refill) => {
    updateThread(queryClient, refill.memberId, thread =>
      withRefill(thread, refill),
    );
    return queryClient.invalidateQueries({ queryKey: ['inbox'] });
  };
};

export const useForwardRefill = (refillId: string) => {
  const http = useHttp();

  return useMutation({
    mutationFn: (providerId: string) =>
      http.post<Refill>(`/refills/${refillId}/forward`, { providerId }),
    onSuccess: useShowChangedRefill(),
  });
};

/** For a request that no prescriber is licensed to decide. */
export const useCloseRefill = (refillId: string) => {
  const http = useHttp();

  return useMutation({
    mutationFn: () => http.post<Refill>(`/refills/${refillId}/close`),
    onSuccess: useShowChangedRefill(),
  });
};

/** The refills sent to the signed-in provider. */
export const useRefillQueue = (status: RefillStatus) => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['refills', 'queue', status],
    queryFn: ({ pageParam }) =>
      http.get<Page<QueuedRefill>>('/refill-queue', {
        status,
        after: pageParam,
      }),
    ...paging,
  });
};

/** How many refills wait for the signed-in provider. */
export const useRefillsToDecideCount = (): number | undefined => {
  const http = useHttp();

  return useQuery({
    queryKey: ['refills', 'count'],
    queryFn: () => http.get<{ count: number }>('/refill-queue/count'),
  }).data?.count;
};

export const useDecideRefill = (refillId: string) =>
  useChange(['refills'], (http, decision: DecisionInput) =>
    http.post<Refill>(`/refills/${refillId}/decision`, decision),
  );
