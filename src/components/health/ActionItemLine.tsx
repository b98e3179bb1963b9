import type { ActionItem } from '@andante/contract/plan';
import { dayIn, daysBetween } from '@andante/contract/time';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { useToday } from '../../shared/hooks/useNow';
import { formatDay, formatFullDay } from '../../utils/dates';
import { Icon } from '../Icon';
import { Column, Row, SplitRow } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const HALF_A_YEAR_IN_DAYS = 183;

const shortDay = (day: string, today: string) =>
  Math.abs(daysBetween(today, day)) > HALF_A_YEAR_IN_DAYS
    ? formatFullDay(day)
    : formatDay(day, 'MMM D');

const Timing = ({ item: { doneAt, dueDate } }: { item: ActionItem }) => {
  const zone = useDeviceZone();
  const today = useToday();

  if (doneAt) {
    return (
      <Text variant="caption" color="muted">
        Done {shortDay(dayIn(doneAt, zone), today)}
      </Text>
    );
  }
  if (!dueDate) {
    return null;
  }

  const dueBy = (
    <Text variant="caption" color="muted">
      By {shortDay(dueDate, today)}
    </Text>
  );
  if (dueDate < today) {
    return (
      <Column align="center" gap={2}>
        <Tag tint="coral" title="Overdue" />
        {dueBy}
      </Column>
    );
  }
  return dueDate === today ? <Tag tint="accent" title="Due today" /> : dueBy;
};

interface Props {
  item: ActionItem;
  showsAuthor?: boolean;
}

/** An item's words after a mark, then when it is due or was done. */
export const ActionItemLine = ({
  item,
  showsAuthor,
  mark,
  isStruck,
}: Props & { mark: ReactNode; isStruck?: boolean }) => (
  <Row gap={12} style={styles.line}>
    {mark}
    <Column fill>
      <SplitRow end={<Timing item={item} />}>
        <Text
          variant="strong"
          color={isStruck ? 'muted' : 'ink'}
          style={isStruck && styles.struck}
        >
          {item.text}
        </Text>
        {showsAuthor && (
          <Text variant="caption" color="muted">
            From {item.author.shortName}
          </Text>
        )}
      </SplitRow>
    </Column>
  </Row>
);

/** An item as providers see it. Only the member ticks. */
export const TeamItemRow = ({
  onPress,
  ...props
}: Props & { onPress?(): void }) => {
  const line = (
    <ActionItemLine
      {...props}
      mark={
        props.item.doneAt ? (
          <Icon icon={CircleCheck} size={22} color="primaryInk" />
        ) : (
          <Icon icon={CircleDashed} size={22} />
        )
      }
    />
  );

  return onPress ? (
    <Touchable accessibilityHint="Edits this item" onPress={() => onPress()}>
      {line}
    </Touchable>
  ) : (
    line
  );
};

const styles = StyleSheet.create({
  line: { minHeight: 46, paddingVertical: 10 },
  struck: { textDecorationLine: 'line-through' },
});
