import { fieldErrors } from '@andante/contract/errors';
import { FORM_ERROR, type FormApi } from 'final-form';
import type { z } from 'zod';
import { ApiError, messageOf } from './apiError';

/**
 * A form's `validate` and `onSubmit`, from the schema that the server checks too.
 * `save` gets the clean values. A refusal shows beside its field, or in <FormError>.
 */
export const formHandlers = <Clean>(
  schema: z.ZodType<Clean>,
  save: (values: Clean) => Promise<unknown>,
) => ({
  validate: (values: object) => {
    const { error } = schema.safeParse(values);
    return error && fieldErrors(error);
  },

  onSubmit: async (
    values: object,
    form: Pick<FormApi, 'getRegisteredFields'>,
  ) => {
    try {
      await save(schema.parse(values));
    } catch (error) {
      const fields = error instanceof ApiError ? error.fields : {};
      const isOnThisForm = form
        .getRegisteredFields()
        .some(name => name in fields);
      return isOnThisForm ? fields : { [FORM_ERROR]: messageOf(error) };
    }
  },
});
