import type { AlertInput, OpeningAlert } from '@andante/contract/booking';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useClient, useHttp } from './client';

const queryKey = ['alerts'];

export const useAlerts = () => {
  const http = useHttp();

  return useQuery({
    queryKey,
    queryFn: () => http.get<OpeningAlert[]>('/alerts'),
  });
};

export const useStartAlert = () => {
  const { http, queryClient } = useClient();

  return useMutation({
    mutationFn: (input: AlertInput) =>
      http.post<OpeningAlert>('/alerts', input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
};

export const useStopAlert = () => {
  const { http, queryClient } = useClient();

  return useMutation({
    mutationFn: (alertId: string) => http.delete(`/alerts/${alertId}`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
};
