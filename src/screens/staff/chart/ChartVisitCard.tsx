import type { ChartVisit } from '@andante/contract/chart';
import { MODE_NAMES } from '@andante/contract/services';
import { zoneOfVisit } from '@andante/contract/visitRules';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet } from 'react-native';
import { CategoryArch } from '../../../components/Arches';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { VisitStatusTag } from '../../../components/VisitStatusTag';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { useUser } from '../../../shared/hooks/useUser';
import { formatNearMoment } from '../../../utils/dates';

/** Opens the visit's summary if one was sent, and otherwise the brief of the provider's own visit. */
export const ChartVisitCard = ({ visit }: { visit: ChartVisit }) => {
  const navigation = useNavigation();
  const zone = zoneOfVisit(visit, useDeviceZone());
  const now = useNow(60);
  const canOpen = useUser().id === visit.provider.id || visit.hasSummary;

  const open = () =>
    navigation.navigate(visit.hasSummary ? 'Summary' : 'VisitBrief', {
      visitId: visit.id,
    });

  return (
    <Card onPress={canOpen ? open : undefined} style={styles.card}>
      <Row gap={12}>
        <CategoryArch category={visit.service.category} size={44} />
        <Column fill>
          <Text variant="label">{visit.service.name}</Text>
          <Text color="muted">{formatNearMoment(visit.start, zone, now)}</Text>
          <Text variant="caption" color="muted">
            {visit.location?.name ?? MODE_NAMES[visit.mode]} ·{' '}
            {visit.provider.shortName}
          </Text>
          {visit.status !== 'booked' && (
            <Row wrap gap={6} style={styles.tags}>
              <VisitStatusTag status={visit.status} />
              {visit.hasSummary && <Tag title="Summary" icon={FileText} />}
            </Row>
          )}
        </Column>
        {canOpen && <Icon icon={ChevronRight} />}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  tags: { paddingTop: 6 },
});
