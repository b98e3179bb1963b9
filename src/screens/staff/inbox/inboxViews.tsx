import type { InboxView } from '@andante/contract/inbox';
import { emptyAllClearArt } from '../../../assets/art/scenes';
import { EmptyState } from '../../../components/EmptyState';
import type { Option } from '../../../components/Tabs';

export const VIEWS: Option<InboxView>[] = [
  { value: 'all', label: 'All' },
  { value: 'mine', label: 'Mine' },
  { value: 'unassigned', label: 'Unassigned' },
];

const WHEN_EMPTY: Record<InboxView, string> = {
  all: 'When a member writes, their thread appears here.',
  mine: 'Threads that you claim or answer appear here.',
  unassigned: 'Every thread has a coordinator.',
};

export const EmptyView = ({ view }: { view: InboxView }) => (
  <EmptyState
    art={emptyAllClearArt}
    title="All clear"
    message={WHEN_EMPTY[view]}
  />
);
