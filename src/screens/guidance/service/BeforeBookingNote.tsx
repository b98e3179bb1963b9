import { SERVICE_PAGES } from '@andante/contract/guidance/servicePages';
import type { ServiceId } from '@andante/contract/services';
import Info from 'lucide-react-native/icons/info';
import { Note } from '../../../components/Note';

export const BeforeBookingNote = ({ serviceId }: { serviceId: ServiceId }) => {
  const { beforeBooking } = SERVICE_PAGES[serviceId];

  return beforeBooking ? (
    <Note icon={Info} tint="accent">
      {beforeBooking}
    </Note>
  ) : null;
};
