import type { Catalog } from '@andante/contract/catalog';
import { useQuery } from '@tanstack/react-query';
import { useHttp } from './client';
import { savedOnPhone } from './savedCopies';

export const useCatalog = () => {
  const http = useHttp();

  return useQuery({
    queryKey: ['catalog'],
    queryFn: () => http.get<Catalog>('/catalog'),
    staleTime: 5 * 60_000,
    ...savedOnPhone,
  });
};
