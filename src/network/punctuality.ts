import { useMutation } from '@tanstack/react-query';
import { useClient } from './client';

export const useAnnounceDelay = (visitId: string) => {
  const { http, queryClient } = useClient();

  return useMutation({
    mutationFn: (minutes: number) =>
      http.put(`/appointments/${visitId}/delay`, { minutes }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['visits'] }),
  });
};

export const useArrive = (visitId: string) => {
  const { http, queryClient } = useClient();

  return useMutation({
    mutationFn: () => http.post(`/appointments/${visitId}/arrival`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['visits'] }),
  });
};
