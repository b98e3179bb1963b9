import type { Catalog, Provider } from '@andante/contract/catalog';
import { useQuery } from '@tanstack/react-query';
import { useUser } from '../shared/hooks/useUser';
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

/** The signed-in provider as the catalog lists them, once it has loaded. */
export const useOwnPractice = (): Provider | undefined => {
  const user = useUser();

  return useCatalog().data?.providers.find(({ id }) => id === user.id);
};
