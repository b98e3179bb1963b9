import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { RadioRow } from '../../../components/Choices';
import { IconTile } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { useToday } from '../../../shared/hooks/useNow';
import { cardName } from '../../common/booking/bookingWords';
import { AddCardForm } from '../payments/AddCardForm';
import { describeExpiry } from '../payments/cardRules';
import type { CardChoice } from './useCardChoice';

interface Props {
  cards: CardChoice;
  canAdd: boolean;
  onClose(): void;
}

export const CardSheet = ({ cards, canAdd, onClose }: Props) => {
  const today = useToday();
  const [isAdding, setIsAdding] = useState(canAdd && cards.usable.length === 0);

  /** Null goes back to the default, which a new card becomes. */
  const choose = (cardId: string | null) => {
    cards.choose(cardId);
    onClose();
  };

  const savedCards = {
    title: 'Pay with',
    children: (
      <>
        <Column role="radiogroup">
          {cards.usable.map(card => (
            <RadioRow
              key={card.id}
              title={cardName(card)}
              subtitle={describeExpiry(card, today)}
              leading={<IconTile icon={CreditCard} />}
              checked={card.id === cards.chosen?.id}
              onChange={() => choose(card.id)}
            />
          ))}
        </Column>
        {canAdd && (
          <Button
            title="Add a card"
            icon={Plus}
            variant="soft"
            onPress={() => setIsAdding(true)}
          />
        )}
      </>
    ),
  };

  return (
    <AddCardForm onAdded={() => choose(null)}>
      {form => <Sheet {...(isAdding ? form : savedCards)} onClose={onClose} />}
    </AddCardForm>
  );
};
