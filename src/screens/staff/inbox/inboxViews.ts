import type { InboxView } from '@andante/contract/inbox';
import type { Option } from '../../../components/Tabs';

export const VIEWS: Option<InboxView>[] = [
  { value: 'all', label: 'All' },
  { value: 'mine', label: 'Mine' },
  { value: 'unassigned', label: 'Unassigned' },
];

export const WHEN_EMPTY: Record<InboxView, string> = {
  all: 'When a member writes, their thread appears here.',
  mine: 'Threads that you claim or answer appear here.',
  unassigned: 'Every thread has a coordinator.',
};
