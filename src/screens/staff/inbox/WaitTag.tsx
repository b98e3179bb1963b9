import { minutesBetween } from '@andante/contract/time';
import Clock from 'lucide-react-native/icons/clock';
import { Tag } from '../../../components/Tag';
import { useNow } from '../../../shared/hooks/useNow';
import { countOf } from '../../../utils/words';

const LONG_WAIT_MINUTES = 30;

const formatWait = (minutes: number) => {
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) {
    return countOf(Math.floor(hours / 24), 'day');
  }
  return hours > 0 ? `${hours} h` : `${Math.max(1, Math.floor(minutes))} min`;
};

/** How long a member has waited. It turns apricot once that is long. */
export const WaitTag = ({ since }: { since: string }) => {
  const minutes = minutesBetween(since, useNow(30));

  return (
    <Tag
      icon={Clock}
      title={formatWait(minutes)}
      tint={minutes >= LONG_WAIT_MINUTES ? 'accent' : 'primary'}
    />
  );
};
