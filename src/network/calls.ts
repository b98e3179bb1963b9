import type { Arrival, PhoneRequestInput } from '@andante/contract/calls';
import type { Visit } from '@andante/contract/visits';
import { useQuery } from '@tanstack/react-query';
import { useHttp } from './client';
import { useChange } from './useChange';

const ARRIVALS_KEY = ['visits', 'arrivals'];
const RECHECK_WAITING_MS = 60_000;

const useArrivals = (): Arrival[] => {
  const http = useHttp();

  const { data } = useQuery({
    queryKey: ARRIVALS_KEY,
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

export const useAskForPhoneCall = (visitId: string) =>
  useChange(ARRIVALS_KEY, (http, input: PhoneRequestInput) =>
    http.put(`/appointments/${visitId}/phone-request`, input),
  );

export const useWithdrawPhoneRequest = (visitId: string) =>
  useChange(ARRIVALS_KEY, http =>
    http.delete(`/appointments/${visitId}/phone-request`),
  );

export const useCorrectMemberState = (visitId: string) =>
  useChange(['visits'], (http, input: { state: string }) =>
    http.put<Visit>(`/appointments/${visitId}/member-state`, input),
  );
