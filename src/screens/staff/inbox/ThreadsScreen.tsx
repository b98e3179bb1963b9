import type { InboxView } from '@andante/contract/inbox';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Segmented } from '../../../components/Tabs';
import { InboxRow } from './InboxRow';
import { EmptyView, VIEWS } from './inboxViews';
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
      empty={<EmptyView view={view} />}
      renderRow={entry => <InboxRow entry={entry} />}
    />
  );
};
