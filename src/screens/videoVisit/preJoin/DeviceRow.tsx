import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { SwitchRow } from '../../../components/Choices';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { Capability } from '../../../shared/services/permissions.service';
import type { DeviceStatus } from '../session/openDevices';

export const DEVICES = {
  camera: { name: 'Camera', purpose: 'seen', on: Video, off: VideoOff },
  microphone: { name: 'Microphone', purpose: 'heard', on: Mic, off: MicOff },
};

const PROBLEMS = { blocked: 'Blocked in settings', failed: 'Not answering' };

interface Props {
  capability: Capability;
  /** Left out until the device has answered. */
  status?: DeviceStatus;
  isOn: boolean;
  onToggle(): void;
}

export const DeviceRow = ({ capability, status, isOn, onToggle }: Props) => {
  const { name, on, off } = DEVICES[capability];

  if (!status) {
    return (
      <ListRow
        title={name}
        subtitle="Checking…"
        leading={<IconTile icon={on} />}
      />
    );
  }
  if (status !== 'ready') {
    return (
      <ListRow
        title={name}
        subtitle={PROBLEMS[status]}
        leading={<IconTile icon={off} tint="danger" />}
      />
    );
  }
  return (
    <SwitchRow
      title={name}
      subtitle={isOn ? 'On' : 'Off'}
      leading={<IconTile icon={isOn ? on : off} />}
      checked={isOn}
      onChange={onToggle}
    />
  );
};
