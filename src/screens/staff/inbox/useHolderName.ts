import type { InboxEntry } from '@andante/contract/inbox';
import { useUser } from '../../../shared/hooks/useUser';
import { firstNameOf } from '../../../utils/words';

/** Who has a thread: "you", a colleague's first name, or null. */
export const useHolderName = ({ coordinator }: InboxEntry): string | null => {
  const user = useUser();
  if (!coordinator) {
    return null;
  }
  return coordinator.id === user.id ? 'you' : firstNameOf(coordinator.name);
};
