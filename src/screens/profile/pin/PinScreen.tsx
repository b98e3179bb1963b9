import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { useState } from 'react';
import { Header } from '../../../components/Header';
import { ScreenFrame } from '../../../components/Screen';
import { PIN_LENGTH, PIN_TRIES } from '../../../shared/pin/pinLock';
import { usePinLock } from '../../../shared/pin/usePinLock';
import { ForgotPinButton } from './ForgotPinButton';
import { PinPad } from './PinPad';
import { tryPin } from './tryPin';

const TITLES = {
  set: 'Lock with a PIN',
  change: 'Change PIN',
  remove: 'Turn off the PIN',
};

export type PinParams = { purpose: keyof typeof TITLES };

const NewPin = () => {
  const navigation = useNavigation();
  const lock = usePinLock();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  const enter = async (pin: string) => {
    if (firstEntry === null) {
      setFirstEntry(pin);
      return null;
    }
    if (pin !== firstEntry) {
      setFirstEntry(null);
      return 'Those didn’t match. Choose your PIN again.';
    }

    await lock.choose(pin);
    navigation.goBack();
    return null;
  };

  return firstEntry === null ? (
    <PinPad
      title="Choose a PIN"
      message={`Pick ${PIN_LENGTH} digits that people close to you wouldn’t guess.`}
      onEnter={enter}
    />
  ) : (
    <PinPad
      title="Enter it once more"
      message={`After ${PIN_TRIES} wrong tries, Andante signs out of this phone.`}
      onEnter={enter}
    />
  );
};

export const PinScreen = ({ route }: StaticScreenProps<PinParams>) => {
  const { purpose } = route.params;
  const navigation = useNavigation();
  const lock = usePinLock();
  const [mayChoose, setMayChoose] = useState(purpose === 'set');

  const enterCurrent = async (pin: string) => {
    const problem = await tryPin(lock, pin);
    if (problem) {
      return problem;
    }

    if (purpose === 'remove') {
      await lock.erase();
      navigation.goBack();
    } else {
      setMayChoose(true);
    }
    return null;
  };

  return (
    <ScreenFrame header={<Header title={TITLES[purpose]} closes />}>
      {mayChoose ? (
        <NewPin />
      ) : (
        <PinPad
          title="Your current PIN"
          message="Enter it first, so we know it’s you."
          onEnter={enterCurrent}
        >
          <ForgotPinButton />
        </PinPad>
      )}
    </ScreenFrame>
  );
};
