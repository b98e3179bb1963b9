import type { InboxView } from '@andante/contract/inbox';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { emptyAllClearArt } from '../../../assets/art/scenes';
import { EmptyState } from '../../../components/EmptyState';
import { Segmented } from '../../../components/Tabs';
import { InboxRow } from './InboxRow';
import { VIEWS, WHEN_EMPTY } from './inboxViews';
import { MemberSearch } from './MemberSearch';

export type ThreadsParams = { view: InboxView };

export const ThreadsScreen = ({ route }: StaticScreenProps<ThreadsParams>) => {
  const [view, setView] = useState(route.params.view);

  return (
    <MemberSearch
      title="Messages"
      view={view}
      viewSwitch={
        <Segmented<InboxView>
          options={VIEWS}
          value={view}
          onChange={setView}
          onBand
        />
      }
      empty={
        <EmptyState
          art={emptyAllClearArt}
          title="All clear"
          message={WHEN_EMPTY[view]}
        />
      }
      renderRow={entry => <InboxRow entry={entry} />}
    />
  );
};
