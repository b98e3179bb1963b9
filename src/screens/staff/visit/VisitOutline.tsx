import type { ChartVisit } from '@andante/contract/chart';
import { MODE_NAMES } from '@andante/contract/services';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet } from 'react-native';
import { CategoryArch } from '../../../components/Arches';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { VisitStatusTag } from '../../../components/VisitStatusTag';
import { useVisitDay } from '../../common/visit/useVisitDay';
import { useStartTime } from './useStartTime';

interface Props {
  visit: Omit<ChartVisit, 'hasSummary'>;
  hasSummary?: boolean;
  onPress?(): void;
}

/** A row for one of a member's visits: what, when, with whom and where. */
export const VisitOutline = ({ visit, hasSummary, onPress }: Props) => {
  const { nameDay } = useVisitDay();
  const time = useStartTime(visit);
  const place = visit.location?.name ?? MODE_NAMES[visit.mode];

  const row = (
    <Row gap={12} style={styles.row}>
      <CategoryArch category={visit.service.category} size={44} />
      <Column fill>
        <Text variant="label">{visit.service.name}</Text>
        <Text color="muted">{`${nameDay(visit)} at ${time}`}</Text>
        <Text color="muted">{`${visit.provider.shortName} · ${place}`}</Text>
        {visit.status !== 'booked' && (
          <Row wrap gap={6} style={styles.tags}>
            <VisitStatusTag status={visit.status} />
            {hasSummary && <Tag title="Summary" icon={FileText} />}
          </Row>
        )}
      </Column>
      {onPress && <Icon icon={ChevronRight} />}
    </Row>
  );

  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
};

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  tags: { paddingTop: 6 },
});
