import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { FormScreen } from '../../../components/fields/FormScreen';
import { Intro } from '../../../components/Intro';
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
    <FormScreen
      title={title}
      saveTitle={saveTitle}
      initialValues={saved}
      keepDirtyOnReinitialize
      {...formHandlers(schema, async values => {
        await onSave(values);
        navigation.goBack();
      })}
    >
      <Intro title={heading} message={introduction} />
      {children}
    </FormScreen>
  );
};
