import type { ReactNode } from 'react';
import { QueryState } from '../../../components/QueryState';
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

  return (
    <Screen header={band} queries={[goals, journal, moods]}>
      <QueryState query={goals} compact>
        {loaded => <Goals goals={loaded} />}
      </QueryState>
      <JournalSection />
      <OwnWordsLinks />
    </Screen>
  );
};
