import type { CancelInput, RescheduleInput } from '@andante/contract/booking';
import type { Page } from '@andante/contract/paging';
import type { Visit, VisitListQuery } from '@andante/contract/visits';
import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useClient, useHttp } from './client';
import { itemsOf, paging } from './queryClient';
import { savedOnPhone } from './savedCopies';
import { useChange } from './useChange';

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

/** Shows a changed booking at once, and refreshes the lists, open times, alerts and bill that follow from it. */
export const useVisitChanged = () => {
  const { queryClient } = useClient();

  return (visit: Visit) => {
    queryClient.setQueryData(['visits', 'one', visit.id], visit);
    for (const subject of ['visits', 'slots', 'alerts']) {
      queryClient.invalidateQueries({ queryKey: [subject] });
    }
  };
};

const useVisitChange = <Input extends object>(path: string) => {
  const http = useHttp();

  return useMutation({
    mutationFn: (input: Input) => http.post<Visit>(path, input),
    onSuccess: useVisitChanged(),
  });
};

export const useCancelVisit = (visitId: string) =>
  useVisitChange<Partial<CancelInput>>(`/appointments/${visitId}/cancel`);

export const useMoveVisit = (visitId: string) =>
  useVisitChange<RescheduleInput>(`/appointments/${visitId}/reschedule`);

export const useWaiveFee = (visitId: string) =>
  useVisitChange<{ reason: string }>(`/appointments/${visitId}/waive-fee`);

export const useMarkChangeSeen = () =>
  useChange(['visits'], (http, visitId: string) =>
    http.post(`/appointments/${visitId}/change-seen`),
  );
