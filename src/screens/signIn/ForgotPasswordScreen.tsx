import { codeRequestInput } from '@andante/contract/auth';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { Form } from 'react-final-form';
import { Button } from '../../components/Button';
import { FormError } from '../../components/fields/FormFields';
import { Header } from '../../components/Header';
import { Intro } from '../../components/Intro';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useRequestCode } from '../../network/signIn';
import { formHandlers } from '../../utils/forms';
import { EmailField } from './EmailField';

export const ForgotPasswordScreen = ({
  route,
}: StaticScreenProps<{ email?: string }>) => {
  const navigation = useNavigation();
  const requestCode = useRequestCode();

  const handlers = formHandlers(codeRequestInput, async ({ email }) => {
    await requestCode.mutateAsync(email);
    navigation.navigate('EmailCode', { email, resetsPassword: true });
  });

  return (
    <Form initialValues={route.params} {...handlers}>
      {({ handleSubmit, submitting }) => (
        <Screen
          header={<Header title="Reset your password" />}
          footer={
            <Button
              title="Email me a reset code"
              busy={submitting}
              onPress={handleSubmit}
            />
          }
        >
          <Column gap={16}>
            <Intro
              title="It happens"
              message="We’ll email you a code, and you can choose a new password. Your other devices will be signed out."
            />
            <EmailField onSubmitEditing={() => handleSubmit()} />
            <FormError />
          </Column>
        </Screen>
      )}
    </Form>
  );
};
