import type { Decorator } from 'final-form';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useDraft } from './useDraft';

/** `useDraft` for a whole form. Call `forget` once the form is saved. */
export const useFormDraft = (key: string, untouched: object) => {
  const [kept, keep] = useDraft(key);

  const [formProps] = useState(() => {
    const keepEachChange: Decorator = form =>
      form.subscribe(
        ({ values }) =>
          keep(shallowEqual(values, untouched) ? '' : JSON.stringify(values)),
        { values: true },
      );
    const initialValues: object = kept ? JSON.parse(kept) : untouched;

    return { initialValues, decorators: [keepEachChange] };
  });

  return { formProps, isBegun: kept !== '', forget: () => keep('') };
};

export type FormDraft = ReturnType<typeof useFormDraft>;
