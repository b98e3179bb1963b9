import { minutesBetween } from '@andante/contract/time';
import { canJoin, zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { CategoryArch } from '../../components/Arches';
import { Column, Row, SplitRow } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { VisitStatusTag } from '../../components/VisitStatusTag';
import { useDeviceZone } from '../../shared/hooks/useDevice';
import { useNow } from '../../shared/hooks/useNow';
import { formatNearMoment, zoneAbbreviation } from '../../utils/dates';
import { VisitDayActions } from '../common/visit/VisitDayActions';

export const NextVisit = ({ visit }: { visit: Visit }) => {
  const navigation = useNavigation();
  const now = useNow();
  const deviceZone = useDeviceZone();
  const zone = zoneOfVisit(visit, deviceZone);
  const { start, end, service, location } = visit;

  return (
    <>
      <SplitRow
        end={
          canJoin(visit, now) ? (
            <Tag title="Ready to join" tint="accent" icon={Video} />
          ) : (
            <VisitStatusTag status={visit.status} />
          )
        }
      >
        <Text color="muted">Your next visit</Text>
      </SplitRow>
      <Touchable
        onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
      >
        <Row gap={14}>
          <CategoryArch category={service.category} size={56} />
          <Column fill>
            <Text variant="heading">
              {formatNearMoment(start, zone, now)}
              {zone !== deviceZone && ` ${zoneAbbreviation(start, zone)}`}
            </Text>
            <Text color="muted">
              {service.name} · {location?.name ?? 'Virtual'} ·{' '}
              {minutesBetween(start, end)}&nbsp;min
            </Text>
            <Text color="muted">{visit.provider.name}</Text>
          </Column>
        </Row>
      </Touchable>
      <VisitDayActions visit={visit} />
    </>
  );
};
