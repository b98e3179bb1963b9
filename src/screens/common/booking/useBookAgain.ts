import type { Visit } from '@andante/contract/visits';
import { useStartBooking } from './useStartBooking';

/** Starts a booking of the same service, with the same provider and place. */
export const useBookAgain = () => {
  const startBooking = useStartBooking();

  return (visit: Visit) =>
    startBooking({
      serviceId: visit.service.id,
      mode: visit.mode,
      locationId: visit.location?.id,
      // When the clinic cancelled, that provider may be away for a while.
      providerId: visit.cancellation?.byStaff ? undefined : visit.provider.id,
      choosesSoonest: true,
    });
};
