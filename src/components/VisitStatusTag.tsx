import type { VisitStatus } from '@andante/contract/visits';
import Check from 'lucide-react-native/icons/check';
import { Tag, type TagProps } from './Tag';

const TAGS: Record<VisitStatus, TagProps> = {
  held: { title: 'Held', tint: 'accent' },
  booked: { title: 'Booked', icon: Check },
  checked_in: { title: 'Checked in', tint: 'accent' },
  in_progress: { title: 'In progress', tint: 'accent' },
  completed: { title: 'Completed', tint: 'success', icon: Check },
  cancelled: { title: 'Cancelled', tint: 'neutral' },
  no_show: { title: 'No-show', tint: 'neutral' },
};

export const VisitStatusTag = ({ status }: { status: VisitStatus }) => (
  <Tag {...TAGS[status]} />
);
