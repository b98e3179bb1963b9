import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useIsCovered } from '../../shared/hooks/useIsCovered';
import { useToday } from '../../shared/hooks/useNow';
import { useServices } from '../../shared/services/services';
import { formatFullDay } from '../../utils/dates';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useFieldStyles } from './Field';

export interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange(day: string): void;
  earliest?: string;
  latest?: string;
  /** Where the picker starts while there is no value. Today by default. */
  opensAt?: string;
}

export const DateField = ({
  value,
  onChange,
  earliest,
  latest,
  opensAt,
  ...field
}: DateFieldProps) => {
  const styles = useFieldStyles();
  const { DayPicker } = useServices().datePicker;
  const today = useToday();
  const isCovered = useIsCovered();
  const [isOpen, setIsOpen] = useState(false);
  const shown = value ? formatFullDay(value) : 'Choose';

  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.box, field.error ? styles.invalid : null]}
      >
        <Text variant="reading" color={value ? 'ink' : 'muted'} fill>
          {shown}
        </Text>
        <Icon icon={Calendar} />
      </Touchable>
      <DayPicker
        visible={isOpen && !isCovered}
        day={value || opensAt || today}
        earliest={earliest}
        latest={latest}
        onCancel={() => setIsOpen(false)}
        onPick={day => {
          setIsOpen(false);
          onChange(day);
        }}
      />
    </Field>
  );
};
