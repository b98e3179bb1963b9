import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { MoodArch } from '../../../components/health/MoodArt';
import { MoodWeek } from '../../../components/health/MoodTrends';
import { Row } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { Note } from '../../../components/Note';
import { NotLoaded } from '../../../components/QueryState';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useMyJournal } from '../../../network/journal';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { OwnEntryRow } from './OwnEntryRow';
import { RefusedWork } from './RefusedWork';

const LATEST_ENTRIES = 3;

/** The Care Plan's part of the journal: the week's mood and the latest entries. */
export const JournalSection = () => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { entriesQuery, entries, moods, waiting } = useMyJournal();

  return (
    <>
      <SectionHeader title="Journal">
        <Button
          title="New entry"
          variant="soft"
          icon={Plus}
          compact
          onPress={() => navigation.navigate('JournalForm', {})}
        />
      </SectionHeader>
      <RefusedWork />
      {!isOnline && waiting.some(work => work.kind === 'delete') && (
        <Note icon={Clock} tint="accent" title="Deletion pending">
          An entry that you deleted stays with us until you’re back online.
        </Note>
      )}
      {entries.length > 0 && (
        <Card>
          <MoodWeek moods={moods} />
          {entries.slice(0, LATEST_ENTRIES).map(entry => (
            <Fragment key={entry.id}>
              <Divider />
              <OwnEntryRow entry={entry} waiting={waiting} />
            </Fragment>
          ))}
          <Divider />
          <Row justify="center">
            <Link
              title="See all entries"
              onPress={() => navigation.navigate('Journal')}
            />
          </Row>
        </Card>
      )}
      {!entriesQuery.data && <NotLoaded query={entriesQuery} compact />}
      {entriesQuery.data && entries.length === 0 && (
        <Card>
          <Row gap={12}>
            <MoodArch mood={4} />
            <Text color="muted" fill>
              A line or two about your day helps you and your providers see
              what’s working. You choose what to share.
            </Text>
          </Row>
        </Card>
      )}
    </>
  );
};
