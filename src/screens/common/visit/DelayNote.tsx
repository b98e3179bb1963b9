import { expectedStart, isDelayed } from '@andante/contract/punctuality';
import { minutesBetween } from '@andante/contract/time';
import { isProviderLate, zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import Clock from 'lucide-react-native/icons/clock';
import { Note } from '../../../components/Note';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { formatTime } from '../../../utils/dates';
import { countOf } from '../../../utils/words';

const FREE_CHANGE = 'You can reschedule or cancel for free.';

/** Tells the member that their provider is late. Draws nothing while all is on time. */
export const DelayNote = ({ visit }: { visit: Visit }) => {
  const now = useNow();
  const zone = zoneOfVisit(visit, useDeviceZone());
  const isFreeToChange = isProviderLate(visit, now);

  if (isDelayed(visit, now)) {
    return (
      <Note
        icon={Clock}
        tint="accent"
        title={`${visit.provider.shortName} is running about ${countOf(visit.delayMinutes, 'minute')} late`}
      >
        Now starting around {formatTime(expectedStart(visit), zone)}. You’ll
        still get your full {minutesBetween(visit.start, visit.end)} minutes.
        {isFreeToChange && ` ${FREE_CHANGE}`}
      </Note>
    );
  }
  return (
    isFreeToChange && (
      <Note icon={Clock} tint="accent" title="We’re sorry we kept you waiting">
        {FREE_CHANGE}
      </Note>
    )
  );
};
