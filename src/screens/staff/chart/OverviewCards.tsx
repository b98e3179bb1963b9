import { type ActionItem, itemsOfPlan } from '@andante/contract/plan';
import { RECORD_KINDS, type RecordKind } from '@andante/contract/records';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { TeamItemRow } from '../../../components/health/ActionItemLine';
import { HeadedCard } from '../../../components/health/HeadedCard';
import { JournalEntryRow } from '../../../components/health/JournalEntryRow';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { QueryState } from '../../../components/QueryState';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useJournal } from '../../../network/journal';
import { usePlan } from '../../../network/plan';
import { itemsOf } from '../../../network/queryClient';
import { useRecords } from '../../../network/records';
import type { Tint } from '../../../styles/colors';

const ROWS_SHOWN = 3;

const KIND_TINTS: Record<RecordKind, Tint> = {
  concern: 'accent',
  vaccine: 'success',
  allergy: 'danger',
  procedure: 'sky',
};

interface Props {
  memberId: string;
  onSeeAll(): void;
}

interface PreviewProps extends Pick<Props, 'onSeeAll'> {
  title: string;
  link: ComponentProps<typeof Link>;
  query: ComponentProps<typeof QueryState>['query'];
  rows: ReactElement[];
  empty: string;
}

/** The first few rows of a tab. */
const Preview = ({
  title,
  link,
  query,
  rows,
  empty,
  onSeeAll,
}: PreviewProps) => (
  <HeadedCard
    heading={
      <SectionHeader title={title}>
        <Link {...link} />
      </SectionHeader>
    }
  >
    {rows.slice(0, ROWS_SHOWN)}
    {rows.length > ROWS_SHOWN && (
      <Button
        title={`See all ${rows.length}`}
        label={`See all ${rows.length} ${title.toLowerCase()}`}
        variant="text"
        compact
        onPress={onSeeAll}
      />
    )}
    {rows.length === 0 && (
      <View style={styles.row}>
        <QueryState query={query} compact>
          {() => <Text color="muted">{empty}</Text>}
        </QueryState>
      </View>
    )}
  </HeadedCard>
);

export const RecordsPreview = ({ memberId, onSeeAll }: Props) => {
  const navigation = useNavigation();
  const records = useRecords(memberId);

  return (
    <Preview
      title="Records"
      link={{
        title: 'Add',
        label: 'Add a record',
        onPress: () => navigation.navigate('RecordForm', { memberId }),
      }}
      query={records}
      empty="Nothing recorded yet."
      onSeeAll={onSeeAll}
      rows={(records.data ?? []).map(record => (
        <Touchable
          key={record.id}
          accessibilityHint="Edits this record"
          onPress={() =>
            navigation.navigate('RecordForm', { memberId, record })
          }
        >
          <Row gap={12} style={styles.row}>
            <Text variant="strong" fill>
              {record.title}
            </Text>
            <Tag
              title={RECORD_KINDS[record.kind].one}
              tint={KIND_TINTS[record.kind]}
            />
            <Icon icon={Pencil} />
          </Row>
        </Touchable>
      ))}
    />
  );
};

const openFirst = (items: ActionItem[] = []) => [
  ...items.filter(item => item.doneAt === null),
  ...items.filter(item => item.doneAt !== null),
];

export const PlanPreview = ({ memberId, onSeeAll }: Props) => {
  const navigation = useNavigation();
  const items = usePlan(memberId, itemsOfPlan);
  const openForm = (item?: ActionItem) =>
    navigation.navigate('ActionItemForm', { memberId, item });

  return (
    <Preview
      title="Action items"
      link={{ title: 'Add', label: 'Add an action item', onPress: openForm }}
      query={items}
      empty="No action items yet."
      onSeeAll={onSeeAll}
      rows={openFirst(items.data).map(item => (
        <TeamItemRow key={item.id} item={item} onPress={() => openForm(item)} />
      ))}
    />
  );
};

export const JournalPreview = ({ memberId, onSeeAll }: Props) => {
  const journal = useJournal(memberId);

  return (
    <Preview
      title="Shared journal"
      link={{ title: 'See all', label: 'See all entries', onPress: onSeeAll }}
      query={journal}
      empty="No shared entries yet."
      onSeeAll={onSeeAll}
      rows={itemsOf(journal.data)
        .slice(0, 1)
        .map(entry => (
          <View key={entry.id} style={styles.row}>
            <JournalEntryRow entry={entry} lines={3} />
          </View>
        ))}
    />
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: 11 } });
