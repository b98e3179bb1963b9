import type { Payment } from '@andante/contract/payments';
import { dayIn } from '@andante/contract/time';
import {
  canChangeForFree,
  freeChangeDeadline,
  isProviderLate,
} from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { formatDay, formatTime, zoneAbbreviation } from '../../../utils/dates';

/** "Visa ending 4242" */
export const cardName = (card: { brand: string; last4: string }): string =>
  `${card.brand} ending ${card.last4}`;

/** A visit on the clinic's bill has not been paid for, so it is never called paid. */
export const howPaid = ({ card }: Payment): string =>
  card ? `Paid with ${cardName(card)}` : 'Billed by the clinic';

/** Null when no refund is owed. */
export const howRefunded = ({ status, card }: Payment): string | null => {
  if (status === 'refund_due') {
    return card ? 'Refund on its way' : 'Credit on its way';
  }
  if (status === 'refunded') {
    return card
      ? `Refunded to ${cardName(card)}`
      : 'Credited to the clinic bill';
  }
  return null;
};

/** Whether a booked visit can still be changed for free, and until when. */
export const changeTerms = (visit: Visit, zone: string, now: Date): string => {
  if (isProviderLate(visit, now)) {
    return `${visit.provider.shortName} is running late, so changes are free`;
  }
  if (visit.licenseMismatch) {
    return 'A coordinator can change this visit for free';
  }

  const deadline = freeChangeDeadline(visit.start);
  const day = formatDay(dayIn(deadline, zone), 'MMM D');
  return canChangeForFree(visit, now)
    ? `Free changes until ${day} at ${formatTime(deadline, zone)} ${zoneAbbreviation(deadline, zone)}`
    : 'No refund if this visit is cancelled';
};
