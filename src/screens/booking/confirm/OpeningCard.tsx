import type { Opening } from '@andante/contract/booking';
import { STATE_NAMES } from '@andante/contract/states';
import { addMinutes } from '@andante/contract/time';
import { CategoryArch } from '../../../components/Arches';
import { Card, Divider } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { whoAndWhere } from '../../common/booking/whoAndWhere';
import { TimeAndPlace } from '../../common/visit/TimeAndPlace';
import type { Booking } from '../BookingGate';

interface Props {
  booking: Booking;
  opening: Opening;
  durationMin: number;
}

export const OpeningCard = ({
  booking: { catalog, service, state },
  opening,
  durationMin,
}: Props) => {
  const { provider, location } = whoAndWhere(catalog, opening);
  const end = addMinutes(opening.start, durationMin).toISOString();

  return (
    <Card>
      <Row gap={12}>
        <CategoryArch category={service.category} size={48} />
        <Column fill>
          <Text variant="heading">{service.name}</Text>
          {provider && <Text color="muted">with {provider.name}</Text>}
        </Column>
      </Row>
      <Divider />
      <TimeAndPlace
        visit={{ start: opening.start, end, location }}
        virtualDetail={`Joining from ${STATE_NAMES[state]}`}
      />
    </Card>
  );
};
