import { fieldErrors } from '@andante/contract/errors';
import { FORM_ERROR, type FormApi, setIn } from 'final-form';
import type { FormProps } from 'react-final-form';
import type { z } from 'zod';
import { ApiError, messageOf } from './apiError';

/** Final Form looks for the error of `answers.first` at that path, not under that key. */
const nestedByPath = (messages: Record<string, string>) =>
  Object.entries(messages).reduce<object>(
    (nested, [path, message]) => setIn(nested, path, message) ?? nested,
    {},
  );

export const formErrors = (schema: z.ZodType, values: object) => {
  const { error } = schema.safeParse(values);
  return error && nestedByPath(fieldErrors(error));
};

/**
 * A form's `validate` and `onSubmit`, from the schema that the server checks too.
 * `save` gets the clean values. A refusal shows beside its field, or in <FormError>.
 */
export const formHandlers = <Clean>(
  schema: z.ZodType<Clean>,
  save: (values: Clean) => Promise<unknown>,
) => ({
  validate: (values: object) => formErrors(schema, values),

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
      return isOnThisForm
        ? nestedByPath(fields)
        : { [FORM_ERROR]: messageOf(error) };
    }
  },
});

/** What FormScreen and FormSheet pass on to their Form. */
export type FormSetup = ReturnType<typeof formHandlers> &
  Pick<FormProps, 'initialValues' | 'keepDirtyOnReinitialize' | 'decorators'>;
