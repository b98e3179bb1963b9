import { MIN_PASSWORD_LENGTH } from '@andante/contract/auth';
import { passwordInput } from '@andante/contract/profile';
import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { emptyAllClearArt } from '../../../assets/art/scenes';
import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/Choices';
import { EmptyState } from '../../../components/EmptyState';
import { FormText } from '../../../components/fields/FormFields';
import { FormScreen } from '../../../components/fields/FormScreen';
import { Header } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { Note } from '../../../components/Note';
import { Screen } from '../../../components/Screen';
import { useChangePassword } from '../../../network/profile';
import { useUser } from '../../../shared/hooks/useUser';
import { formHandlers } from '../../../utils/forms';
import { CurrentPasswordField } from './CurrentPasswordField';

const PasswordSaved = () => (
  <Screen
    header={<Header title="Password" closes />}
    footer={<Button title="Done" onPress={useNavigation().goBack} />}
  >
    <EmptyState
      art={emptyAllClearArt}
      title="Password saved"
      message="You’re still signed in here. Any other device is signed out."
    />
  </Screen>
);

export const ChangePasswordScreen = () => {
  const { hasPassword } = useUser();
  const change = useChangePassword();
  const [isShown, setIsShown] = useState(false);

  if (change.isSuccess) {
    return <PasswordSaved />;
  }
  return (
    <FormScreen
      title={hasPassword ? 'Change password' : 'Set a password'}
      saveTitle="Save password"
      {...formHandlers(passwordInput, change.mutateAsync)}
    >
      {hasPassword && <CurrentPasswordField />}
      <Column>
        <FormText
          name="newPassword"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
          secureTextEntry={!isShown}
          autoComplete="new-password"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <CheckboxRow
          title="Show it as I type"
          checked={isShown}
          onChange={setIsShown}
        />
      </Column>
      <Note icon={Smartphone}>Saving signs you out on every other device.</Note>
    </FormScreen>
  );
};
