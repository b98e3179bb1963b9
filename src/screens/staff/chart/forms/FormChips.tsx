import { Chip } from '../../../../components/Chip';
import { Field } from '../../../../components/fields/Field';
import { useFormField } from '../../../../components/fields/FormFields';
import { Row } from '../../../../components/Layout';

interface Props {
  name: string;
  label: string;
  /** Each value, with its title. */
  options: Record<string, string>;
  /** Tapping the chosen one again clears it. */
  optional?: boolean;
}

export const FormChips = ({ name, label, options, optional }: Props) => {
  const { value, onChange, error } = useFormField<string | null>(name);

  return (
    <Field label={label} note={optional ? 'Optional' : undefined} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {Object.entries(options).map(([option, title]) => (
          <Chip
            key={option}
            role="radio"
            title={title}
            selected={option === value}
            onPress={() =>
              onChange(optional && option === value ? null : option)
            }
          />
        ))}
      </Row>
    </Field>
  );
};
