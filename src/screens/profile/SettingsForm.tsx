import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { Button } from '../../components/Button';
import { FormError, FormLeaveGuard } from '../../components/fields/FormFields';
import { Header } from '../../components/Header';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';

interface Props {
  title: string;
  saveTitle: string;
  children: ReactNode;
}

/** The screen of a settings form. It goes inside the <Form>. */
export const SettingsForm = ({ title, saveTitle, children }: Props) => {
  const form = useForm();
  const { submitting } = useFormState({ subscription: { submitting: true } });

  return (
    <Screen
      header={<Header title={title} closes />}
      footer={
        <>
          <FormError />
          <Button title={saveTitle} busy={submitting} onPress={form.submit} />
        </>
      }
    >
      <Column gap={16}>{children}</Column>
      <FormLeaveGuard />
    </Screen>
  );
};
