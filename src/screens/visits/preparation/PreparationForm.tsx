import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Form } from 'react-final-form';
import type { z } from 'zod';
import { Button } from '../../../components/Button';
import {
  FormError,
  FormLeaveGuard,
} from '../../../components/fields/FormFields';
import { LookAbove } from '../../../components/fields/LookAbove';
import { Header } from '../../../components/Header';
import { Intro } from '../../../components/Intro';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { formHandlers } from '../../../utils/forms';

interface Props<Clean> {
  title: string;
  heading: string;
  introduction: string;
  saveTitle: string;
  schema: z.ZodType<Clean>;
  /** If newer ones arrive, they fill only the fields that haven't been changed. */
  saved: object;
  onSave(values: Clean): Promise<unknown>;
  children: ReactNode;
}

/** A whole-screen form that goes back once it is saved. */
export const PreparationForm = <Clean,>({
  title,
  heading,
  introduction,
  saveTitle,
  schema,
  saved,
  onSave,
  children,
}: Props<Clean>) => {
  const navigation = useNavigation();

  return (
    <Form
      initialValues={saved}
      keepDirtyOnReinitialize
      {...formHandlers(schema, async values => {
        await onSave(values);
        navigation.goBack();
      })}
    >
      {({ handleSubmit, submitting, submitFailed, hasValidationErrors }) => (
        <Screen
          header={<Header title={title} closes />}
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
          <Column gap={16}>
            <Intro title={heading} message={introduction} />
            {children}
          </Column>
          <FormLeaveGuard />
        </Screen>
      )}
    </Form>
  );
};
