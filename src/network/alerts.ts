import type { AlertInput, OpeningAlert } from '@andante/contract/booking';
import { useQuery } from '@tanstack/react-query';
import { useHttp } from './client';
import { useChange } from './useChange';

const queryKey = ['alerts'];

export const useAlerts = () => {
  const http = useHttp();

  return useQuery({
    queryKey,
    queryFn: () => http.get<OpeningAlert[]>('/alerts'),
  });
};

export const useStartAlert = () =>
  useChange(queryKey, (http, input: AlertInput) =>
    http.post<OpeningAlert>('/alerts', input),
  );

export const useStopAlert = () =>
  useChange(queryKey, (http, alertId: string) =>
    http.delete(`/alerts/${alertId}`),
  );
