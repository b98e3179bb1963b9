import type { PayInput } from '@andante/contract/booking';
import type { Visit } from '@andante/contract/visits';
import { useEffect, useEffectEvent, useState } from 'react';
import { type PayRequest, usePayForHold } from '../../../network/booking';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { hasCode, isRefusal } from '../../../utils/apiError';
import { useHold, type WantedTime } from './useHold';

const ASK_AGAIN_MS = 2000;

export type Stage =
  | 'holding'
  | 'not_held'
  | 'held'
  | 'paying'
  | 'confirming'
  | 'declined'
  | 'expired';

/** The way from a wanted time to a booked visit. */
export const useCheckout = (
  time: WantedTime,
  onBooked: (visit: Visit) => void,
) => {
  const isOnline = useIsOnline();
  const hold = useHold(time);
  const payment = usePayForHold();
  const [unanswered, setUnanswered] = useState<PayRequest | null>(null);

  const send = (request: PayRequest) =>
    payment.mutate(request, {
      onSuccess: ({ outcome, visit }) =>
        outcome === 'booked' ? onBooked(visit) : setUnanswered(request),
      onError: error => setUnanswered(isRefusal(error) ? null : request),
    });
  const askAgain = useEffectEvent(send);

  // A payment with no answer may have gone through. Repeating it finds out, and never charges twice.
  useEffect(() => {
    if (unanswered && isOnline && !payment.isPending) {
      const timer = setInterval(() => askAgain(unanswered), ASK_AGAIN_MS);
      return () => clearInterval(timer);
    }
  }, [unanswered, isOnline, payment.isPending]);

  const currentStage = (): Stage => {
    if (!hold.current) {
      return hold.error ? 'not_held' : 'holding';
    }
    if (unanswered) {
      return 'confirming';
    }
    if (hasCode(payment.error, 'payment_declined')) {
      return 'declined';
    }
    if (hasCode(payment.error, 'hold_expired')) {
      return 'expired';
    }
    return payment.isPending || payment.isSuccess ? 'paying' : 'held';
  };
  const stage = currentStage();

  const holdAgain = () => {
    payment.reset();
    return hold.take();
  };

  /** A declined payment gave up its hold, so the next try takes a new one. It pays only the price that was shown. */
  const pay = async (input: PayInput) => {
    const held = stage === 'declined' ? await holdAgain() : hold.current;
    if (held && held.visit.priceCents === hold.current?.visit.priceCents) {
      send({ ...input, holdId: held.visit.id });
    }
  };

  return {
    stage,
    hold: hold.current,
    error: hold.error ?? payment.error,
    triedCardId: payment.variables?.paymentMethodId,
    holdAgain,
    pay,
  };
};

export type CheckoutState = ReturnType<typeof useCheckout>;
