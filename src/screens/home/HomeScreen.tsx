import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Card, ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useFeed } from '../../network/community';
import { useUpcomingTopics } from '../../network/topics';
import { BookVisitButton } from '../common/booking/BookVisitButton';
import { useMyVisits } from '../common/visit/useMyVisits';
import { BookAgain } from './BookAgain';
import { ChangedVisitCard } from './ChangedVisitCard';
import { HomeHero } from './HomeHero';
import { HomeTiles } from './HomeTiles';
import { LatestReads } from './LatestReads';
import { NextVisit } from './NextVisit';
import { NothingBooked } from './NothingBooked';
import { UnreadNotices } from './UnreadNotices';

export const HomeScreen = () => {
  const navigation = useNavigation();
  const feed = useFeed();
  // The next visit shows these, and would ask only once it had loaded itself.
  const topics = useUpcomingTopics();
  const { upcoming, past } = useMyVisits();
  const next = upcoming.visits.at(0);
  const cancelled = past.visits.filter(({ status }) => status === 'cancelled');
  const changed = [...upcoming.visits, ...cancelled].filter(
    visit => visit.hasUnseenChange,
  );
  const isNewMember = past.query.data !== undefined && past.visits.length === 0;

  return (
    <Screen
      queries={[upcoming.query, past.query, topics, feed]}
      hero={
        <HomeHero>
          {changed.map(visit => (
            <ChangedVisitCard key={visit.id} visit={visit} />
          ))}
          {(next || changed.length === 0) && (
            <Card>
              <QueryState query={upcoming.query} compact>
                {() =>
                  next ? (
                    <NextVisit visit={next} />
                  ) : (
                    <NothingBooked isNewMember={isNewMember} />
                  )
                }
              </QueryState>
            </Card>
          )}
        </HomeHero>
      }
    >
      <BookVisitButton />
      <UnreadNotices />
      <HomeTiles />
      <LatestReads />
      <BookAgain pastVisits={past.visits} />
      <ListCard>
        <ListRow
          title="Get help now"
          subtitle="Emergency and crisis lines"
          label="Get help now"
          leading={<IconTile icon={LifeBuoy} tint="danger" />}
          onPress={() => navigation.navigate('HelpNow')}
        />
      </ListCard>
    </Screen>
  );
};
