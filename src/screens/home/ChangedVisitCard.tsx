import { zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useMarkChangeSeen } from '../../network/visits';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { formatMoment } from '../../utils/dates';
import { howRefunded } from '../common/booking/bookingWords';
import { useBookAgain } from '../common/booking/useBookAgain';

/** Stays on Home until the member has opened what staff moved or cancelled. */
export const ChangedVisitCard = ({ visit }: { visit: Visit }) => {
  const navigation = useNavigation();
  const markSeen = useMarkChangeSeen();
  const bookAgain = useBookAgain();
  const when = formatMoment(visit.start, zoneOfVisit(visit, useDeviceZone()));
  const what = `${visit.service.name} with ${visit.provider.shortName}`;
  const refund = visit.payment && howRefunded(visit.payment);
  const isCancelled = visit.status === 'cancelled';

  const rebook = () => {
    markSeen.mutate(visit.id);
    bookAgain(visit);
  };

  return (
    <Card tint="accent">
      <Row accessible gap={10} align="flex-start">
        <Icon icon={isCancelled ? CalendarX : CalendarClock} tint="accent" />
        <Column fill gap={2}>
          <Text variant="label">
            {isCancelled ? 'Your visit was cancelled' : 'Your visit was moved'}
          </Text>
          <Text tint="accent">
            {isCancelled ? `${what}, ${when}.` : `${what} is now on ${when}.`}
          </Text>
          {refund && (
            <Text variant="strong" tint="accent">
              {refund}
            </Text>
          )}
        </Column>
      </Row>
      <ButtonRow>
        <Button
          fill
          compact
          title="See details"
          variant="outline"
          onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
        />
        {isCancelled && <Button fill compact title="Rebook" onPress={rebook} />}
      </ButtonRow>
    </Card>
  );
};
