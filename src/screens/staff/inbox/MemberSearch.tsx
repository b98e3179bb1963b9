import type { InboxEntry, InboxView } from '@andante/contract/inbox';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/fields/SearchField';
import { Header } from '../../../components/Header';
import { ListScreen } from '../../../components/ListScreen';
import { useInbox } from '../../../network/inbox';
import { itemsOf } from '../../../network/queryClient';
import { useDebounced } from '../../../shared/hooks/useDebounced';

interface Props {
  title: string;
  subtitle?: string;
  /** The threads listed until something is typed. A search covers every member. */
  view: InboxView;
  viewSwitch?: ReactNode;
  empty: ReactNode;
  renderRow(entry: InboxEntry): ReactElement;
}

export const MemberSearch = ({
  title,
  subtitle,
  view,
  viewSwitch,
  empty,
  renderRow,
}: Props) => {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const entries = useInbox(search ? 'all' : view, search);

  return (
    <ListScreen
      header={
        <Header title={title} subtitle={subtitle}>
          <SearchField
            label="Search by name or email"
            value={typed}
            onChangeText={setTyped}
            onBand
          />
          {!search && viewSwitch}
        </Header>
      }
      query={entries}
      items={itemsOf(entries.data)}
      gap={8}
      renderItem={entry => <ListCard>{renderRow(entry)}</ListCard>}
      empty={
        search ? (
          <EmptyState
            title="No member matches"
            message="Check the spelling, or try their email."
          />
        ) : (
          empty
        )
      }
    />
  );
};
