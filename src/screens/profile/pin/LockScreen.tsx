import { EMERGENCY_LINE } from '@andante/contract/guidance/helplines';
import { useEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../../components/Layout';
import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { usePinLock } from '../../../shared/pin/usePinLock';
import { themedStyles } from '../../../styles/theme';
import { ForgotPinButton } from './ForgotPinButton';
import { PinPad } from './PinPad';
import { tryPin } from './tryPin';

/** Keeps the keyboard and Android's back button from reaching the screens underneath. */
const useHoldInput = () =>
  useEffect(() => {
    Keyboard.dismiss();
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => listener.remove();
  }, []);

export const LockScreen = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const lock = usePinLock();
  useHoldInput();

  const unlockWith = async (pin: string) => {
    const problem = await tryPin(lock, pin);
    if (!problem) {
      lock.unlock();
    }
    return problem;
  };

  return (
    <View style={[styles.cover, { paddingBottom: insets.bottom }]}>
      <View style={[styles.band, { paddingTop: insets.top + 8 }]}>
        <Logo />
      </View>
      <PinPad
        title="Enter your PIN"
        message="Andante is locked."
        onEnter={unlockWith}
      >
        <Column>
          <ForgotPinButton />
          <Text variant="caption" color="muted" centered>
            {EMERGENCY_LINE}
          </Text>
        </Column>
      </PinPad>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.ground },
  band: {
    alignItems: 'center',
    paddingBottom: 8,
    backgroundColor: colors.band,
  },
}));
