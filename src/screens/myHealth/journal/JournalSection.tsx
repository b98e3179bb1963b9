import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { Button } from '../../../components/Button';
import { Card, Divided } from '../../../components/Card';
import { MoodArch } from '../../../components/health/MoodArt';
import { MoodWeek } from '../../../components/health/MoodTrends';
import { Row } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useMyJournal } from '../../../network/journal';
import { OwnEntryRow } from './OwnEntryRow';
import { PendingDeletion } from './PendingDeletion';
import { RefusedWork } from './RefusedWork';

const LATEST_ENTRIES = 3;

/** The Care Plan's part of the journal: the week's mood and the latest entries. */
export const JournalSection = memo(() => {
  const navigation = useNavigation();
  const { moodsQuery, entries, moods, waiting } = useMyJournal();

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
      <PendingDeletion waiting={waiting} />
      {entries.length > 0 ? (
        <Card>
          <Divided>
            {moodsQuery.data && <MoodWeek moods={moods} />}
            {entries.slice(0, LATEST_ENTRIES).map(entry => (
              <OwnEntryRow key={entry.id} entry={entry} waiting={waiting} />
            ))}
            <Row justify="center">
              <Link
                title="See all entries"
                onPress={() => navigation.navigate('Journal')}
              />
            </Row>
          </Divided>
        </Card>
      ) : (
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
});
