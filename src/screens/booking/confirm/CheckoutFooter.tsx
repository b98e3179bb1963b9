import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { ErrorNote, Note } from '../../../components/Note';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { useIsMember } from '../../../shared/hooks/useUser';
import { hasCode, isRefusal } from '../../../utils/apiError';
import { useOpenChat } from '../../common/useOpenTab';
import type { CheckoutState } from './useCheckout';

interface Props {
  checkout: CheckoutState;
  /** The card that would be charged now. */
  cardId: string | undefined;
  onChooseCard(): void;
  onChooseTime(): void;
  onLeave(): void;
  /** The main action, for when nothing is in its way. */
  children: ReactNode;
}

const WayOnWithoutHold = ({
  checkout: { error, holdAgain },
  onChooseTime,
}: Props) => {
  const openChat = useOpenChat();
  const isMember = useIsMember();

  if (isMember && hasCode(error, 'too_young')) {
    return <Button title="Message your coordinator" onPress={openChat} />;
  }
  if (isRefusal(error) && !hasCode(error, 'payment_pending')) {
    return <Button title="Choose another time" onPress={onChooseTime} />;
  }
  return <Button title="Try again" onPress={holdAgain} />;
};

/** Says where the booking stands, and always offers a way on. */
export const CheckoutFooter = (props: Props) => {
  const { checkout, cardId, onChooseCard, onChooseTime, children } = props;
  const { stage, error } = checkout;
  const isOnline = useIsOnline();

  if (stage === 'confirming') {
    return (
      <>
        <Note
          icon={Hourglass}
          tint="accent"
          title="We’re still confirming this booking"
        >
          This screen updates by itself, and nothing is charged twice. If you
          leave, look for it among the upcoming visits.
        </Note>
        <Button
          title="Check back later"
          variant="soft"
          onPress={props.onLeave}
        />
      </>
    );
  }
  if (!isOnline && stage !== 'paying') {
    return (
      <Note icon={CloudOff} tint="neutral" title="Booking needs a connection">
        You can continue when you’re back online.
      </Note>
    );
  }
  if (stage === 'declined' && cardId !== checkout.triedCardId) {
    return children;
  }

  return (
    <>
      <ErrorNote error={error} />
      {stage === 'not_held' && <WayOnWithoutHold {...props} />}
      {stage === 'expired' && (
        <>
          <Button title="Hold this time again" onPress={checkout.holdAgain} />
          <Button
            title="Choose another time"
            variant="soft"
            onPress={onChooseTime}
          />
        </>
      )}
      {stage === 'declined' && (
        <Button
          title="Use another card"
          variant="soft"
          onPress={onChooseCard}
        />
      )}
      {stage !== 'not_held' && stage !== 'expired' && children}
    </>
  );
};
