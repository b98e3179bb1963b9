import { addDays } from '@andante/contract/time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsCovered } from '../../../shared/hooks/useIsCovered';
import { useServices } from '../../../shared/services/services';

const DAYS_IN = { day: 1, week: 7 };

interface Props {
  title: string;
  note?: string;
  step: 'day' | 'week';
  day: string;
  onChange(day: string): void;
}

/** Steps back and forward. The title opens the date picker. */
export const DateStepper = ({ title, note, step, day, onChange }: Props) => {
  const { DayPicker } = useServices().datePicker;
  const isCovered = useIsCovered();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Row gap={0} style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${step}`}
        color="primaryInk"
        onPress={() => onChange(addDays(day, -DAYS_IN[step]))}
      />
      <Column fill>
        <Touchable
          aria-label={`${title}. Choose a date`}
          onPress={() => setIsPicking(true)}
        >
          <Row gap={4} justify="center">
            <Text variant="heading" centered style={styles.title}>
              {title}
            </Text>
            <Icon icon={ChevronDown} size={17} />
          </Row>
          {note ? (
            <Text variant="caption" color="muted" centered>
              {note}
            </Text>
          ) : null}
        </Touchable>
      </Column>
      <IconButton
        icon={ChevronRight}
        label={`Next ${step}`}
        color="primaryInk"
        onPress={() => onChange(addDays(day, DAYS_IN[step]))}
      />
      <DayPicker
        visible={isPicking && !isCovered}
        day={day}
        onCancel={() => setIsPicking(false)}
        onPick={picked => {
          setIsPicking(false);
          onChange(picked);
        }}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  stepper: { marginVertical: -4 },
  title: { flexShrink: 1 },
});
