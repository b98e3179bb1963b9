import type {
  DayQuery,
  DayVisit,
  HoursInput,
  HoursOutcome,
  TimeOffInput,
  Week,
} from '@andante/contract/schedule';
import type { MarkedStatus } from '@andante/contract/visitStatus';
import { useQuery } from '@tanstack/react-query';
import { useHttp } from './client';
import { useChange } from './useChange';

// These keys start with 'visits', so that a booking made anywhere refreshes them.

export const useDay = ({ day, zone }: DayQuery) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['visits', 'day', day, zone],
    queryFn: () => http.get<DayVisit[]>('/schedule/day', { day, zone }),
  });
};

export const useWeek = (from: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: ['visits', 'week', from],
    queryFn: () => http.get<Week>('/schedule/week', { from }),
  });
};

export const useMarkStatus = (visitId: string) =>
  useChange(['visits'], (http, status: MarkedStatus) =>
    http.put(`/appointments/${visitId}/status`, { status }),
  );

export const useCancelAsProvider = (visitId: string) =>
  useChange(['visits'], (http, reason: string) =>
    http.post(`/appointments/${visitId}/cancel`, { reason }),
  );

export const useCancelDay = (day: DayQuery) =>
  useChange(['visits'], (http, reason: string) =>
    http.post('/schedule/day/cancel', { ...day, reason }),
  );

/** Adds hours, or with an id replaces them. */
export const useSaveHours = (hoursId?: string) =>
  useChange(['visits'], (http, hours: HoursInput) =>
    hoursId
      ? http.put<HoursOutcome>(`/schedule/hours/${hoursId}`, hours)
      : http.post<HoursOutcome>('/schedule/hours', hours),
  );

export const useRemoveHours = (hoursId: string) =>
  useChange(['visits'], (http, keepsVisits: boolean) =>
    http.delete<HoursOutcome>(`/schedule/hours/${hoursId}`, { keepsVisits }),
  );

export const useAddTimeOff = () =>
  useChange(['visits'], (http, timeOff: TimeOffInput) =>
    http.post<HoursOutcome>('/schedule/time-off', timeOff),
  );

export const useRemoveTimeOff = () =>
  useChange(['visits'], (http, timeOffId: string) =>
    http.delete(`/schedule/time-off/${timeOffId}`),
  );

export const useSetRest = () =>
  useChange(['visits'], (http, minutes: number) =>
    http.put('/schedule/rest', { minutes }),
  );
