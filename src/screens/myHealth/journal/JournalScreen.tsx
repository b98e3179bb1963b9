import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { emptyAllClearArt } from '../../../assets/art/scenes';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { MoodMonthCard } from '../../../components/health/MoodTrends';
import { ListScreen } from '../../../components/ListScreen';
import { allOf, NotLoaded } from '../../../components/QueryState';
import { useMyJournal } from '../../../network/journal';
import { OwnEntryRow } from './OwnEntryRow';
import { PendingDeletion } from './PendingDeletion';
import { RefusedWork } from './RefusedWork';

export const JournalScreen = () => {
  const navigation = useNavigation();
  const { entriesQuery, moodsQuery, entries, moods, waiting } = useMyJournal();

  const overview =
    entriesQuery.data && moodsQuery.data ? (
      <MoodMonthCard moods={moods} />
    ) : (
      <NotLoaded query={allOf([entriesQuery, moodsQuery])} compact />
    );

  return (
    <ListScreen
      header={<Header title="Your journal" subtitle="Nobody watches it live" />}
      footer={
        <Button
          title="New entry"
          icon={Plus}
          onPress={() => navigation.navigate('JournalForm', {})}
        />
      }
      query={entriesQuery}
      queries={[moodsQuery]}
      items={entries}
      renderItem={entry => (
        <Card>
          <OwnEntryRow entry={entry} waiting={waiting} />
        </Card>
      )}
      empty={
        <EmptyState
          art={emptyAllClearArt}
          title="A fresh page"
          message="Write a line or two whenever you like."
        />
      }
    >
      <RefusedWork />
      <PendingDeletion waiting={waiting} />
      {entries.length > 0 && overview}
    </ListScreen>
  );
};
