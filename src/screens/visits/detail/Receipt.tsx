import type { Payment } from '@andante/contract/payments';
import { dayIn } from '@andante/contract/time';
import { useNavigation } from '@react-navigation/native';
import { Card, Divider } from '../../../components/Card';
import { Link } from '../../../components/Link';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useIsMember } from '../../../shared/hooks/useUser';
import { formatFullDay } from '../../../utils/dates';
import { AmountLine } from '../../common/booking/AmountLine';
import { howPaid, howRefunded } from '../../common/booking/bookingWords';

export const Receipt = ({
  payment,
  isCancelled,
}: {
  payment: Payment;
  isCancelled: boolean;
}) => {
  const navigation = useNavigation();
  const isMember = useIsMember();
  const zone = useDeviceZone();
  const { id, amountCents, createdAt, refundedAt } = payment;
  const refund = howRefunded(payment);
  const dayOf = (time: string) => formatFullDay(dayIn(time, zone));

  return (
    <Card>
      <SectionHeader title="Receipt">
        {isMember && (
          <Link
            title={payment.card ? 'Your cards' : 'Your bill'}
            onPress={() => navigation.navigate('PaymentMethods')}
          />
        )}
      </SectionHeader>
      <AmountLine title={howPaid(payment)} cents={amountCents} />
      {refund && <AmountLine title={refund} cents={-amountCents} />}
      {isCancelled && !refund && (
        <AmountLine title="No refund: cancelled late" cents={0} />
      )}
      <Divider />
      <AmountLine title="Total" cents={refund ? 0 : amountCents} isTotal />
      <Text variant="caption" color="muted" selectable>
        Ref. {id.slice(0, 8).toUpperCase()} · Booked {dayOf(createdAt)}
        {refundedAt && `\nReturned ${dayOf(refundedAt)}`}
      </Text>
    </Card>
  );
};
