import { STATE_NAMES } from '@andante/contract/states';
import { isWaiting } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Note } from '../../../components/Note';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useUser } from '../../../shared/hooks/useUser';
import { formatMoment } from '../../../utils/dates';

/** Says why a visit didn't happen, or can't as it stands. */
export const StatusNote = ({ visit }: { visit: Visit }) => {
  const zone = useDeviceZone();
  const { cancellation, memberState, provider, member } = visit;
  const memberName = useUser().id === member.id ? 'You' : member.name;

  if (cancellation) {
    return (
      <Note
        icon={CalendarX}
        tint={cancellation.byStaff ? 'accent' : 'neutral'}
        title={`${cancellation.byStaff ? 'Our team' : memberName} cancelled this visit`}
      >
        {cancellation.reason ?? formatMoment(cancellation.at, zone)}
      </Note>
    );
  }
  if (visit.status === 'no_show') {
    return (
      <Note
        icon={CalendarX}
        tint="neutral"
        title="This visit was marked as missed"
      >
        If something got in the way, a coordinator can look at the fee.
      </Note>
    );
  }
  if (memberState && visit.licenseMismatch && isWaiting(visit)) {
    return (
      <Note
        icon={MapPin}
        tint="accent"
        title={`${provider.shortName} isn’t licensed in ${STATE_NAMES[memberState]}`}
      >
        A coordinator can move this visit or refund it, at no cost.
      </Note>
    );
  }
  return null;
};
