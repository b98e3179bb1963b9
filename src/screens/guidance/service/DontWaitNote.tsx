import { SERVICE_PAGES } from '@andante/contract/guidance/servicePages';
import type { ServiceId } from '@andante/contract/services';
import Info from 'lucide-react-native/icons/info';
import { Note } from '../../../components/Note';

export const DontWaitNote = ({ serviceId }: { serviceId: ServiceId }) => {
  const { dontWait } = SERVICE_PAGES[serviceId];

  return dontWait ? (
    <Note icon={Info} tint="accent">
      {dontWait}
    </Note>
  ) : null;
};
