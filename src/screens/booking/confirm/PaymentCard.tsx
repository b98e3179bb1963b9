import CreditCard from 'lucide-react-native/icons/credit-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Link } from '../../../components/Link';
import { ListRow } from '../../../components/ListRow';
import { NotLoaded } from '../../../components/QueryState';
import { useToday } from '../../../shared/hooks/useNow';
import { AmountLine } from '../../common/booking/AmountLine';
import { cardName } from '../../common/booking/bookingWords';
import { describeExpiry } from '../payments/cardRules';
import type { CardChoice } from './useCardChoice';

const ChosenCard = ({
  cards: { query, chosen },
  onChange,
}: {
  cards: CardChoice;
  onChange?(): void;
}) => {
  const today = useToday();

  if (!query.data) {
    return (
      <View style={styles.line}>
        <NotLoaded query={query} compact />
      </View>
    );
  }
  if (!chosen) {
    return (
      <ListRow
        title={
          query.data.length > 0
            ? 'The saved card has expired'
            : 'No card saved yet'
        }
        leading={<IconTile icon={CreditCard} tint="neutral" />}
      />
    );
  }
  return (
    <ListRow
      title={cardName(chosen)}
      subtitle={describeExpiry(chosen, today)}
      leading={<IconTile icon={CreditCard} />}
      trailing={
        onChange && (
          <Link title="Change" label="Change card" onPress={onChange} />
        )
      }
    />
  );
};

interface Props {
  /** Null when the clinic bills the member. */
  cards: CardChoice | null;
  priceCents: number;
  onChange?(): void;
}

export const PaymentCard = ({ cards, priceCents, onChange }: Props) => (
  <ListCard>
    {cards ? (
      <ChosenCard cards={cards} onChange={onChange} />
    ) : (
      <ListRow
        title="Billed by the clinic"
        subtitle="Nothing to pay in the app"
        leading={<IconTile icon={ReceiptText} />}
      />
    )}
    <View style={styles.line}>
      <AmountLine
        title={cards ? 'Total today' : 'Total'}
        cents={priceCents}
        isTotal
      />
    </View>
  </ListCard>
);

const styles = StyleSheet.create({ line: { paddingVertical: 14 } });
