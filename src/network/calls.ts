import type { Arrival, PhoneRequestInput } from '@andante/contract/calls';
import type { Visit } from '@andante/contract/visits';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useClient, useHttp } from './client';

const ARRIVALS = { queryKey: ['visits', 'arrivals'] };
const RECHECK_WAITING_MS = 60_000;

const useArrivals = (): Arrival[] => {
  const http = useHttp();

  const { data } = useQuery({
    ...ARRIVALS,
    queryFn: () => http.get<Arrival[]>('/calls/arrivals'),
    // No event tells of a waiting phone that has merely fallen silent.
    refetchInterval: query =>
      query.state.data?.some(arrival => arrival.isWaiting)
        ? RECHECK_WAITING_MS
        : false,
  });
  return data ?? [];
};

/** The provider's visits whose member is in the waiting room now. */
export const useWaitingVisitIds = (): string[] =>
  useArrivals()
    .filter(arrival => arrival.isWaiting)
    .map(arrival => arrival.visitId);

/** The number that the member asked to be phoned at, if they did. */
export const usePhoneToCall = (visitId: string): string | null =>
  useArrivals().find(arrival => arrival.visitId === visitId)?.phoneToCall ??
  null;

export const useAskForPhoneCall = (visitId: string) => {
  const { http, queryClient } = useClient();

  return useMutation({
    mutationFn: (input: PhoneRequestInput) =>
      http.put(`/appointments/${visitId}/phone-request`, input),
    onSuccess: () => queryClient.invalidateQueries(ARRIVALS),
  });
};

export const useWithdrawPhoneRequest = (visitId: string) => {
  const { http, queryClient } = useClient();

  return useMutation({
    mutationFn: () => http.delete(`/appointments/${visitId}/phone-request`),
    onSuccess: () => queryClient.invalidateQueries(ARRIVALS),
  });
};

export const useCorrectMemberState = (visitId: string) => {
  const { http, queryClient } = useClient();

  return useMutation({
    mutationFn: (input: { state: string }) =>
      http.put<Visit>(`/appointments/${visitId}/member-state`, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['visits'] }),
  });
};
