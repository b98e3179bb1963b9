import type { ServiceId } from '@andante/contract/services';
import type { Calendar, Place } from './loadCalendars';
import { gapsIn, type Span } from './openStarts';
import { weeklySpans } from './wallClock';

export interface FreePlace extends Place {
  gaps: Span[];
}

/** Where and when a provider could see someone, whoever that is. */
export interface FreeTime {
  providerId: string;
  serviceIds: Set<ServiceId>;
  licensedStates: string[];
  nextLapseAt: Date | null;
  places: FreePlace[];
}

const placesOf = ({ weekly, blocks }: Calendar): Place[] => [
  ...new Map(
    [...weekly, ...blocks].map(place => [place.locationId, place]),
  ).values(),
];

export const freeTimeOf = (calendar: Calendar, period: Span): FreeTime => {
  const { providerId, licensedStates, nextLapseAt } = calendar;
  const serviceIds = new Set(calendar.serviceIds);
  // Rest follows the booked visit, and must also fit after a new one that comes before it.
  const withRest = calendar.visits.map(([start, end]): Span => [
    start - calendar.restMinutes,
    end + calendar.restMinutes,
  ]);
  const taken = [...withRest, ...calendar.timeOff];

  const places = placesOf(calendar).map(({ locationId, zone }) => {
    const isHere = (place: Place) => place.locationId === locationId;
    const hours = [
      ...calendar.weekly
        .filter(isHere)
        .flatMap(weekly => weeklySpans(weekly, zone, period)),
      ...calendar.blocks.filter(isHere).map(block => block.span),
    ];

    const gaps = gapsIn(hours, taken).filter(([, end]) => end > period[0]);

    return { locationId, zone, gaps };
  });

  return { providerId, serviceIds, licensedStates, nextLapseAt, places };
};
