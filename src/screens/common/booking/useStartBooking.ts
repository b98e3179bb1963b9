import type { Opening } from '@andante/contract/booking';
import { hasShortCheck } from '@andante/contract/guidance/routing';
import { useNavigation } from '@react-navigation/native';
import type { SlotsParams } from './bookingParams';

export type BookingStart = SlotsParams & { opening?: Opening };

/** Opens the times, or Confirm for a chosen opening. Only for use once any short check is answered. */
export const useContinueBooking = () => {
  const navigation = useNavigation();

  return ({ opening, ...params }: BookingStart) => {
    if (opening) {
      navigation.navigate('Confirm', { ...params, opening });
    } else {
      navigation.navigate('Slots', params);
    }
  };
};

/** Every way into a new booking, so that none skips the service's short check. */
export const useStartBooking = () => {
  const navigation = useNavigation();
  const continueBooking = useContinueBooking();

  return ({ serviceId, ...start }: BookingStart) => {
    if (hasShortCheck(serviceId) && !start.movingVisitId) {
      navigation.navigate('ShortCheck', { ...start, serviceId });
    } else {
      continueBooking({ ...start, serviceId });
    }
  };
};
