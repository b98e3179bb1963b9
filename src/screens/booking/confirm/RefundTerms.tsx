import type { Opening } from '@andante/contract/booking';
import {
  FREE_CHANGE_HOURS,
  freeChangeDeadline,
  zoneOfVisit,
} from '@andante/contract/visitRules';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Note } from '../../../components/Note';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { formatMoment } from '../../../utils/dates';
import { whoAndWhere } from '../../common/booking/whoAndWhere';
import type { Booking } from '../BookingGate';

export const RefundTerms = ({
  booking,
  opening,
}: {
  booking: Booking;
  opening: Opening;
}) => {
  const now = useNow();
  const zone = zoneOfVisit(
    whoAndWhere(booking.catalog, opening),
    useDeviceZone(),
  );
  const deadline = freeChangeDeadline(opening.start);

  return now <= deadline ? (
    <Note
      icon={ShieldCheck}
      title={`Free to cancel or reschedule until\n${formatMoment(deadline, zone)}.`}
    >
      After that, cancelling gives no refund.
    </Note>
  ) : (
    <Note
      icon={CircleAlert}
      tint="accent"
      title="No refund if this visit is cancelled."
    >
      It starts in less than {FREE_CHANGE_HOURS} hours, so only a coordinator
      can move it.
    </Note>
  );
};
