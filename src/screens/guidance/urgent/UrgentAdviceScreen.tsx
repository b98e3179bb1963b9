import { needsOnboarding } from '@andante/contract/account';
import { mostUrgentFirst } from '@andante/contract/guidance/routing';
import {
  URGENT_NEEDS,
  type UrgentNeedId,
} from '@andante/contract/guidance/urgentNeeds';
import { SERVICES } from '@andante/contract/services';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { CategoryArch } from '../../../components/Arches';
import { ListCard } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../shared/redux/store';
import type { BookingFor } from '../../common/booking/bookingParams';
import { Section } from '../Section';
import { UrgentCard } from './UrgentCard';

export type UrgentAdviceParams = {
  needs: UrgentNeedId[];
  forMember?: BookingFor;
};

/** Opens signed out and offline too, so it fetches nothing. */
export const UrgentAdviceScreen = ({
  route,
}: StaticScreenProps<UrgentAdviceParams>) => {
  const navigation = useNavigation();
  const { forMember } = route.params;
  const needs = mostUrgentFirst(route.params.needs);
  const laterCare = needs.flatMap(id => URGENT_NEEDS[id].afterwards ?? []);
  const isMember = useAppSelector(
    ({ session: { user } }) =>
      user?.role === 'member' && !needsOnboarding(user),
  );
  const canBook = isMember || forMember !== undefined;

  return (
    <Screen header={<Header title="What to do now" />}>
      {needs.map(id => (
        <UrgentCard key={id} id={id} />
      ))}
      <Text color="muted" centered>
        Please don’t wait for a visit or a chat reply. This is general advice,
        not a diagnosis.
      </Text>
      {canBook && laterCare.length > 0 && (
        <Section title="Afterward, we’re here">
          <ListCard>
            {laterCare.map(serviceId => (
              <ListRow
                key={serviceId}
                title={SERVICES[serviceId].name}
                subtitle="Book a visit when you’re ready"
                leading={
                  <CategoryArch
                    category={SERVICES[serviceId].category}
                    size={44}
                  />
                }
                onPress={() =>
                  navigation.navigate('Service', { serviceId, forMember })
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
};
