import {
  type HealthRecord,
  RECORD_KINDS,
  type RecordKind,
  recordKind,
} from '@andante/contract/records';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { emptyRecordsArt } from '../../../assets/art/scenes';
import { EmptyState } from '../../../components/EmptyState';
import { RecordCard } from '../../../components/health/RecordCard';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { UnderlineTabs } from '../../../components/Tabs';
import { Text } from '../../../components/Text';
import { useRecords } from '../../../network/records';
import { useUser } from '../../../shared/hooks/useUser';
import { ArtNote } from '../ArtNote';
import { SomethingWrong } from './SomethingWrong';

const KINDS = recordKind.options.map(value => ({
  value,
  label: RECORD_KINDS[value].many,
}));

const RecordList = ({ records }: { records: HealthRecord[] }) => {
  const navigation = useNavigation();
  if (records.length === 0) {
    return (
      <EmptyState
        art={emptyRecordsArt}
        message="Nothing recorded yet — your provider adds these after visits."
      />
    );
  }

  return (
    <>
      <ArtNote art={emptyRecordsArt}>
        <Text variant="heading" role="heading">
          Your health, in plain words
        </Text>
        <Text color="muted">Your providers keep this up to date.</Text>
      </ArtNote>
      {records.map(record => (
        <RecordCard
          key={record.id}
          record={record}
          icon={ChevronRight}
          onPress={() => navigation.navigate('Record', { recordId: record.id })}
        />
      ))}
    </>
  );
};

export const Records = ({ band }: { band: ReactNode }) => {
  const records = useRecords(useUser().id);
  const [kind, setKind] = useState<RecordKind>('concern');

  return (
    <Screen
      queries={[records]}
      header={
        <>
          {band}
          <UnderlineTabs<RecordKind>
            options={KINDS}
            value={kind}
            onChange={setKind}
          />
        </>
      }
    >
      <QueryState query={records}>
        {all => (
          <>
            <RecordList records={all.filter(record => record.kind === kind)} />
            <SomethingWrong kind={kind} />
          </>
        )}
      </QueryState>
    </Screen>
  );
};
