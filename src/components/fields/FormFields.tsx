import { useEffect } from 'react';
import { useField, useForm, useFormState } from 'react-final-form';
import type { FormDraft } from '../../shared/hooks/useFormDraft';
import { LeaveGuard } from '../LeaveGuard';
import { ErrorNote } from '../Note';
import { DateField, type DateFieldProps } from './DateField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

/** A field that registers anew gets its first value back. In a sheet, that would follow each PIN lock. */
const useStayRegistered = (name: string) => {
  const form = useForm();

  useEffect(() => {
    form.registerField(name, () => {}, {});
  }, [form, name]);
};

/** A field of the form around it. Its error shows once submitting has been tried. */
export const useFormField = <Value,>(name: string) => {
  const { input, meta } = useField<Value>(name);
  useStayRegistered(name);
  const refusal = meta.modifiedSinceLastSubmit ? undefined : meta.submitError;
  const error: string | undefined = meta.submitFailed
    ? (meta.error ?? refusal)
    : undefined;

  return {
    value: input.value,
    onChange: (value: Value) => input.onChange(value),
    error,
  };
};

type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  name: string;
};

export const FormText = ({ name, ...props }: Bound<TextFieldProps>) => {
  const { onChange, ...state } = useFormField<string>(name);
  return <TextField {...props} {...state} onChangeText={onChange} />;
};

export const FormSelect = ({ name, ...props }: Bound<SelectFieldProps>) => (
  <SelectField {...props} {...useFormField<string>(name)} />
);

export const FormDate = ({ name, ...props }: Bound<DateFieldProps>) => (
  <DateField {...props} {...useFormField<string>(name)} />
);

/** A failure that belongs to no one field. */
export const FormError = () => {
  const { submitError, submitting } = useFormState({
    subscription: { submitError: true, submitting: true },
  });
  return <ErrorNote error={submitting ? null : submitError} />;
};

/** Asks before a screen with a changed form is left. Leaving while it is being submitted is allowed. */
export const FormLeaveGuard = ({
  draft,
  leavesNow,
}: {
  draft?: FormDraft;
  leavesNow?: boolean;
}) => {
  const { dirty, submitting } = useFormState({
    subscription: { dirty: true, submitting: true },
  });

  return (
    <LeaveGuard
      hasUnsavedWork={Boolean(draft?.isBegun ?? dirty) && !submitting}
      leavesNow={leavesNow}
      onDiscard={draft?.forget}
    />
  );
};
