import { isUpcoming, joinOpensAt } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { View } from 'react-native';
import { CategoryArch } from '../../../components/Arches';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { VisitStatusTag } from '../../../components/VisitStatusTag';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { GUTTER } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';
import { formatTime } from '../../../utils/dates';
import { TimeAndPlace } from '../../common/visit/TimeAndPlace';

export const VisitBand = ({ visit }: { visit: Visit }) => {
  const styles = useStyles();
  const now = useNow();
  const zone = useDeviceZone();
  const opensAt = joinOpensAt(visit);
  const isBeforeJoin = isUpcoming(visit, now) && now < opensAt;

  return (
    <View style={styles.band}>
      <Row gap={12} wrap>
        <CategoryArch category={visit.service.category} />
        <Column style={styles.names}>
          <Text variant="heading" role="heading" color="onBand">
            {visit.service.name}
          </Text>
          <Text color="onBandMuted">with {visit.provider.name}</Text>
        </Column>
        <VisitStatusTag status={visit.status} />
      </Row>
      <TimeAndPlace
        visit={visit}
        color="onBand"
        virtualDetail={
          isBeforeJoin
            ? `Join opens at ${formatTime(opensAt, zone)}`
            : 'Video call in the app'
        }
      />
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  band: {
    gap: 12,
    paddingHorizontal: 20,
    paddingTop: 2,
    paddingBottom: GUTTER,
    backgroundColor: colors.band,
  },
  // With less room than this, the status moves to a line of its own.
  names: { flexGrow: 1, flexBasis: 150 },
}));
