import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { ListCard } from '../../../components/Card';
import { SwitchRow } from '../../../components/Choices';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { Note } from '../../../components/Note';
import { Screen } from '../../../components/Screen';
import { useUser } from '../../../shared/hooks/useUser';
import { usePinSettings } from '../../../shared/pin/usePinLock';
import { Group } from '../Group';
import { PinSettings } from '../pin/PinSettings';
import { PasswordRequiredSheet } from './PasswordRequiredSheet';

export const SecurityScreen = () => {
  const { navigate } = useNavigation();
  const { email, hasPassword, passwordRequired } = useUser();
  const hasPin = usePinSettings() !== null;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen header={<Header title="PIN, password and devices" />}>
      <Group title="On this phone">
        <PinSettings />
      </Group>
      <Group title="Signing in">
        <ListCard>
          <ListRow icon={Mail} title="Email" subtitle={email} />
          <ListRow
            icon={KeyRound}
            title={hasPassword ? 'Change password' : 'Set a password'}
            onPress={() => navigate('ChangePassword')}
          />
          <SwitchRow
            icon={ShieldCheck}
            title="Always ask for my password"
            subtitle={
              hasPassword
                ? 'So that a code sent to your email isn’t enough to sign in.'
                : 'Set a password first.'
            }
            checked={passwordRequired}
            onChange={() =>
              hasPassword ? setIsConfirming(true) : navigate('ChangePassword')
            }
          />
          <ListRow
            icon={Smartphone}
            title="Signed-in devices"
            onPress={() => navigate('Devices')}
          />
        </ListCard>
      </Group>
      {hasPin && !passwordRequired && (
        <Note
          icon={MailWarning}
          tint="accent"
          title="Can someone else read your email?"
        >
          They could sign in with a code and get past your PIN. Always asking
          for your password stops that.
        </Note>
      )}
      {isConfirming && (
        <PasswordRequiredSheet onClose={() => setIsConfirming(false)} />
      )}
    </Screen>
  );
};
