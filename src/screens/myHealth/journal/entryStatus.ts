import type { JournalEntry } from '@andante/contract/journal';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { IconShape } from '../../../components/Icon';
import type { JournalWork } from '../../../shared/redux/work/planWork';

interface EntryStatus {
  icon: IconShape;
  title: string;
  /** Present while the server doesn't know yet. */
  pendingNote?: string;
}

/** Who can read an entry. It is never called private until the server has made it so. */
export const entryStatus = (
  { id, sharedWithCareTeam }: JournalEntry,
  waiting: JournalWork[],
): EntryStatus => {
  const kinds = waiting
    .filter(work => work.entry.id === id)
    .map(work => work.kind);

  if (kinds.includes('share') && !sharedWithCareTeam) {
    return {
      icon: Clock,
      title: 'Unsharing pending',
      pendingNote:
        'Your care team may still see this entry until the change reaches us.',
    };
  }
  if (kinds.length > 0) {
    return {
      icon: Clock,
      title: 'Waiting to send',
      pendingNote: 'It’s saved on this phone, and sends when you’re online.',
    };
  }
  return sharedWithCareTeam
    ? { icon: UsersRound, title: 'Shared with care team' }
    : { icon: Lock, title: 'Just for you' };
};
