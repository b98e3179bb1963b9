import type { Provider } from '@andante/contract/catalog';
import { useCatalog } from '../../../network/catalog';
import { useUser } from '../../../shared/hooks/useUser';

/** The signed-in provider as the catalog lists them, once it has loaded. */
export const useOwnPractice = (): Provider | undefined => {
  const user = useUser();

  return useCatalog().data?.providers.find(({ id }) => id === user.id);
};
