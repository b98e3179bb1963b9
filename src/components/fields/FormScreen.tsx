import type { ReactNode } from 'react';
import { Form } from 'react-final-form';
import type { FormDraft } from '../../shared/hooks/useFormDraft';
import type { FormSetup } from '../../utils/forms';
import { Button } from '../Button';
import { Header } from '../Header';
import { Column } from '../Layout';
import { Screen } from '../Screen';
import { FormError, FormLeaveGuard } from './FormFields';
import { LookAbove } from './LookAbove';

interface Props extends FormSetup {
  title: string;
  subtitle?: string;
  saveTitle: string;
  /** Keeps the typing through a restart, until it is saved or discarded. */
  draft?: FormDraft;
  leavesNow?: boolean;
  children: ReactNode;
}

/** A form that fills a screen, with one button to save it and a question before its typing is lost. */
export const FormScreen = ({
  title,
  subtitle,
  saveTitle,
  draft,
  leavesNow,
  children,
  ...setup
}: Props) => (
  <Form {...setup} {...draft?.formProps}>
    {({ handleSubmit, submitting, submitFailed, hasValidationErrors }) => (
      <Screen
        header={<Header title={title} subtitle={subtitle} closes />}
        footer={
          <>
            <FormError />
            {submitFailed && hasValidationErrors && <LookAbove />}
            <Button
              title={saveTitle}
              busy={submitting}
              onPress={handleSubmit}
            />
          </>
        }
      >
        <Column gap={16}>{children}</Column>
        <FormLeaveGuard draft={draft} leavesNow={leavesNow} />
      </Screen>
    )}
  </Form>
);
