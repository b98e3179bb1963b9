import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Button } from '../../../components/Button';
import { useIsOnline } from '../../../shared/hooks/useDevice';

export const BookVisitButton = () => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <Button
      title={isOnline ? 'Book a visit' : 'Booking needs a connection'}
      icon={CalendarPlus}
      disabled={!isOnline}
      onPress={() => navigation.navigate('Services')}
    />
  );
};
