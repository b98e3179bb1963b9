import type { Mode } from '@andante/contract/services';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type { IconShape } from '../../components/Icon';

export const MODE_ICONS: Record<Mode, IconShape> = {
  virtual: Video,
  in_person: MapPin,
};
