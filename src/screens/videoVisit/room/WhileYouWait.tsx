import { isProviderLate } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useCoordinatorFirstName } from '../../../network/chat';
import { useTopics } from '../../../network/topics';
import { useOpenChat } from '../../common/useOpenTab';

const topicsTitle = (count: number) => {
  if (count === 0) {
    return 'What’s on your mind?';
  }
  return count === 1 ? 'Your topic is ready' : `Your ${count} topics are ready`;
};

export const WhileYouWait = ({ visit, now }: { visit: Visit; now: Date }) => {
  const navigation = useNavigation();
  const openChat = useOpenChat();
  const coordinator = useCoordinatorFirstName();
  const count = useTopics(visit.id).data?.length ?? 0;

  return (
    <ListCard>
      <ListRow
        title={topicsTitle(count)}
        subtitle={
          count === 0 ? 'Add a topic while you wait' : 'Edit while you wait'
        }
        leading={<IconTile icon={ListChecks} />}
        onPress={() => navigation.navigate('Topics', { visitId: visit.id })}
      />
      {isProviderLate(visit, now) ? (
        <ListRow
          title="Can’t wait today?"
          subtitle="Reschedule or cancel for free"
          leading={<IconTile icon={CalendarClock} tint="accent" />}
          onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
        />
      ) : (
        <ListRow
          title="Can’t wait today?"
          subtitle={`Message ${coordinator ?? 'us'} for a new time`}
          leading={<IconTile icon={MessageCircle} />}
          onPress={() => openChat('I need a new time for today’s visit. ')}
        />
      )}
    </ListCard>
  );
};
