import { CATEGORY_NAMES } from '@andante/contract/services';
import { FormText } from '../../../../components/fields/FormFields';
import { FormChips } from './FormChips';

export const GoalFields = () => (
  <>
    <FormText
      name="title"
      label="Goal name"
      placeholder="Easier periods"
      hint="Name it as the member would. The whole care team sees it."
    />
    <FormChips name="category" label="Kind of care" options={CATEGORY_NAMES} />
  </>
);
