import { formatPhone } from '@andante/contract/formats';
import type { VisitToPhone } from '@andante/contract/inbox';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { emptyAllClearArt } from '../../../assets/art/scenes';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Column, SplitRow } from '../../../components/Layout';
import { ListScreen } from '../../../components/ListScreen';
import { ErrorNote } from '../../../components/Note';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useVisitsToPhone } from '../../../network/inbox';
import { itemsOf } from '../../../network/queryClient';
import { useOpenUrl } from '../../../shared/hooks/useOpenUrl';
import { BookingRow } from './BookingRow';

const CallCard = ({ visit }: { visit: VisitToPhone }) => {
  const navigation = useNavigation();
  const { openUrl, failure } = useOpenUrl();
  const { id: memberId, name } = visit.member;

  return (
    <Card>
      <Column>
        <SplitRow
          end={!visit.cancellation && <Tag title="Moved" tint="accent" />}
        >
          <Text variant="heading">{name}</Text>
        </SplitRow>
        <Text color="muted" selectable>
          {visit.phone ? formatPhone(visit.phone) : 'No phone number given'}
        </Text>
        <BookingRow visit={visit} />
        <ButtonRow>
          <Button
            title="Thread"
            label={`Open the thread with ${name}`}
            icon={MessageCircle}
            variant="soft"
            compact
            fill
            onPress={() => navigation.navigate('Thread', { memberId, name })}
          />
          {visit.phone ? (
            <Button
              title="Call"
              label={`Call ${name}`}
              icon={Phone}
              compact
              fill
              onPress={() => openUrl(`tel:${visit.phone}`)}
            />
          ) : null}
        </ButtonRow>
      </Column>
      <ErrorNote error={failure} />
    </Card>
  );
};

export const ToPhoneScreen = () => {
  const visits = useVisitsToPhone();

  return (
    <ListScreen
      header={
        <Header
          title="Members to phone"
          subtitle="Listed until they open the visit"
        />
      }
      query={visits}
      items={itemsOf(visits.data)}
      renderItem={visit => <CallCard visit={visit} />}
      empty={
        <EmptyState
          art={emptyAllClearArt}
          title="Nobody to phone"
          message="Members have seen every change that staff made to their visits."
        />
      }
    />
  );
};
