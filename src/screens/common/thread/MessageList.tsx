import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { ErrorNote } from '../../../components/Note';
import { NotLoaded } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { useOlderMessages, useThread } from '../../../network/chat';
import { useUnsentChatWork } from '../../../network/outbox/useOutbox';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useToday } from '../../../shared/hooks/useNow';
import { formatNearDay } from '../../../utils/dates';
import { SentMessage } from './SentMessage';
import { sentRows, type ThreadRow, withUnsent } from './threadRows';
import { UnsentMessage } from './UnsentMessage';
import { useReadWhileShown } from './useReadWhileShown';

export const THREAD_GUTTER = 12;

// Someone reading further up stays in place when a message arrives.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const DaySeparator = ({ day }: { day: string }) => (
  <Text variant="captionStrong" color="muted" centered style={styles.day}>
    {formatNearDay(day, useToday())}
  </Text>
);

const RowContent = ({ row, zone }: { row: ThreadRow; zone: string }) => {
  if (row.kind === 'day') {
    return <DaySeparator day={row.day} />;
  }
  if (row.kind === 'unsent') {
    return <UnsentMessage item={row.item} />;
  }
  return (
    <SentMessage
      message={row.message}
      refill={row.refill}
      isSeen={row.isSeen}
      zone={zone}
    />
  );
};

/** A thread's messages and this phone's unsent ones, newest at the bottom. */
export const MessageList = ({
  memberId,
  empty,
}: {
  memberId: string;
  empty: ReactNode;
}) => {
  const list = useRef<FlatList<ThreadRow>>(null);
  const zone = useDeviceZone();
  const query = useThread(memberId);
  const thread = query.data;
  const firstSequence = thread?.messages[0]?.sequence ?? 1;
  const older = useOlderMessages(memberId, firstSequence);
  const hasOlder = older.data ? older.hasNextPage : firstSequence > 1;
  const unsent = useUnsentChatWork().filter(
    item => item.work.memberId === memberId,
  );
  const lastUnsentId = unsent[unsent.length - 1]?.id;

  useReadWhileShown(thread);
  useEffect(() => {
    if (lastUnsentId) {
      list.current?.scrollToOffset({ offset: 0 });
    }
  }, [lastUnsentId]);

  const sent = useMemo(() => {
    const olderMessages = [...(older.data?.pages ?? [])].reverse().flat();
    return thread ? sentRows(thread, olderMessages, zone) : [];
  }, [thread, older.data, zone]);
  const rows = withUnsent(sent, unsent).reverse();

  const loadOlder = () => {
    if (hasOlder && !older.isFetching && !older.isError) {
      older.fetchNextPage();
    }
  };

  if (rows.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.empty}
      >
        {thread ? empty : <NotLoaded query={query} />}
      </ScrollView>
    );
  }

  return (
    <FlatList
      ref={list}
      inverted
      data={rows}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <RowContent row={item} zone={zone} />
        </View>
      )}
      // Android would detach a row that is pushed out of view, which closes the row's open photo.
      removeClippedSubviews={false}
      initialNumToRender={20}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={loadOlder}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <Column gap={8} style={styles.row}>
          {!thread && <NotLoaded query={query} compact />}
          <ErrorNote error={older.error} />
          {hasOlder && (
            <Button
              title="Show earlier messages"
              variant="text"
              compact
              busy={older.isFetching}
              onPress={older.fetchNextPage}
            />
          )}
        </Column>
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingVertical: 4 },
  row: { paddingHorizontal: THREAD_GUTTER, paddingVertical: 4 },
  day: { paddingVertical: 6 },
  empty: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 24 },
});
