import {
  type Category,
  category,
  CATEGORY_NAMES,
} from '@andante/contract/services';
import { CategoryArch } from '../../../../components/Arches';
import { ListCard } from '../../../../components/Card';
import { RadioRow } from '../../../../components/Choices';
import { Field } from '../../../../components/fields/Field';
import { useFormField } from '../../../../components/fields/FormFields';
import { TextField } from '../../../../components/fields/TextField';

/** Hides rather than unmounts, since a field that mounts again has lost its typing. */
export const GoalFields = ({ hidden }: { hidden?: boolean }) => {
  const title = useFormField<string>('title');
  const care = useFormField<Category>('category');
  if (hidden) {
    return null;
  }

  return (
    <>
      <TextField
        label="Goal name"
        hint="The member and the whole care team see it."
        value={title.value}
        error={title.error}
        onChangeText={title.onChange}
      />
      <Field label="Kind of care" error={care.error}>
        <ListCard>
          {category.options.map(option => (
            <RadioRow
              key={option}
              leading={<CategoryArch category={option} size={36} />}
              title={CATEGORY_NAMES[option]}
              checked={option === care.value}
              onChange={() => care.onChange(option)}
            />
          ))}
        </ListCard>
      </Field>
    </>
  );
};
