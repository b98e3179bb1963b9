import { useNavigation } from '@react-navigation/native';
import type { BookingFor } from '../../common/booking/bookingParams';

/** Opens the members' own booking screens, on one member's behalf. */
export const useBookFor = () => {
  const navigation = useNavigation();

  return ({ id, name, state }: BookingFor) =>
    navigation.navigate('Services', { forMember: { id, name, state } });
};
