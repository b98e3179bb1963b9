import { loginInput } from '@andante/contract/auth';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { Form } from 'react-final-form';
import { Button } from '../../components/Button';
import { FormError, FormText } from '../../components/fields/FormFields';
import { Header } from '../../components/Header';
import { Intro } from '../../components/Intro';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useLogIn } from '../../network/signIn';
import { formHandlers } from '../../utils/forms';
import { EmailField } from './EmailField';

const passwordForm = loginInput.omit({ device: true });

export const PasswordScreen = ({
  route,
}: StaticScreenProps<{ email?: string }>) => {
  const navigation = useNavigation();
  const logIn = useLogIn();

  return (
    <Form<{ email?: string }>
      initialValues={route.params}
      {...formHandlers(passwordForm, logIn.mutateAsync)}
    >
      {({ handleSubmit, submitting, values }) => (
        <Screen
          header={<Header title="Sign in" />}
          footer={
            <Button title="Sign in" busy={submitting} onPress={handleSubmit} />
          }
        >
          <Column gap={16}>
            <Intro
              title="Welcome back"
              message="Use the password that you set in your profile."
            />
            <EmailField />
            <FormText
              name="password"
              label="Password"
              icon={Lock}
              secureTextEntry
              autoComplete="current-password"
              autoCapitalize="none"
              returnKeyType="go"
              onSubmitEditing={() => handleSubmit()}
            />
            <FormError />
            <Button
              title="Forgot your password?"
              variant="text"
              onPress={() =>
                navigation.navigate('ForgotPassword', { email: values?.email })
              }
            />
          </Column>
        </Screen>
      )}
    </Form>
  );
};
