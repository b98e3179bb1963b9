import Clock from 'lucide-react-native/icons/clock';
import { Note } from '../../../components/Note';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import type { JournalWork } from '../../../shared/redux/work/planWork';

/** An entry deleted offline leaves the list at once, while the care team can still read it. */
export const PendingDeletion = ({ waiting }: { waiting: JournalWork[] }) => {
  const isOnline = useIsOnline();
  if (isOnline || waiting.every(work => work.kind !== 'delete')) {
    return null;
  }

  return (
    <Note icon={Clock} tint="accent" title="Deletion pending">
      An entry that you deleted stays with us until you’re back online.
    </Note>
  );
};
