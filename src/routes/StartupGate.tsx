import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { TroubleScreen } from '../components/TroubleScreen';
import { type Client, openClient } from '../network/client';
import { useServices } from '../shared/services/services';
import { themedStyles } from '../styles/theme';

/** Holds the app back until the phone's saved data is open. A failed read erases nothing. */
export const StartupGate = ({
  children,
}: {
  children(client: Client): ReactNode;
}) => {
  const styles = useStyles();
  const services = useServices();
  const [client, setClient] = useState<Client | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      // The keychain can't be read while the phone is locked.
      return services.device.onFrontChange(isInFront =>
        setHasFailed(!isInFront),
      );
    }
    openClient(services).then(setClient, () => setHasFailed(true));
  }, [services, hasFailed]);

  // Later than the screens' own clean-up, which starts the cache's timers.
  useEffect(
    () => () => {
      Promise.resolve().then(client?.close);
    },
    [client],
  );

  if (hasFailed) {
    return (
      <TroubleScreen
        title="Andante couldn’t open"
        message="Check that your phone is unlocked and online. If this keeps happening, reinstall the app."
      >
        <Button title="Try again" onPress={() => setHasFailed(false)} />
      </TroubleScreen>
    );
  }
  return client ? children(client) : <View style={styles.launch} />;
};

const useStyles = themedStyles(({ colors }) => ({
  launch: { flex: 1, backgroundColor: colors.band },
}));
