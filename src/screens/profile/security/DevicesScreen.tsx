import type { SignedInDevice } from '@andante/contract/privacy';
import { dayIn } from '@andante/contract/time';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Header } from '../../../components/Header';
import { IconTile } from '../../../components/Icon';
import { IconLine } from '../../../components/IconLine';
import { Column, Row, SplitRow } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import {
  type DevicesToSignOut,
  useSignedInDevices,
  useSignOutDevices,
} from '../../../network/privacy';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { formatFullDay } from '../../../utils/dates';
import { formatAgo } from '../../../utils/formatAgo';

const DeviceCard = ({
  device,
  onSignOut,
}: {
  device: SignedInDevice;
  onSignOut(): void;
}) => {
  const { name, platform, signedInAt, lastUsedAt, isThisDevice } = device;
  const zone = useDeviceZone();
  const now = useNow(60);

  return (
    <Card>
      <Row gap={12} align="flex-start">
        <IconTile
          icon={Smartphone}
          tint={isThisDevice ? 'primary' : 'neutral'}
        />
        <Column gap={2} fill>
          <SplitRow
            end={
              isThisDevice ? (
                <Tag title="This phone" />
              ) : (
                <Link
                  title="Sign out"
                  label={`Sign out ${name}`}
                  onPress={onSignOut}
                />
              )
            }
          >
            <Text variant="label">{name}</Text>
          </SplitRow>
          <Text color="muted">
            {isThisDevice
              ? 'In use now'
              : `Last used: ${formatAgo(lastUsedAt, zone, now)}`}
          </Text>
          <Text variant="caption" color="muted">
            {platform} · Signed in {formatFullDay(dayIn(signedInAt, zone))}
          </Text>
        </Column>
      </Row>
    </Card>
  );
};

const SignOutDevicesSheet = ({
  which,
  onClose,
}: {
  which: DevicesToSignOut;
  onClose(): void;
}) => {
  const signOut = useSignOutDevices();

  return (
    <ConfirmSheet
      title={`Sign out ${which === 'others' ? 'every other device' : which.name}?`}
      message="Access ends at once. A phone that is offline keeps what it has already saved until it next connects."
      keepTitle="Keep signed in"
      confirmTitle="Sign out now"
      busy={signOut.isPending}
      error={signOut.error}
      onClose={onClose}
      onConfirm={() => signOut.mutate(which, { onSuccess: onClose })}
    />
  );
};

export const DevicesScreen = () => {
  const query = useSignedInDevices();
  const [signingOut, setSigningOut] = useState<DevicesToSignOut | null>(null);

  return (
    <Screen header={<Header title="Signed-in devices" />} queries={[query]}>
      <QueryState query={query}>
        {devices => (
          <>
            {devices.map(device => (
              <DeviceCard
                key={device.id}
                device={device}
                onSignOut={() => setSigningOut(device)}
              />
            ))}
            <IconLine icon={ShieldCheck}>
              {devices.length > 1
                ? 'Don’t recognize one? Sign it out, then change your password.'
                : 'You’re signed in on this phone only.'}
            </IconLine>
            {devices.length > 2 && (
              <Button
                title="Sign out every other device"
                variant="danger"
                onPress={() => setSigningOut('others')}
              />
            )}
          </>
        )}
      </QueryState>
      {signingOut && (
        <SignOutDevicesSheet
          which={signingOut}
          onClose={() => setSigningOut(null)}
        />
      )}
    </Screen>
  );
};
