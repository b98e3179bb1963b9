import { Button } from '../../../components/Button';
import { Column, SplitRow } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../shared/hooks/useDevice';
import { formatPrice } from '../../../utils/words';
import { AskCoordinatorButton } from '../AskCoordinatorButton';
import type { ServiceBooking } from './useServiceBooking';

export const BookingBar = ({ booking }: { booking: ServiceBooking }) => {
  const isOnline = useIsOnline();
  const { offer, catalog, book } = booking;
  if (!offer || offer.isTooYoung) {
    return <AskCoordinatorButton variant="primary" />;
  }

  const howPaid =
    catalog.data?.billing === 'clinic'
      ? 'Billed by the clinic'
      : 'Paid when you book';
  return (
    <SplitRow
      end={
        <Button title="See times" fill disabled={!isOnline} onPress={book} />
      }
    >
      <Column accessible>
        <Text variant="title" role="none">
          {formatPrice(offer.service.priceCents)}
        </Text>
        <Text color="muted">{isOnline ? howPaid : 'Go online to book'}</Text>
      </Column>
    </SplitRow>
  );
};
