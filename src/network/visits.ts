import type { Page } from '@andante/contract/paging';
import type { Visit, VisitListQuery } from '@andante/contract/visits';
import {
  type InfiniteData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useClient, useHttp } from './client';
import { itemsOf, paging } from './queryClient';
import { savedOnPhone } from './savedCopies';

/** The signed-in member's visits, or those of the member that a coordinator names. */
export const useVisits = (when: VisitListQuery['when'], memberId?: string) => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['visits', 'list', when, memberId ?? 'mine'],
    queryFn: ({ pageParam }) =>
      http.get<Page<Visit>>('/appointments', {
        when,
        memberId,
        after: pageParam,
      }),
    ...paging,
    ...(memberId ? {} : savedOnPhone),
  });
};

/** Starts from the copy in a list, so that a visit opens at once and offline. */
export const useVisit = (visitId: string) => {
  const { http, queryClient } = useClient();

  return useQuery({
    queryKey: ['visits', 'one', visitId],
    queryFn: () => http.get<Visit>(`/appointments/${visitId}`),
    initialDataUpdatedAt: 0,
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Visit>>>({
          queryKey: ['visits', 'list'],
        })
        .flatMap(([, pages]) => itemsOf(pages))
        .find(visit => visit.id === visitId),
  });
};
