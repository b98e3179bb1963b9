import { Header } from '../../../components/Header';
import { NotLoaded } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useCatalog } from '../../../network/catalog';
import { ClinicBill } from './ClinicBill';
import { SavedCards } from './SavedCards';

export const PaymentMethodsScreen = () => {
  const catalog = useCatalog();

  if (!catalog.data) {
    return (
      <Screen header={<Header title="Payments" />}>
        <NotLoaded query={catalog} />
      </Screen>
    );
  }
  return catalog.data.billing === 'card' ? (
    <SavedCards />
  ) : (
    <ClinicBill clinic={catalog.data.clinic} />
  );
};
