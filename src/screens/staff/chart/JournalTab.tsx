import { emptyAllClearArt } from '../../../assets/art/scenes';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { JournalEntryRow } from '../../../components/health/JournalEntryRow';
import { MoodMonthCard } from '../../../components/health/MoodTrends';
import { ListScreen } from '../../../components/ListScreen';
import { QueryState } from '../../../components/QueryState';
import { useJournal, useMoods } from '../../../network/journal';
import { itemsOf } from '../../../network/queryClient';
import type { ChartTabProps } from './chartTab';

export const JournalTab = ({ memberId, header }: ChartTabProps) => {
  const journal = useJournal(memberId);
  const moods = useMoods(memberId);
  const entries = itemsOf(journal.data);

  return (
    <ListScreen
      header={header}
      query={journal}
      queries={[moods]}
      items={entries}
      renderItem={entry => (
        <Card>
          <JournalEntryRow entry={entry} />
        </Card>
      )}
      empty={
        <EmptyState
          art={emptyAllClearArt}
          title="No shared entries"
          message="Entries appear here when the member shares them with the care team."
        />
      }
    >
      {entries.length > 0 && (
        <QueryState query={moods} compact>
          {points => <MoodMonthCard moods={points} />}
        </QueryState>
      )}
    </ListScreen>
  );
};
