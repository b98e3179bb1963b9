import { dayIn } from '@andante/contract/time';
import type { Visit } from '@andante/contract/visits';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import type {
  ConfirmParams,
  SlotsParams,
} from '../../common/booking/bookingParams';

const BOOKING_STEPS = ['Services', 'Service', 'ShortCheck', 'Slots', 'Confirm'];

export const useConfirmExits = ({ opening, ...params }: ConfirmParams) => {
  const navigation = useNavigation();
  const zone = useDeviceZone();

  /** Back to the list of times, or on to one when this time came from a shortcut or a notice. */
  const chooseAnotherTime = () =>
    navigation.dispatch(({ routes, index }) => {
      const search: SlotsParams = {
        ...params,
        mode: opening.mode,
        locationId: opening.locationId ?? undefined,
        from: dayIn(opening.start, zone),
      };
      return routes[index - 1]?.name === 'Slots'
        ? StackActions.pop()
        : StackActions.replace('Slots', search);
    });

  /** Closes every step, so that going back can't book twice. A coordinator returns to where they began. */
  const leave = () =>
    navigation.dispatch(({ routes }) => {
      const firstStep = routes.findIndex(({ name }) =>
        BOOKING_STEPS.includes(name),
      );
      return params.forMember
        ? StackActions.pop(routes.length - firstStep)
        : StackActions.popToTop();
    });

  const showBooked = (visit: Visit) => {
    leave();
    navigation.navigate('Booked', {
      visitId: visit.id,
      wasMoved: Boolean(params.movingVisitId),
    });
  };

  return { chooseAnotherTime, leave, showBooked };
};
