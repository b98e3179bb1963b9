import { addDays } from '@andante/contract/time';
import X from 'lucide-react-native/icons/x';
import { Chip } from '../../../../components/Chip';
import {
  DateField,
  type DateFieldProps,
} from '../../../../components/fields/DateField';
import { useFormField } from '../../../../components/fields/FormFields';
import { Column, Row } from '../../../../components/Layout';
import { useToday } from '../../../../shared/hooks/useNow';

interface Props extends Pick<DateFieldProps, 'label' | 'earliest' | 'latest'> {
  name: string;
  /** Likely days, counted from today, by their titles. */
  shortcuts: Record<string, number>;
}

export const OptionalDate = ({ name, shortcuts, ...props }: Props) => {
  const field = useFormField<string | null>(name);
  const today = useToday();

  return (
    <Column gap={8}>
      <DateField note="Optional" {...props} {...field} />
      <Row wrap>
        {Object.entries(shortcuts).map(([title, days]) => (
          <Chip
            key={title}
            title={title}
            selected={field.value === addDays(today, days)}
            onPress={() => field.onChange(addDays(today, days))}
          />
        ))}
        {field.value ? (
          <Chip title="No date" icon={X} onPress={() => field.onChange(null)} />
        ) : null}
      </Row>
    </Column>
  );
};
