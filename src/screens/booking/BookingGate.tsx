import type { Catalog, Service } from '@andante/contract/catalog';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { NotLoaded } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useCatalog } from '../../network/catalog';
import { useUser } from '../../shared/hooks/useUser';
import type { SlotsParams } from '../common/booking/bookingParams';

/** What is being booked, at which clinic, and where the member will be. */
export interface Booking {
  catalog: Catalog;
  service: Service;
  state: string;
}

interface Props {
  title: string;
  params: SlotsParams;
  children(booking: Booking): ReactNode;
}

/** Stands in for a booking screen until the catalog is here, and when the service has been withdrawn. */
export const BookingGate = ({ title, params, children }: Props) => {
  const navigation = useNavigation();
  const user = useUser();
  const query = useCatalog();
  const { forMember } = params;
  const catalog = query.data;
  const service = catalog?.services.find(({ id }) => id === params.serviceId);

  if (catalog && service) {
    const state = params.state ?? (forMember ?? user).state ?? '';
    return children({ catalog, service, state });
  }
  return (
    <Screen header={<Header title={title} />}>
      {catalog ? (
        <EmptyState
          title="No longer offered"
          message="The clinic doesn’t offer this visit now."
        >
          <Button
            title="See other visits"
            onPress={() =>
              navigation.navigate('Services', { forMember }, { pop: true })
            }
          />
        </EmptyState>
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
};
