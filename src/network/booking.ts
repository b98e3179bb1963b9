import {
  HOLD_MINUTES,
  type HoldInput,
  type PayInput,
  type PayResult,
  type SlotQuery,
  type Slots,
} from '@andante/contract/booking';
import { addMinutes } from '@andante/contract/time';
import type { Visit } from '@andante/contract/visits';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../shared/services/services';
import { useHttp } from './client';
import { useChange } from './useChange';
import { useVisitChanged } from './visits';

export const useSlots = (search: SlotQuery) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['slots', 'search', search],
    queryFn: () => http.get<Slots>('/slots', search),
    // Other members book all the time, so every return to the list asks again.
    staleTime: 0,
  });
};

export interface Hold {
  visit: Visit;
  /** By the phone's own clock, which may be minutes away from the server's. */
  endsAt: Date;
}

export const useHoldSlot = () => {
  const http = useHttp();
  const { clock } = useServices();

  return useMutation({
    mutationFn: async (input: HoldInput): Promise<Hold> => {
      const endsAt = addMinutes(clock.now(), HOLD_MINUTES);
      return { visit: await http.post<Visit>('/holds', input), endsAt };
    },
  });
};

export const useReleaseHold = () =>
  useChange(['slots'], (http, holdId: string) =>
    http.delete(`/holds/${holdId}`),
  );

export interface PayRequest extends PayInput {
  holdId: string;
}

export const usePayForHold = () => {
  const http = useHttp();
  const visitChanged = useVisitChanged();

  return useMutation({
    mutationFn: ({ holdId, ...input }: PayRequest) =>
      http.post<PayResult>(`/holds/${holdId}/pay`, input),
    onSuccess: ({ outcome, visit }) => {
      if (outcome === 'booked') {
        visitChanged(visit);
      }
    },
  });
};
