import { MAX_REASON_LENGTH, payInput } from '@andante/contract/booking';
import { fieldErrors } from '@andante/contract/errors';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { CheckboxRow } from '../../../components/Choices';
import { TextField } from '../../../components/fields/TextField';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { useDraft } from '../../../shared/hooks/useDraft';
import { formatPrice } from '../../../utils/words';
import type { ConfirmParams } from '../../common/booking/bookingParams';
import type { Booking } from '../BookingGate';
import { CardSheet } from './CardSheet';
import { CheckoutFooter } from './CheckoutFooter';
import { HoldBar } from './HoldBar';
import { OpeningCard } from './OpeningCard';
import { PaymentCard } from './PaymentCard';
import { RefundTerms } from './RefundTerms';
import { SuggestInstead } from './SuggestInstead';
import { useCardChoice } from './useCardChoice';
import { useCheckout } from './useCheckout';
import { useConfirmExits } from './useConfirmExits';

export const Checkout = ({
  booking,
  params,
}: {
  booking: Booking;
  params: ConfirmParams;
}) => {
  const { catalog, service, state } = booking;
  const { opening, forMember, followUpOf } = params;
  const exits = useConfirmExits(params);
  const cards = useCardChoice(forMember?.id);
  const [reason, setReason] = useDraft(`booking-reason:${service.id}`);
  const [memberAgreed, setMemberAgreed] = useState(false);
  const [isChoosingCard, setIsChoosingCard] = useState(false);

  const checkout = useCheckout(
    {
      ...opening,
      serviceId: service.id,
      state,
      followUpOf,
      memberId: forMember?.id,
    },
    visit => {
      setReason('');
      exits.showBooked(visit);
    },
  );
  const { stage, hold } = checkout;
  const isUnderWay = stage === 'paying' || stage === 'confirming';
  const takesCards = catalog.billing === 'card';
  const lacksCard =
    takesCards && cards.query.data !== undefined && !cards.chosen;
  const priceCents = (hold?.visit ?? service).priceCents;
  const price = formatPrice(priceCents);
  const input = payInput.safeParse({
    paymentMethodId: cards.chosen?.id,
    reason,
    memberAgreed,
  });
  const isComplete =
    input.success &&
    (cards.chosen || !takesCards) &&
    (memberAgreed || !forMember);

  const mainAction = () => {
    if (lacksCard && forMember) {
      return <SuggestInstead member={forMember} params={params} />;
    }
    if (lacksCard) {
      return (
        <Button
          title="Add a card to book"
          icon={Plus}
          onPress={() => setIsChoosingCard(true)}
        />
      );
    }
    return (
      <Button
        title={
          takesCards
            ? `Confirm and pay ${price}`
            : `Confirm and book for ${price}`
        }
        icon={Lock}
        busy={stage === 'holding' || stage === 'paying'}
        disabled={!isComplete}
        onPress={() => input.data && checkout.pay(input.data)}
      />
    );
  };

  return (
    <Screen
      header={
        <>
          <Header
            title="Review and confirm"
            subtitle={forMember && `For ${forMember.name}`}
          />
          {hold && (stage === 'held' || stage === 'paying') && (
            <HoldBar
              endsAt={hold.endsAt}
              onHoldAgain={stage === 'held' ? checkout.holdAgain : undefined}
            />
          )}
        </>
      }
      footer={
        <CheckoutFooter
          checkout={checkout}
          cardId={cards.chosen?.id}
          onChooseCard={() => setIsChoosingCard(true)}
          onChooseTime={exits.chooseAnotherTime}
          onLeave={exits.leave}
        >
          {forMember && !lacksCard && (
            <CheckboxRow
              title={`${forMember.name} agreed to this time and the ${price} charge`}
              checked={memberAgreed}
              disabled={isUnderWay}
              onChange={setMemberAgreed}
            />
          )}
          {mainAction()}
        </CheckoutFooter>
      }
    >
      <OpeningCard
        booking={booking}
        opening={opening}
        durationMin={service.durationMin}
      />
      {/* Near the top, so that a small phone shows it before anyone pays. */}
      <RefundTerms booking={booking} opening={opening} />
      {!forMember && (
        <TextField
          label="Reason for your visit"
          note="Optional"
          placeholder="As much or as little as you like"
          lines={3}
          limit={MAX_REASON_LENGTH}
          value={reason}
          error={input.error && fieldErrors(input.error).reason}
          readOnly={isUnderWay}
          onChangeText={setReason}
        />
      )}
      <PaymentCard
        cards={takesCards ? cards : null}
        priceCents={priceCents}
        onChange={isUnderWay ? undefined : () => setIsChoosingCard(true)}
      />
      {isChoosingCard && (
        <CardSheet
          cards={cards}
          canAdd={!forMember}
          onClose={() => setIsChoosingCard(false)}
        />
      )}
    </Screen>
  );
};
