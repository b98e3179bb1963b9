import VideoOff from 'lucide-react-native/icons/video-off';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { useServices } from '../../shared/services/services';
import type { OwnMedia } from './session/useOwnMedia';

/** Fills its parent with this phone's picture, mirrored as people expect of a front camera. */
export const OwnVideo = ({ media }: { media: OwnMedia }) => {
  const { Video } = useServices().calls;

  return media.stream && !media.devices.isCameraOff ? (
    <Video stream={media.stream} mirrored={media.isFrontCamera} onTop />
  ) : (
    <Column fill align="center" justify="center">
      <Icon icon={VideoOff} size={26} />
    </Column>
  );
};
