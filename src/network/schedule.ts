import type { MarkedStatus } from '@andante/contract/visitStatus';
import { useMutation } from '@tanstack/react-query';
import { useClient } from './client';
import type { Http } from './http';

/** The schedule's keys start with 'visits', so a booking made elsewhere refreshes it too. */
const useScheduleChange = <Input, Result>(
  send: (http: Http, input: Input) => Promise<Result>,
) => {
  const { http, queryClient } = useClient();

  return useMutation({
    mutationFn: (input: Input) => send(http, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['visits'] }),
  });
};

export const useMarkStatus = (visitId: string) =>
  useScheduleChange((http, status: MarkedStatus) =>
    http.put(`/appointments/${visitId}/status`, { status }),
  );

export const useCancelAsProvider = (visitId: string) =>
  useScheduleChange((http, reason: string) =>
    http.post(`/appointments/${visitId}/cancel`, { reason }),
  );
