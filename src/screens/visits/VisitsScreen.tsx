import type { Visit, VisitListQuery } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HillHeader } from '../../components/Header';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { type Option, Segmented } from '../../components/Tabs';
import { useAlerts } from '../../network/alerts';
import { useUnreadNotices } from '../../network/notices';
import { useToday } from '../../shared/hooks/useNow';
import { countOf } from '../../utils/words';
import { BookVisitButton } from '../common/booking/BookVisitButton';
import { useMyVisits } from '../common/visit/useMyVisits';
import { useVisitDay } from '../common/visit/useVisitDay';
import { periodOf } from './periodOf';
import { VisitCard } from './VisitCard';

type When = VisitListQuery['when'];

const EMPTY = {
  upcoming: {
    title: 'Nothing booked',
    message: 'When you’re ready, book a visit and it will be here.',
  },
  past: {
    title: 'No past visits',
    message: 'Summaries and receipts will be here after your first visit.',
  },
};

export const VisitsScreen = () => {
  const navigation = useNavigation();
  const { dayOf } = useVisitDay();
  const today = useToday();
  const alerts = useAlerts();
  const [when, setWhen] = useState<When>('upcoming');
  const { data: notices = [] } = useUnreadNotices();
  const lists = useMyVisits();
  const { query, visits } = lists[when];

  // The tab's badge counts these notices, so the lists show where they are.
  const hasNews = ({ id }: Visit) =>
    notices.some(
      ({ subject }) => 'visitId' in subject && subject.visitId === id,
    );
  const newInPast = lists.past.visits.filter(hasNews).length;
  const options: Option<When>[] = [
    { value: 'upcoming', label: 'Upcoming' },
    {
      value: 'past',
      label: newInPast > 0 ? `Past · ${newInPast} new` : 'Past',
    },
  ];

  const periods = visits.map(visit => periodOf(dayOf(visit), today, when));

  return (
    <ListScreen
      hero={<HillHeader title="Visits" subtitle="Time set aside for you" />}
      query={query}
      queries={[alerts]}
      items={visits}
      empty={<EmptyState {...EMPTY[when]} />}
      renderItem={(visit, index) => (
        <Column gap={12}>
          {periods[index] !== periods[index - 1] && (
            <SectionHeader title={periods[index]} />
          )}
          <VisitCard
            visit={visit}
            hasNews={hasNews(visit)}
            isNear={
              when === 'upcoming' && (index === 0 || dayOf(visit) <= today)
            }
          />
        </Column>
      )}
    >
      <BookVisitButton />
      <Segmented<When> options={options} value={when} onChange={setWhen} />
      {when === 'upcoming' && alerts.data?.length ? (
        <ListCard>
          <ListRow
            icon={BellRing}
            title={`Watching for ${countOf(alerts.data.length, 'opening')}`}
            onPress={() => navigation.navigate('OpeningAlerts')}
          />
        </ListCard>
      ) : null}
    </ListScreen>
  );
};
