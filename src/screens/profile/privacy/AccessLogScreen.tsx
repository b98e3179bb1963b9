import type { StaffAccess } from '@andante/contract/privacy';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { emptyRecordsArt } from '../../../assets/art/scenes';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconLine } from '../../../components/IconLine';
import { Column, Row } from '../../../components/Layout';
import { ListScreen } from '../../../components/ListScreen';
import { Text } from '../../../components/Text';
import { useAccessLog } from '../../../network/privacy';
import { itemsOf } from '../../../network/queryClient';
import { useToday } from '../../../shared/hooks/useNow';
import { useUser } from '../../../shared/hooks/useUser';
import { formatNearDay, formatTime } from '../../../utils/dates';
import { listOf } from '../../../utils/words';
import { Group } from '../Group';

const AccessCard = ({ access }: { access: StaffAccess }) => {
  const { name, job, opened, changed } = access;
  const { timezone } = useUser();
  const first = formatTime(access.firstAt, timezone);
  const last = formatTime(access.lastAt, timezone);

  return (
    <Card>
      <Row accessible gap={12}>
        <Avatar name={name} />
        <Column fill>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="muted">
            {job} · {first === last ? first : `${first} to ${last}`}
          </Text>
        </Column>
      </Row>
      <Column gap={4}>
        {opened.length > 0 && (
          <IconLine icon={Eye}>Opened your {listOf(opened)}</IconLine>
        )}
        {changed.length > 0 && (
          <IconLine icon={Pencil}>Updated your {listOf(changed)}</IconLine>
        )}
      </Column>
    </Card>
  );
};

export const AccessLogScreen = () => {
  const query = useAccessLog();
  const today = useToday(useUser().timezone);
  const accesses = itemsOf(query.data);

  const renderAccess = (access: StaffAccess, index: number) =>
    access.day === accesses[index - 1]?.day ? (
      <AccessCard access={access} />
    ) : (
      <Group title={formatNearDay(access.day, today)}>
        <AccessCard access={access} />
      </Group>
    );

  return (
    <ListScreen
      header={<Header title="Who opened my chart" />}
      query={query}
      items={accesses}
      renderItem={renderAccess}
      empty={
        <EmptyState
          art={emptyRecordsArt}
          title="Nobody yet"
          message="When someone on the staff opens your chart, bookings or messages, you’ll see it here."
        />
      }
    >
      {accesses.length > 0 && (
        <Text color="muted">
          Staff can’t edit or erase this list. If something surprises you, tell
          your coordinator or call the clinic.
        </Text>
      )}
    </ListScreen>
  );
};
