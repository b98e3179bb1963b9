import type { Payment } from '@andante/contract/payments';
import { dayIn } from '@andante/contract/time';
import { Card, Divider } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { formatFullDay } from '../../../utils/dates';
import { AmountLine } from '../../common/AmountLine';
import { howPaid, howRefunded } from '../../common/bookingWords';

export const Receipt = ({
  payment,
  isCancelled,
}: {
  payment: Payment;
  isCancelled: boolean;
}) => {
  const zone = useDeviceZone();
  const { id, amountCents, createdAt, refundedAt } = payment;
  const refund = howRefunded(payment);
  const dayOf = (time: string) => formatFullDay(dayIn(time, zone));

  return (
    <Card>
      <SectionHeader title="Receipt">
        {isCancelled && !refund && <Tag title="Not refunded" tint="neutral" />}
      </SectionHeader>
      <AmountLine title={howPaid(payment)} cents={amountCents} />
      {refund && <AmountLine title={refund} cents={-amountCents} />}
      <Divider />
      <AmountLine title="Total" cents={refund ? 0 : amountCents} isTotal />
      <Text variant="caption" color="muted" selectable>
        Ref. {id.slice(0, 8).toUpperCase()} · Booked {dayOf(createdAt)}
        {refundedAt && ` · Returned ${dayOf(refundedAt)}`}
      </Text>
    </Card>
  );
};
