import { DAY_MINUTES } from '@andante/contract/time';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import {
  Field,
  type FieldProps,
  useFieldStyles,
} from '../../../../components/fields/Field';
import { useFormField } from '../../../../components/fields/FormFields';
import { Icon } from '../../../../components/Icon';
import { Column, Row } from '../../../../components/Layout';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useNow } from '../../../../shared/hooks/useNow';
import { formatWallClock, zoneName } from '../../../../utils/dates';
import { TimeSheet } from './TimeSheet';

interface TimeFieldProps extends FieldProps {
  value: number;
  onChange(minute: number): void;
}

const TimeField = ({ value, onChange, ...field }: TimeFieldProps) => {
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const shown = formatWallClock(value);

  return (
    <Column fill>
      <Field {...field}>
        <Touchable
          aria-label={`${field.label}: ${shown}`}
          onPress={() => setIsOpen(true)}
          style={[styles.box, field.error ? styles.invalid : null]}
        >
          <Text variant="reading" fill>
            {shown}
          </Text>
          <Icon icon={Clock} />
        </Touchable>
      </Field>
      {isOpen && (
        <TimeSheet
          title={field.label}
          value={value}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
};

/** The form's `startMinute` and `endMinute`. A start that passes the end takes the end along. */
export const TimeFields = ({ zone }: { zone: string }) => {
  const now = useNow(60);
  const start = useFormField<number>('startMinute');
  const end = useFormField<number>('endMinute');

  const moveStart = (minute: number) => {
    const length = end.value - start.value;
    if (minute >= end.value && length > 0) {
      end.onChange(Math.min(DAY_MINUTES, minute + length));
    }
    start.onChange(minute);
  };
  // Until 12 AM means the midnight that ends the day.
  const moveEnd = (minute: number) => end.onChange(minute || DAY_MINUTES);

  return (
    <Column gap={6}>
      <Row gap={12} align="flex-start">
        <TimeField {...start} label="From" onChange={moveStart} />
        <TimeField {...end} label="Until" onChange={moveEnd} />
      </Row>
      <Text variant="caption" color="muted">
        {zoneName(now, zone)}
      </Text>
    </Column>
  );
};
