import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import { VisitOutline } from '../visit/VisitOutline';

/** Opens the visit, where a coordinator moves or cancels it, or waives its fee. */
export const BookingRow = ({ visit }: { visit: Visit }) => {
  const navigation = useNavigation();

  return (
    <VisitOutline
      visit={visit}
      onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
    />
  );
};
