import { LEAD_HOURS } from '@andante/contract/booking';
import type { BookingChange, Suggestion } from '@andante/contract/chat';
import {
  MODE_NAMES,
  type ServiceId,
  SERVICES,
} from '@andante/contract/services';
import { addHours } from '@andante/contract/time';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { CategoryArch } from '../../../components/Arches';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useShareOfRow } from '../../../components/textScale';
import { useCatalog } from '../../../network/catalog';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useUser } from '../../../shared/hooks/useUser';
import { useServices } from '../../../shared/services/services';
import { radii } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';
import { formatMoment } from '../../../utils/dates';
import { formatPrice } from '../../../utils/words';
import { useStartBooking } from '../booking/useStartBooking';

interface Props {
  kind: string;
  serviceId: ServiceId;
  facts: (string | undefined)[];
  onPress?(): void;
}

const VisitCard = ({ kind, serviceId, facts, onPress }: Props) => {
  const styles = useStyles();
  const share = useShareOfRow();
  const { name, category } = SERVICES[serviceId];

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={10} wrap>
        <CategoryArch category={category} size={48} />
        <Column style={share}>
          <Text variant="captionStrong" tint={category}>
            {kind}
          </Text>
          <Text variant="label">{name}</Text>
          <Text color="muted">{facts.filter(Boolean).join('\n')}</Text>
        </Column>
        {onPress && <Icon icon={ChevronRight} color="primaryInk" />}
      </Row>
    </Card>
  );
};

/** Opens the visit's times for the member, or Confirm while an agreed time can still be booked. */
export const SuggestionCard = ({
  suggestion: { serviceId, opening },
}: {
  suggestion: Suggestion;
}) => {
  const { role } = useUser();
  const { clock } = useServices();
  const deviceZone = useDeviceZone();
  const startBooking = useStartBooking();
  const { data: catalog } = useCatalog();
  const service = catalog?.services.find(({ id }) => id === serviceId);
  const place = catalog?.locations.find(({ id }) => id === opening?.locationId);

  const open = () => {
    const earliest = addHours(clock.now(), LEAD_HOURS);
    const isAhead = opening && new Date(opening.start) >= earliest;
    startBooking(isAhead ? { serviceId, opening } : { serviceId });
  };

  return (
    <VisitCard
      kind="Suggested visit"
      serviceId={serviceId}
      facts={[
        service &&
          `${service.durationMin} min · ${formatPrice(service.priceCents)}`,
        opening && formatMoment(opening.start, place?.timezone ?? deviceZone),
        opening && (place?.name ?? MODE_NAMES[opening.mode]),
      ]}
      onPress={role === 'member' ? open : undefined}
    />
  );
};

const CHANGE_NAMES: Record<BookingChange['change'], string> = {
  booked: 'Visit booked',
  moved: 'Visit moved',
  cancelled: 'Visit cancelled',
  fee_waived: 'Late fee waived',
};

export const BookingCard = ({ booking }: { booking: BookingChange }) => {
  const navigation = useNavigation();
  const deviceZone = useDeviceZone();
  const { location, visitId } = booking;

  return (
    <VisitCard
      kind={CHANGE_NAMES[booking.change]}
      serviceId={booking.serviceId}
      facts={[
        formatMoment(booking.start, location?.timezone ?? deviceZone),
        `${booking.providerName} · ${location?.name ?? MODE_NAMES.virtual}`,
      ]}
      onPress={() => navigation.navigate('Visit', { visitId })}
    />
  );
};

const useStyles = themedStyles(({ colors }) => ({
  card: {
    padding: 10,
    marginVertical: 4,
    borderRadius: radii.control,
    backgroundColor: colors.ground,
  },
}));
