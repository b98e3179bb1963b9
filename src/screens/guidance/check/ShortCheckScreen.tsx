import type { CheckOutcome } from '@andante/contract/guidance/routing';
import {
  type CheckedServiceId,
  SHORT_CHECKS,
} from '@andante/contract/guidance/shortChecks';
import type { UrgentNeedId } from '@andante/contract/guidance/urgentNeeds';
import { SERVICES } from '@andante/contract/services';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { Header } from '../../../components/Header';
import {
  type BookingStart,
  useContinueBooking,
} from '../../common/booking/useStartBooking';
import { CheckForm } from './CheckForm';

export type ShortCheckParams = BookingStart & { serviceId: CheckedServiceId };

/** A video time that was already chosen is dropped. */
const atTheClinic = ({ opening, ...start }: BookingStart): BookingStart => ({
  ...start,
  mode: 'in_person',
  inPersonOnly: true,
  opening: opening?.mode === 'in_person' ? opening : undefined,
});

export const ShortCheckScreen = ({
  route: { params },
}: StaticScreenProps<ShortCheckParams>) => {
  const navigation = useNavigation();
  const continueBooking = useContinueBooking();
  const { serviceId, forMember } = params;

  const follow = (outcome: CheckOutcome, needs: UrgentNeedId[]) => {
    if (outcome === 'urgent') {
      navigation.navigate('UrgentAdvice', { needs, forMember });
    } else {
      continueBooking(outcome === 'inPerson' ? atTheClinic(params) : params);
    }
  };

  return (
    <CheckForm
      header={<Header title={SERVICES[serviceId].name} />}
      step={
        forMember
          ? `Ask ${forMember.name} before you book`
          : 'One check before you book'
      }
      serviceId={serviceId}
      signs={SHORT_CHECKS[serviceId].urgentIf}
      onDone={follow}
    />
  );
};
