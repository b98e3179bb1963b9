import { zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { formatTime, zoneAbbreviation } from '../../../utils/dates';

/** "2:30 PM", with the zone's name only where the location's clock differs from the phone's. */
export const useStartTime = (
  visit: Pick<Visit, 'start' | 'location'>,
): string => {
  const deviceZone = useDeviceZone();
  const zone = zoneOfVisit(visit, deviceZone);
  const time = formatTime(visit.start, zone);

  return time === formatTime(visit.start, deviceZone)
    ? time
    : `${time} ${zoneAbbreviation(visit.start, zone)}`;
};
