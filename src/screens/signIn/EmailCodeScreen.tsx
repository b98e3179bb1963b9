import {
  CODE_LENGTH,
  CODE_MINUTES,
  MIN_PASSWORD_LENGTH,
  newPassword,
  verifyInput,
} from '@andante/contract/auth';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { Form } from 'react-final-form';
import { emailCodeArt } from '../../assets/art/scenes';
import { Button, ButtonRow } from '../../components/Button';
import { FormError, FormText } from '../../components/fields/FormFields';
import { Header } from '../../components/Header';
import { IconLine } from '../../components/IconLine';
import { Column } from '../../components/Layout';
import { ErrorNote, Note } from '../../components/Note';
import { SceneArt } from '../../components/SceneArt';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRequestCode, useVerifyCode } from '../../network/signIn';
import { formHandlers } from '../../utils/forms';
import { CodeBoxes } from './CodeBoxes';

const codeForm = verifyInput.pick({ code: true });
const resetForm = codeForm.extend({ newPassword });

export type EmailCodeParams = { email: string; resetsPassword?: boolean };

export const EmailCodeScreen = ({
  route,
}: StaticScreenProps<EmailCodeParams>) => {
  const { email, resetsPassword } = route.params;
  const navigation = useNavigation();
  const verifyCode = useVerifyCode();
  const newCode = useRequestCode();

  return (
    <Form<{ code?: string }>
      {...formHandlers(resetsPassword ? resetForm : codeForm, values =>
        verifyCode.mutateAsync({ ...values, email }),
      )}
    >
      {({ handleSubmit, submitting, values, form }) => (
        <Screen
          header={
            <Header
              title={resetsPassword ? 'Reset your password' : 'Sign in'}
            />
          }
          footer={
            <>
              <FormError />
              <Button
                title="Continue"
                disabled={values?.code?.length !== CODE_LENGTH}
                busy={submitting}
                onPress={handleSubmit}
              />
            </>
          }
        >
          <Column gap={24}>
            <Column gap={8}>
              <Column align="center">
                <SceneArt art={emailCodeArt} />
              </Column>
              <Text variant="title" centered>
                Check your email
              </Text>
              <Column>
                <Text variant="reading" color="muted" centered>
                  We sent a {CODE_LENGTH}-digit code to
                </Text>
                <Text variant="label" centered>
                  {email}
                </Text>
              </Column>
            </Column>
            <CodeBoxes />
            {resetsPassword && (
              <FormText
                name="newPassword"
                label="New password"
                hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
                secureTextEntry
                autoComplete="new-password"
                autoCapitalize="none"
              />
            )}
            <IconLine icon={Clock} centered>
              No rush. Your code works for {CODE_MINUTES} minutes.
            </IconLine>
            <Column gap={12}>
              <ButtonRow>
                <Button
                  title="Send a new code"
                  variant="soft"
                  fill
                  busy={newCode.isPending}
                  onPress={() =>
                    newCode.mutate(email, {
                      onSuccess: () => form.change('code', ''),
                    })
                  }
                />
                <Button
                  title="Change email"
                  variant="soft"
                  fill
                  onPress={navigation.goBack}
                />
              </ButtonRow>
              {newCode.isSuccess && (
                <Note icon={MailCheck}>
                  We sent a new code. The earlier one no longer works.
                </Note>
              )}
              <ErrorNote error={newCode.error} />
            </Column>
          </Column>
        </Screen>
      )}
    </Form>
  );
};
