import type { Caution, CautionInput } from '@andante/contract/plan';
import { useQuery } from '@tanstack/react-query';
import { useChartChange } from './chart';
import { useHttp } from './client';

const cautionsKey = (memberId: string) => ['cautions', memberId];

export const useCautions = (memberId: string) => {
  const http = useHttp();

  return useQuery({
    queryKey: cautionsKey(memberId),
    queryFn: () => http.get<Caution[]>(`/charts/${memberId}/cautions`),
  });
};

export const useAddCaution = (memberId: string) =>
  useChartChange<CautionInput>(cautionsKey(memberId), (http, caution) =>
    http.post(`/charts/${memberId}/cautions`, caution),
  );

export const useAcknowledgeCaution = (memberId: string) =>
  useChartChange<string>(cautionsKey(memberId), (http, id) =>
    http.put(`/charts/${memberId}/cautions/${id}/acknowledgement`),
  );

export const useLiftCaution = (memberId: string) =>
  useChartChange<string>(cautionsKey(memberId), (http, id) =>
    http.delete(`/charts/${memberId}/cautions/${id}`),
  );
