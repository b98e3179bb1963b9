import type { Opening } from '@andante/contract/booking';
import type { Suggestion } from '@andante/contract/guidance/finder/steps';
import { usualModeOf } from '@andante/contract/guidance/servicePages';
import type { ServiceId } from '@andante/contract/services';
import type { BookingFor } from '../../common/booking/bookingParams';
import {
  useContinueBooking,
  useStartBooking,
} from '../../common/booking/useStartBooking';
import { useOffers } from '../useOffers';

export type ServiceParams = {
  serviceId: ServiceId;
  forMember?: BookingFor;
  /** From the finder, which has asked the short check and chosen the mode. */
  suggestion?: Suggestion;
};

/** Whether and when one service can be booked, and the way on to its times. */
export const useServiceBooking = ({
  serviceId,
  forMember,
  suggestion,
}: ServiceParams) => {
  const startBooking = useStartBooking();
  const continueBooking = useContinueBooking();
  const { catalog, nextOpenings, offerOf } = useOffers(forMember);
  const offer = offerOf(serviceId);
  const canBook = offer !== undefined && !offer.isTooYoung;
  const openings = offer?.openings?.filter(
    ({ opening }) => opening.mode === 'in_person' || !suggestion?.inPersonOnly,
  );

  // The times open on a mode that has some, which for video depends on the member's state.
  const openModes = openings?.map(({ opening }) => opening.mode) ?? [];
  const wanted = suggestion?.mode ?? usualModeOf(serviceId);
  const mode = openModes.length === 1 ? openModes[0] : wanted;

  const book = (opening?: Opening) => {
    if (suggestion) {
      continueBooking({
        serviceId,
        mode,
        opening,
        inPersonOnly: suggestion.inPersonOnly,
      });
    } else {
      startBooking({ serviceId, mode, opening, forMember });
    }
  };

  return {
    serviceId,
    suggestion,
    catalog,
    nextOpenings,
    queries: [catalog, nextOpenings],
    offer,
    openings,
    canBook,
    /** A member who can't book is offered the coordinator instead. */
    hasAction: canBook || (catalog.data !== undefined && !forMember),
    book,
  };
};

export type ServiceBooking = ReturnType<typeof useServiceBooking>;
