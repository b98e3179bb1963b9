import { useQuery } from '@tanstack/react-query';
import { useHttp } from './client';

/** How many refills wait for the signed-in provider. */
export const useRefillsToDecideCount = (): number | undefined => {
  const http = useHttp();

  return useQuery({
    queryKey: ['refills', 'count'],
    queryFn: () => http.get<{ count: number }>('/refill-queue/count'),
  }).data?.count;
};
