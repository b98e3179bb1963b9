import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import { cameraOffArt } from '../../../assets/art/scenes';
import { Art } from '../../../components/Art';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import type { Capability } from '../../../shared/services/permissions.service';
import { useServices } from '../../../shared/services/services';
import type { OpenDevices } from '../session/openDevices';
import { DEVICES } from './DeviceRow';

const CAPABILITIES: Capability[] = ['camera', 'microphone'];

export const troubledDevices = (opened: OpenDevices | null) =>
  CAPABILITIES.filter(device => opened && opened[device] !== 'ready');

const settingsAdvice = (blocked: Capability[]) => {
  const purposes = blocked.map(device => DEVICES[device].purpose);
  const names = blocked.map(device => DEVICES[device].name);

  return `To be ${purposes.join(' and ')}, allow ${names.join(' and ')} in your phone’s settings, then come back here.`;
};

interface Props {
  opened: OpenDevices;
  onRetry(): void;
}

export const DeviceProblem = ({ opened, onRetry }: Props) => {
  const { permissions } = useServices();
  const troubled = troubledDevices(opened);
  const blocked = troubled.filter(device => opened[device] === 'blocked');

  const { advice, ...action } =
    blocked.length > 0
      ? {
          advice: settingsAdvice(blocked),
          title: 'Open Settings',
          icon: Settings,
          onPress: permissions.openSettings,
        }
      : {
          advice:
            'Close any other app that is in a call or recording, then try again.',
          title: 'Try again',
          icon: RefreshCw,
          onPress: onRetry,
        };

  return (
    <Card>
      <Column gap={4} align="center">
        <Art art={cameraOffArt} width={168} height={120} />
        <Text variant="heading" role="heading" centered>
          Andante can’t use your {troubled.join(' or ')}
        </Text>
        <Text color="muted" centered>
          {advice}
        </Text>
      </Column>
      <Button variant="soft" {...action} />
    </Card>
  );
};
