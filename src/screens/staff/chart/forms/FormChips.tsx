import { ChipGroup } from '../../../../components/ChipGroup';
import { Field } from '../../../../components/fields/Field';
import { useFormField } from '../../../../components/fields/FormFields';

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
      <ChipGroup
        label={label}
        options={Object.entries(options).map(([option, title]) => ({
          value: option,
          label: title,
        }))}
        value={value}
        onChange={option =>
          onChange(optional && option === value ? null : option)
        }
      />
    </Field>
  );
};
