import type { ReactNode } from 'react';
import { allOf, NotLoaded } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useJournal, useMoods } from '../../../network/journal';
import { useReadNotices } from '../../../network/notices';
import { useMyGoals } from '../../../network/plan';
import { useUser } from '../../../shared/hooks/useUser';
import { JournalSection } from '../journal/JournalSection';
import { OwnWordsLinks } from '../OwnWordsLinks';
import { Goals } from './Goals';

export const CarePlan = ({ band }: { band: ReactNode }) => {
  const { id } = useUser();
  const goals = useMyGoals();
  const journal = useJournal(id);
  const moods = useMoods(id);
  useReadNotices(['action_item']);

  const queries = [goals, journal, moods];
  const missing = queries.filter(query => !query.data);

  return (
    <Screen header={band} queries={queries}>
      {goals.data && <Goals goals={goals.data} />}
      {missing.length > 0 && (
        <NotLoaded query={allOf(missing)} compact={Boolean(goals.data)} />
      )}
      <JournalSection />
      <OwnWordsLinks />
    </Screen>
  );
};
