import {
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { TroubleScreen } from '../components/TroubleScreen';
import { useClient } from '../network/client';
import { useSignOut } from '../network/signIn';
import { LockScreen } from '../screens/profile/pin/LockScreen';
import { CoveredContext } from '../shared/hooks/useIsCovered';
import { useIsInCall } from '../shared/hooks/useIsInCall';
import { useUser } from '../shared/hooks/useUser';
import { openPinLock, type PinLock } from '../shared/pin/pinLock';
import {
  PinLockContext,
  usePinLock,
  usePinSettings,
} from '../shared/pin/usePinLock';
import { useServices } from '../shared/services/services';
import { themedStyles } from '../styles/theme';

const useLockWhenPutAway = (lock: PinLock) => {
  const { device } = useServices();

  useEffect(
    () =>
      device.onFrontChange(isInFront =>
        isInFront ? lock.bringBack() : lock.putAway(),
      ),
    [device, lock],
  );
};

/** A sign-in that merely expires keeps its owner, and so its PIN. */
const useEraseAtSignOut = (lock: PinLock) => {
  const { store } = useClient();

  useEffect(
    () =>
      store.subscribe(() => {
        if (store.getState().session.ownerId === null) {
          lock.erase().catch(() => console.warn('Could not erase the PIN'));
        }
      }),
    [store, lock],
  );
};

const useSignOutAfterLastTry = () => {
  const { mutate: signOut } = useSignOut();
  const triesLeft = usePinSettings()?.triesLeft;

  useEffect(() => {
    if (triesLeft === 0) {
      signOut();
    }
  }, [triesLeft, signOut]);
};

/** The app stays mounted under the lock, so that typing and a booking in progress survive it. */
const Cover = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  const lock = usePinLock();
  const isLocked = useSyncExternalStore(lock.subscribe, lock.isLocked);
  const isInCall = useIsInCall();
  const isCovered = isLocked && !isInCall;

  useLockWhenPutAway(lock);
  useEraseAtSignOut(lock);
  useSignOutAfterLastTry();

  return (
    <>
      <View
        aria-hidden={isCovered}
        // Flattening would move the native screens to another parent at each lock.
        collapsable={false}
        style={[styles.app, isCovered && styles.covered]}
      >
        <CoveredContext value={isCovered}>{children}</CoveredContext>
      </View>
      {isCovered && <LockScreen />}
    </>
  );
};

/** Shows nothing of the app until the keychain has said whether there is a PIN. */
export const PinGate = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  const services = useServices();
  const signOut = useSignOut();
  const { id } = useUser();
  const [lock, setLock] = useState<PinLock | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      openPinLock(services, id).then(setLock, () => setHasFailed(true));
    }
  }, [services, id, hasFailed]);

  if (hasFailed) {
    return (
      <TroubleScreen
        title="Andante couldn’t open"
        message="We couldn’t check whether this phone has a PIN."
      >
        <Button title="Try again" onPress={() => setHasFailed(false)} />
        <Button title="Sign out" variant="text" onPress={signOut.mutate} />
      </TroubleScreen>
    );
  }
  if (!lock) {
    return <View style={styles.launch} />;
  }
  return (
    <PinLockContext value={lock}>
      <Cover>{children}</Cover>
    </PinLockContext>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  launch: { flex: 1, backgroundColor: colors.band },
  app: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
}));
