import {
  type InboxSummary,
  type InboxView,
  MAX_INBOX_COUNT,
} from '@andante/contract/inbox';
import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { HillHeader } from '../../../components/Header';
import { IconTile } from '../../../components/Icon';
import { Link } from '../../../components/Link';
import { ListRow } from '../../../components/ListRow';
import { allOf, NotLoaded, QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Segmented } from '../../../components/Tabs';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useCatalog } from '../../../network/catalog';
import { useInbox, useInboxSummary } from '../../../network/inbox';
import { itemsOf } from '../../../network/queryClient';
import { useUser } from '../../../shared/hooks/useUser';
import { countOf, firstNameOf } from '../../../utils/words';
import { RefillRow } from '../refills/RefillRow';
import { InboxRow } from './InboxRow';
import { EmptyView, VIEWS } from './inboxViews';

const THREADS_SHOWN = 3;

const cappedCountOf = (count: number, one: string, many: string) =>
  count < MAX_INBOX_COUNT ? countOf(count, one, many) : `${count}+ ${many}`;

const describeWaiting = ({ waitingCount }: InboxSummary) =>
  `${waitingCount > 0 ? cappedCountOf(waitingCount, 'person', 'people') : 'nobody'} waiting`;

export const InboxScreen = () => {
  const navigation = useNavigation();
  const name = firstNameOf(useUser().preferredName);
  const [view, setView] = useState<InboxView>('all');
  const threads = useInbox(view);
  const summary = useInboxSummary();
  const catalog = useCatalog();
  const entries = itemsOf(threads.data).slice(0, THREADS_SHOWN);
  const { toPhoneCount = 0, newRefillCount = 0 } = summary.data ?? {};

  const frame = {
    queries: [threads, summary, catalog],
    hero: (
      <HillHeader
        title="Inbox"
        subtitle={
          summary.data ? `${name} · ${describeWaiting(summary.data)}` : name
        }
      />
    ),
  };

  if (!threads.data && !summary.data) {
    return (
      <Screen {...frame}>
        <NotLoaded query={allOf([threads, summary])} />
      </Screen>
    );
  }

  return (
    <Screen {...frame}>
      {toPhoneCount > 0 && (
        <ListCard>
          <ListRow
            title="Members to phone"
            subtitle={cappedCountOf(
              toPhoneCount,
              'unseen change',
              'unseen changes',
            )}
            leading={<IconTile icon={Phone} tint="accent" />}
            onPress={() => navigation.navigate('ToPhone')}
          />
        </ListCard>
      )}

      <SectionHeader title="Messages">
        <Text variant="caption" color="muted">
          Oldest unanswered first
        </Text>
      </SectionHeader>
      <Segmented<InboxView> options={VIEWS} value={view} onChange={setView} />
      <QueryState query={threads} compact>
        {() => (
          <ListCard>
            {entries.length === 0 && <EmptyView view={view} />}
            {entries.map(entry => (
              <InboxRow key={entry.id} entry={entry} />
            ))}
            <ListRow
              title="Search or see all threads"
              icon={Search}
              onPress={() => navigation.navigate('Threads', { view })}
            />
          </ListCard>
        )}
      </QueryState>

      <SectionHeader title="Refill requests">
        {newRefillCount > 1 && (
          <Tag
            title={cappedCountOf(newRefillCount, 'new', 'new')}
            tint="accent"
          />
        )}
        <Link
          title="See all"
          label="See all refill requests"
          onPress={() => navigation.navigate('Refills')}
        />
      </SectionHeader>
      <QueryState query={summary} compact>
        {({ refills }) => (
          <ListCard>
            {refills.length === 0 && (
              <ListRow
                title="No refill is waiting"
                leading={<IconTile icon={Check} tint="success" />}
              />
            )}
            {refills.map(refill => (
              <RefillRow key={refill.id} refill={refill} />
            ))}
          </ListCard>
        )}
      </QueryState>

      <Button
        title="Book for a member"
        icon={CalendarPlus}
        variant="soft"
        onPress={() => navigation.navigate('BookForMember')}
      />
    </Screen>
  );
};
