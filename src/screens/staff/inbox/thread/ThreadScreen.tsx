import type { InboxEntry } from '@andante/contract/inbox';
import { STATE_NAMES } from '@andante/contract/states';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { Header } from '../../../../components/Header';
import { UnderlineTabs } from '../../../../components/Tabs';
import { useInboxDetails, useThreadNotes } from '../../../../network/inbox';
import { itemsOf } from '../../../../network/queryClient';
import { DetailsTab } from './DetailsTab';
import { MessagesTab } from './MessagesTab';
import { NotesTab } from './NotesTab';

export type ThreadParams = { memberId: string; name: string };

// Notes have a tab and a field of their own, so that none is sent to the member by mistake.
const TABS = { messages: MessagesTab, notes: NotesTab, details: DetailsTab };
type TabName = keyof typeof TABS;

const describeMember = ({ pronouns, state }: InboxEntry) =>
  [pronouns, STATE_NAMES[state]].filter(Boolean).join(' · ');

export const ThreadScreen = ({ route }: StaticScreenProps<ThreadParams>) => {
  const { memberId, name } = route.params;
  const [tab, setTab] = useState<TabName>('messages');
  const { data: member } = useInboxDetails(memberId);
  const notes = useThreadNotes(memberId);
  const noteCount = itemsOf(notes.data).length;
  const more = notes.hasNextPage ? '+' : '';
  const Tab = TABS[tab];

  return (
    <Tab
      memberId={memberId}
      name={name}
      header={
        <>
          <Header
            title={name}
            subtitle={member ? describeMember(member) : 'Member'}
          />
          <UnderlineTabs<TabName>
            value={tab}
            onChange={setTab}
            options={[
              { value: 'messages', label: 'Messages' },
              {
                value: 'notes',
                label: noteCount > 0 ? `Notes (${noteCount}${more})` : 'Notes',
              },
              { value: 'details', label: 'Details' },
            ]}
          />
        </>
      }
    />
  );
};
