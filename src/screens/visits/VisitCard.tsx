import { dayIn } from '@andante/contract/time';
import { zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import { StyleSheet } from 'react-native';
import { DateArch } from '../../components/Arches';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { VisitStatusTag } from '../../components/VisitStatusTag';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { formatDay, formatMoment, formatTimeRange } from '../../utils/dates';
import { VisitDayActions } from '../common/visit/VisitDayActions';

interface Props {
  visit: Visit;
  /** Shows its topics and the way in. */
  isNear: boolean;
  hasNews: boolean;
}

export const VisitCard = ({ visit, isNear, hasNews }: Props) => {
  const navigation = useNavigation();
  const zone = zoneOfVisit(visit, useDeviceZone());
  const { service, provider, location, start, end, status } = visit;
  const day = dayIn(start, zone);
  const place = location?.name ?? 'Virtual';

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${service.name}, ${formatMoment(start, zone)}, ${place}, ${provider.shortName}`}
        onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
      >
        <Row gap={12}>
          <DateArch
            day={day}
            tint={status === 'cancelled' ? 'neutral' : service.category}
          />
          <Column fill>
            <Text variant="label">{service.name}</Text>
            <Text>
              {formatDay(day, 'ddd')}, {formatTimeRange(start, end, zone)}
            </Text>
            <IconLine icon={location ? MapPin : Video}>
              {place} · {provider.shortName}
            </IconLine>
          </Column>
          <Icon icon={ChevronRight} />
        </Row>
      </Touchable>
      {(status !== 'booked' || hasNews) && (
        <Row wrap style={styles.tags}>
          <VisitStatusTag status={status} />
          {hasNews && <Tag title="New update" tint="accent" />}
        </Row>
      )}
      {isNear && <VisitDayActions visit={visit} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 14 },
  tags: { marginTop: -4, paddingLeft: 64 },
});
