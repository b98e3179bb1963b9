import type { ReactNode } from 'react';
import { Form } from 'react-final-form';
import type { FormDraft } from '../../shared/hooks/useFormDraft';
import type { FormSetup } from '../../utils/forms';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { FormError } from './FormFields';

interface Props extends FormSetup {
  title: string;
  subtitle?: string;
  saveTitle: string;
  /** Keeps the typing for next time, so that closing needs no question. */
  draft?: FormDraft;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a sheet, with one button to save it and a question before its typing is lost. */
export const FormSheet = ({
  title,
  subtitle,
  saveTitle,
  draft,
  onClose,
  children,
  ...setup
}: Props) => (
  <Form {...setup} {...draft?.formProps}>
    {({ handleSubmit, dirty, submitting }) => (
      <Sheet
        title={title}
        subtitle={subtitle}
        hasUnsavedWork={dirty && !submitting && !draft}
        onClose={onClose}
        footer={
          <>
            <FormError />
            <Button
              title={saveTitle}
              busy={submitting}
              onPress={handleSubmit}
            />
          </>
        }
      >
        {children}
      </Sheet>
    )}
  </Form>
);
