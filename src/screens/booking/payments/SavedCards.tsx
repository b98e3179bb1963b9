import type { PaymentMethod } from '@andante/contract/payments';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { emptyRecordsArt } from '../../../assets/art/scenes';
import { Button, ButtonRow } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconTile } from '../../../components/Icon';
import { Column, Row, SplitRow } from '../../../components/Layout';
import { ErrorNote } from '../../../components/Note';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import {
  useCards,
  useChooseDefaultCard,
  useRemoveCard,
} from '../../../network/payments';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { useToday } from '../../../shared/hooks/useNow';
import { cardName } from '../../common/booking/bookingWords';
import { AddCardForm } from './AddCardForm';
import { describeExpiry, hasExpired } from './cardRules';

const SavedCard = ({
  card,
  onRemove,
}: {
  card: PaymentMethod;
  onRemove(): void;
}) => {
  const today = useToday();
  const chooseDefault = useChooseDefaultCard();
  const isExpired = hasExpired(card, today);
  const name = cardName(card);

  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={CreditCard} />
        <Column fill>
          <SplitRow end={card.isDefault && <Tag title="Default" />}>
            <Text variant="label">{name}</Text>
            <Text color={isExpired ? 'danger' : 'muted'}>
              {describeExpiry(card, today)}
            </Text>
          </SplitRow>
        </Column>
      </Row>
      <ErrorNote error={chooseDefault.error} />
      <ButtonRow>
        {!card.isDefault && !isExpired && (
          <Button
            fill
            compact
            title="Make default"
            label={`Make default: ${name}`}
            variant="soft"
            busy={chooseDefault.isPending}
            onPress={() => chooseDefault.mutate(card.id)}
          />
        )}
        <Button
          fill
          compact
          title="Remove"
          label={`Remove ${name}`}
          variant="danger"
          onPress={onRemove}
        />
      </ButtonRow>
    </Card>
  );
};

const RemoveCardSheet = ({
  card,
  onClose,
}: {
  card: PaymentMethod;
  onClose(): void;
}) => {
  const remove = useRemoveCard();

  return (
    <ConfirmSheet
      title="Remove this card?"
      subtitle={cardName(card)}
      message="Visits that you’ve paid for stay booked, and any refund still goes to this card."
      keepTitle="Keep card"
      confirmTitle="Remove card"
      busy={remove.isPending}
      error={remove.error}
      onConfirm={() => remove.mutate(card.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

export const SavedCards = () => {
  const query = useCards();
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);
  const [removing, setRemoving] = useState<PaymentMethod | null>(null);

  return (
    <Screen
      header={<Header title="Payment methods" />}
      queries={[query]}
      footer={
        <Button
          title={isOnline ? 'Add a card' : 'Adding a card needs a connection'}
          icon={Plus}
          disabled={!isOnline}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <QueryState query={query}>
        {cards =>
          cards.length === 0 ? (
            <EmptyState
              art={emptyRecordsArt}
              title="No cards saved"
              message="Add one now or when you book. It’s charged only when you confirm a visit."
            />
          ) : (
            cards.map(card => (
              <SavedCard
                key={card.id}
                card={card}
                onRemove={() => setRemoving(card)}
              />
            ))
          )
        }
      </QueryState>
      {isAdding && (
        <AddCardForm onAdded={() => setIsAdding(false)}>
          {form => <Sheet {...form} onClose={() => setIsAdding(false)} />}
        </AddCardForm>
      )}
      {removing && (
        <RemoveCardSheet card={removing} onClose={() => setRemoving(null)} />
      )}
    </Screen>
  );
};
