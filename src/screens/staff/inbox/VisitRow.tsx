import { zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { CategoryArch } from '../../../components/Arches';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { VisitStatusTag } from '../../../components/VisitStatusTag';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { formatMoment } from '../../../utils/dates';

/** Opens the visit, where a coordinator moves or cancels it, or waives its fee. */
export const VisitRow = ({
  visit,
  withStatus,
}: {
  visit: Visit;
  withStatus?: boolean;
}) => {
  const navigation = useNavigation();
  const zone = zoneOfVisit(visit, useDeviceZone());

  return (
    <Touchable
      onPress={() => navigation.navigate('Visit', { visitId: visit.id })}
    >
      <Row gap={12} style={styles.row}>
        <CategoryArch category={visit.service.category} size={44} />
        <Column fill>
          <Row wrap gap={6}>
            <Text variant="label">{visit.service.name}</Text>
            {withStatus && <VisitStatusTag status={visit.status} />}
          </Row>
          <Text color="muted">{formatMoment(visit.start, zone)}</Text>
          <Text color="muted">
            {visit.provider.shortName} · {visit.location?.name ?? 'Virtual'}
          </Text>
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: 12 } });
