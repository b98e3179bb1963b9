import type {
  Chart,
  ChartEntry,
  ChartMember,
  ChartVisit,
} from '@andante/contract/chart';
import type { Page } from '@andante/contract/paging';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useClient, useHttp } from './client';
import type { Http } from './http';
import { paging } from './queryClient';

/** An entry, at the version that the provider was looking at. */
export type SeenEntry = Pick<ChartEntry, 'id' | 'version'>;

/** A provider's change. A refusal refetches too, since it often means that a colleague got there first. */
export const useChartChange = <Input>(
  queryKey: string[],
  send: (http: Http, input: Input) => Promise<void>,
) => {
  const { http, queryClient } = useClient();

  return useMutation({
    mutationFn: (input: Input) => send(http, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
    onError: () => {
      queryClient.invalidateQueries({ queryKey });
    },
  });
};

export const useChartMembers = (search: string) => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['visits', 'chartMembers', search],
    queryFn: ({ pageParam }) =>
      http.get<Page<ChartMember>>('/charts', { search, after: pageParam }),
    placeholderData: keepPreviousData,
    ...paging,
  });
};

export const useChart = (memberId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['visits', 'chart', memberId],
    queryFn: () => http.get<Chart>(`/charts/${memberId}`),
  });
};

export const useChartVisits = (memberId: string) => {
  const http = useHttp();

  return useInfiniteQuery({
    queryKey: ['visits', 'chartVisits', memberId],
    queryFn: ({ pageParam }) =>
      http.get<Page<ChartVisit>>(`/charts/${memberId}/visits`, {
        after: pageParam,
      }),
    ...paging,
  });
};
