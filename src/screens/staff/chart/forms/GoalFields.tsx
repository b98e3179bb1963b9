import {
  type Category,
  category,
  CATEGORY_NAMES,
} from '@andante/contract/services';
import { CategoryArch } from '../../../../components/Arches';
import { ListCard } from '../../../../components/Card';
import { RadioRow } from '../../../../components/Choices';
import { Field } from '../../../../components/fields/Field';
import {
  FormText,
  useFormField,
} from '../../../../components/fields/FormFields';

export const GoalFields = () => {
  const care = useFormField<Category>('category');

  return (
    <>
      <FormText
        name="title"
        label="Goal name"
        hint="The member and the whole care team see it."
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
