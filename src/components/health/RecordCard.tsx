import {
  type HealthRecord,
  RECORD_STATUS_NAMES,
  type RecordStatus,
  SEVERITY_NAMES,
} from '@andante/contract/records';
import { StyleSheet } from 'react-native';
import { formatFullDay } from '../../utils/dates';
import { Card } from '../Card';
import { Icon, type IconShape } from '../Icon';
import { Column, Row, SplitRow } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';

export const RecordStatusTag = ({ status }: { status: RecordStatus | null }) =>
  status && (
    <Tag
      title={RECORD_STATUS_NAMES[status]}
      tint={status === 'active' ? 'accent' : 'success'}
    />
  );

interface Props {
  record: HealthRecord;
  /** Shows what a tap does. */
  icon?: IconShape;
}

export const RecordSummary = ({ record, icon }: Props) => {
  const facts = [
    record.severity && SEVERITY_NAMES[record.severity],
    record.author.shortName,
    record.date && formatFullDay(record.date),
  ];

  return (
    <Column gap={6}>
      <SplitRow
        align="flex-start"
        end={<RecordStatusTag status={record.status} />}
      >
        <Text variant="label">{record.title}</Text>
      </SplitRow>
      <Text>{record.plainSummary}</Text>
      <Row>
        <Text variant="caption" color="muted" fill>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {icon && <Icon icon={icon} />}
      </Row>
    </Column>
  );
};

export const RecordCard = ({
  onPress,
  ...props
}: Props & { onPress(): void }) => (
  <Card onPress={onPress} style={styles.card}>
    <RecordSummary {...props} />
  </Card>
);

const styles = StyleSheet.create({ card: { paddingBottom: 14 } });
