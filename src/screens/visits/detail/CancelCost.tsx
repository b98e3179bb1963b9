import { freeChangeDeadline } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Divider } from '../../../components/Card';
import { Note } from '../../../components/Note';
import { useUser } from '../../../shared/hooks/useUser';
import { formatMoment } from '../../../utils/dates';
import { AmountLine } from '../../common/booking/AmountLine';
import { howPaid } from '../../common/booking/bookingWords';

interface Props {
  visit: Visit;
  zone: string;
  isRefunded: boolean;
}

export const CancelCost = ({ visit, zone, isRefunded }: Props) => {
  const { member, payment } = visit;
  const who = useUser().id === member.id ? 'You' : member.name;
  if (!payment) {
    return null;
  }

  return (
    <>
      {isRefunded ? (
        <Note icon={ShieldCheck} title={`${who} will get a full refund.`}>
          {payment.card
            ? 'It goes back to the same card, and can take a few days to show.'
            : 'The visit comes off the clinic bill.'}
        </Note>
      ) : (
        <Note
          icon={CircleAlert}
          tint="danger"
          title={`${who} won’t get a refund.`}
        >
          {visit.nonRefundable
            ? 'This visit was moved after free changes had ended.'
            : `The time for free changes ended on ${formatMoment(freeChangeDeadline(visit.start), zone)}.`}
        </Note>
      )}
      <AmountLine title={howPaid(payment)} cents={payment.amountCents} />
      <Divider />
      <AmountLine
        title="Refund"
        cents={isRefunded ? payment.amountCents : 0}
        isTotal
      />
    </>
  );
};
