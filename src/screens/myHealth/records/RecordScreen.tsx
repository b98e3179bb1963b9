import {
  type HealthRecord,
  RECORD_KINDS,
  SEVERITY_NAMES,
} from '@andante/contract/records';
import { dayIn } from '@andante/contract/time';
import type { StaticScreenProps } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Gauge from 'lucide-react-native/icons/gauge';
import { emptyRecordsArt } from '../../../assets/art/scenes';
import { Avatar } from '../../../components/Avatar';
import { Card, ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { RecordStatusTag } from '../../../components/health/RecordCard';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useRecords } from '../../../network/records';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useUser } from '../../../shared/hooks/useUser';
import { formatFullDay } from '../../../utils/dates';
import { SomethingWrong } from './SomethingWrong';

export type RecordParams = { recordId: string };

const RecordDetails = ({ record }: { record: HealthRecord }) => {
  const zone = useDeviceZone();
  const dayOf = (time: string) => formatFullDay(dayIn(time, zone));

  return (
    <>
      <Card>
        <Column gap={8} align="flex-start">
          <RecordStatusTag status={record.status} />
          <Text variant="title">{record.title}</Text>
          <Text variant="reading" selectable>
            {record.plainSummary}
          </Text>
        </Column>
      </Card>
      <ListCard>
        {record.severity && (
          <ListRow
            icon={Gauge}
            title="Severity"
            value={SEVERITY_NAMES[record.severity]}
          />
        )}
        {record.date && (
          <ListRow
            icon={Calendar}
            title={RECORD_KINDS[record.kind].date}
            value={formatFullDay(record.date)}
          />
        )}
        <ListRow
          leading={<Avatar name={record.author.name} size={40} />}
          title={record.author.name}
          subtitle={`Added this on ${dayOf(record.createdAt)}`}
        />
        {record.version > 1 && (
          <ListRow
            leading={<Avatar name={record.editor.name} size={40} />}
            title={record.editor.name}
            subtitle={`Updated it on ${dayOf(record.updatedAt)}`}
          />
        )}
      </ListCard>
      <SomethingWrong kind={record.kind} />
    </>
  );
};

export const RecordScreen = ({ route }: StaticScreenProps<RecordParams>) => {
  const records = useRecords(useUser().id);
  const record = records.data?.find(({ id }) => id === route.params.recordId);

  return (
    <Screen
      queries={[records]}
      header={
        <Header title={record ? RECORD_KINDS[record.kind].one : 'Record'} />
      }
    >
      <QueryState query={records}>
        {() =>
          record ? (
            <RecordDetails record={record} />
          ) : (
            <EmptyState
              art={emptyRecordsArt}
              title="This was removed"
              message="A provider took it out of your records."
            />
          )
        }
      </QueryState>
    </Screen>
  );
};
