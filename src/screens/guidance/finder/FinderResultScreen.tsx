import type { Suggestion } from '@andante/contract/guidance/finder/steps';
import { SERVICE_PAGES } from '@andante/contract/guidance/servicePages';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Hand from 'lucide-react-native/icons/hand';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { AskCoordinatorButton } from '../AskCoordinatorButton';
import { Availability } from '../service/Availability';
import { BookingBar } from '../service/BookingBar';
import { BeforeBookingNote } from '../service/BeforeBookingNote';
import { Fact } from '../service/Fact';
import { ServiceHero } from '../service/ServiceHero';
import { useServiceBooking } from '../service/useServiceBooking';
import { FinderHeader } from './FinderHeader';

export type FinderResultParams = {
  suggestion: Suggestion;
  number: number;
};

export const FinderResultScreen = ({
  route,
}: StaticScreenProps<FinderResultParams>) => {
  const { suggestion, number } = route.params;
  const { serviceId, reason } = suggestion;
  const navigation = useNavigation();
  const booking = useServiceBooking({ serviceId, suggestion });

  return (
    <Screen
      header={<FinderHeader number={number} isFinished />}
      hero={<ServiceHero booking={booking} lead="This fits what you told us" />}
      footer={booking.hasAction && <BookingBar booking={booking} />}
      queries={booking.queries}
    >
      <ListCard>
        <Fact icon={Compass} title="Why this visit" lines={[reason]} />
        <Fact
          icon={Hand}
          title="Will there be an exam?"
          lines={[SERVICE_PAGES[serviceId].exam]}
        />
      </ListCard>
      <Availability booking={booking} />
      <BeforeBookingNote serviceId={serviceId} />
      <Button
        title="More about this visit"
        variant="soft"
        onPress={() =>
          navigation.navigate('Service', { serviceId, suggestion })
        }
      />
      {booking.canBook && <AskCoordinatorButton variant="text" />}
      <Text color="muted" centered>
        This is a suggestion, not a diagnosis.
      </Text>
    </Screen>
  );
};
