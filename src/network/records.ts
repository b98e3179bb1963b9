import type { HealthRecord, RecordInput } from '@andante/contract/records';
import { useQuery } from '@tanstack/react-query';
import { type SeenEntry, useChartChange } from './chart';
import { useHttp } from './client';
import { useSavedIfMember } from './savedCopies';

const recordsKey = (memberId: string) => ['records', memberId];

export const useRecords = (memberId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: recordsKey(memberId),
    queryFn: () => http.get<HealthRecord[]>(`/charts/${memberId}/records`),
    ...useSavedIfMember(),
  });
};

export const useSaveRecord = (memberId: string) =>
  useChartChange<RecordInput & SeenEntry>(
    recordsKey(memberId),
    (http, { id, ...record }) =>
      http.put(`/charts/${memberId}/records/${id}`, record),
  );

export const useRetractRecord = (memberId: string) =>
  useChartChange<SeenEntry>(recordsKey(memberId), (http, { id, version }) =>
    http.delete(`/charts/${memberId}/records/${id}`, { version }),
  );
