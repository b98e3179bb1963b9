import type { DeletionPlan } from '@andante/contract/deletion';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment } from 'react';
import { Card, Divider } from '../../../components/Card';
import { IconLine } from '../../../components/IconLine';
import { Column } from '../../../components/Layout';
import { SectionHeader } from '../../../components/SectionHeader';
import { countOf, formatPrice } from '../../../utils/words';
import { AmountLine } from '../../common/booking/AmountLine';
import { VisitLine } from '../VisitLine';

const refundTerms = (visit: DeletionPlan['visits'][number]) => {
  const price = formatPrice(visit.priceCents);

  if (visit.status === 'held') {
    return `We’re still confirming this ${price}. If it goes through, it’s refunded.`;
  }
  if (visit.isRefunded) {
    return visit.payment?.card
      ? `${price} goes back to your card.`
      : `${price} comes off your clinic bill.`;
  }
  return visit.licenseMismatch
    ? `${price} isn’t refunded, unless you ask your coordinator to cancel it first.`
    : `${price} isn’t refunded. Free changes have ended.`;
};

export const CancelledVisits = ({ plan }: { plan: DeletionPlan }) => {
  if (plan.visits.length === 0) {
    return (
      <Card>
        <IconLine icon={CalendarX}>
          You have no upcoming visits to cancel.
        </IconLine>
      </Card>
    );
  }

  return (
    <Card>
      <SectionHeader
        title={`${countOf(plan.visits.length, 'visit')} will be cancelled`}
      />
      {plan.visits.map(visit => (
        <Fragment key={visit.id}>
          <Column>
            <VisitLine visit={visit} />
            <IconLine
              icon={visit.isRefunded ? ShieldCheck : CircleAlert}
              color={visit.isRefunded ? 'primaryInk' : 'danger'}
            >
              {refundTerms(visit)}
            </IconLine>
          </Column>
          <Divider />
        </Fragment>
      ))}
      <AmountLine title="Refund" cents={plan.refundedCents} isTotal />
    </Card>
  );
};
