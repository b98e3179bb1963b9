import { NotLoadedScreen } from '../../../components/NotLoadedScreen';
import { useCatalog } from '../../../network/catalog';
import { ClinicBill } from './ClinicBill';
import { SavedCards } from './SavedCards';

export const PaymentMethodsScreen = () => {
  const catalog = useCatalog();

  if (!catalog.data) {
    return <NotLoadedScreen title="Payments" query={catalog} />;
  }
  return catalog.data.billing === 'card' ? (
    <SavedCards />
  ) : (
    <ClinicBill clinic={catalog.data.clinic} />
  );
};
