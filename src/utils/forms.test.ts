import { createForm } from 'final-form';
import { z } from 'zod';
import { ApiError } from './apiError';
import { formHandlers } from './forms';

const schema = z.object({
  answers: z.object({ first: z.string().max(5, 'Too long.') }),
});

const submit = async (first, save) => {
  const form = createForm({
    ...formHandlers(schema, save),
    initialValues: { answers: { first } },
  });
  form.registerField('answers.first', jest.fn(), {});
  await form.submit();
  return form;
};

const refuse = fields => () =>
  Promise.reject(
    new ApiError(400, { code: 'invalid', message: 'Check this.', fields }),
  );

test('a mistake shows beside its nested field', async () => {
  const form = await submit('Far too long', jest.fn());

  expect(form.getFieldState('answers.first').error).toBe('Too long.');
});

test('a refusal shows beside its nested field', async () => {
  const form = await submit('Fine', refuse({ 'answers.first': 'Not that.' }));

  expect(form.getFieldState('answers.first').submitError).toBe('Not that.');
});

test('a refusal about a field that is not shown goes to the whole form', async () => {
  const form = await submit('Fine', refuse({ zone: 'Not that.' }));

  expect(form.getState().submitError).toBe('Check this.');
});
