import { dayIn } from '@andante/contract/time';
import { zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useToday } from '../../../shared/hooks/useNow';
import { formatNearDay } from '../../../utils/dates';

type Dated = Pick<Visit, 'start' | 'location'>;

/** A visit's calendar day, and its name: "Today" or "Tue, Jan 12". */
export const useVisitDay = () => {
  const deviceZone = useDeviceZone();
  const today = useToday();
  const dayOf = (visit: Dated) =>
    dayIn(visit.start, zoneOfVisit(visit, deviceZone));

  return {
    dayOf,
    nameDay: (visit: Dated) => formatNearDay(dayOf(visit), today),
  };
};
