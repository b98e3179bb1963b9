import {
  type HealthRecord,
  RECORD_KINDS,
  type RecordKind,
} from '@andante/contract/records';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { RecordCard } from '../../../components/health/RecordCard';
import { Column } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useRecords } from '../../../network/records';
import { EmptyCard } from '../EmptyCard';
import type { ChartTabProps } from './chartTab';

const KIND_ORDER: RecordKind[] = ['allergy', 'concern', 'vaccine', 'procedure'];

interface SectionProps {
  memberId: string;
  kind: RecordKind;
  records: HealthRecord[];
}

const KindSection = ({ memberId, kind, records }: SectionProps) => {
  const navigation = useNavigation();
  const { one, many } = RECORD_KINDS[kind];
  const openForm = (record?: HealthRecord) =>
    navigation.navigate('RecordForm', { memberId, kind, record });

  return (
    <Column gap={10}>
      <SectionHeader title={many}>
        <Link
          title="Add"
          label={`Add ${one.toLowerCase()}`}
          onPress={openForm}
        />
      </SectionHeader>
      {records.length === 0 && <EmptyCard message="None recorded." />}
      {records.map(record => (
        <RecordCard
          key={record.id}
          record={record}
          icon={Pencil}
          onPress={() => openForm(record)}
        />
      ))}
    </Column>
  );
};

export const RecordsTab = ({ memberId, header }: ChartTabProps) => {
  const records = useRecords(memberId);

  return (
    <Screen header={header} queries={[records]}>
      <QueryState query={records}>
        {all => (
          <Column gap={20}>
            {KIND_ORDER.map(kind => (
              <KindSection
                key={kind}
                memberId={memberId}
                kind={kind}
                records={all.filter(record => record.kind === kind)}
              />
            ))}
          </Column>
        )}
      </QueryState>
    </Screen>
  );
};
