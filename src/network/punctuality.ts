import { useChange } from './useChange';

export const useAnnounceDelay = (visitId: string) =>
  useChange(['visits'], (http, minutes: number) =>
    http.put(`/appointments/${visitId}/delay`, { minutes }),
  );

export const useArrive = (visitId: string) =>
  useChange(['visits'], http => http.post(`/appointments/${visitId}/arrival`));
