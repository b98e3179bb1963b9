import { formatMoney, formatPhone } from '@andante/contract/formats';
import type { Clinic } from '@andante/contract/catalog';
import type { Bill } from '@andante/contract/payments';
import { dayIn } from '@andante/contract/time';
import { useNavigation } from '@react-navigation/native';
import { emptyRecordsArt } from '../../../assets/art/scenes';
import { Card, ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useBill } from '../../../network/payments';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { formatFullDay } from '../../../utils/dates';
import { AmountLine } from '../../common/booking/AmountLine';

const BillEntry = ({ entry }: { entry: Bill['entries'][number] }) => {
  const navigation = useNavigation();
  const day = formatFullDay(dayIn(entry.createdAt, useDeviceZone()));

  return (
    <ListRow
      title={entry.serviceName}
      subtitle={`${entry.amountCents < 0 ? 'Credited' : 'Billed'} ${day}`}
      value={formatMoney(entry.amountCents)}
      onPress={() => navigation.navigate('Visit', { visitId: entry.visitId })}
    />
  );
};

export const ClinicBill = ({ clinic }: { clinic: Clinic }) => {
  const query = useBill();

  return (
    <Screen header={<Header title="Your clinic bill" />} queries={[query]}>
      <QueryState query={query}>
        {({ totalCents, entries }) =>
          entries.length === 0 ? (
            <EmptyState
              art={emptyRecordsArt}
              title="Nothing billed yet"
              message="The clinic bills you for each visit that you book, so you don’t need a card here."
            />
          ) : (
            <>
              <Card>
                <AmountLine
                  title="Billed by the clinic"
                  cents={totalCents}
                  isTotal
                />
                <Text color="muted">
                  For your balance, call {formatPhone(clinic.phone)}. Payments
                  that you’ve made to the clinic don’t show here.
                </Text>
              </Card>
              <ListCard>
                {entries.map(entry => (
                  <BillEntry key={entry.id} entry={entry} />
                ))}
              </ListCard>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
};
