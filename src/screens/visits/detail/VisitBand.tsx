import { isUpcoming, joinOpensAt } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import { View } from 'react-native';
import { CategoryArch } from '../../../components/Arches';
import { BandIdentity } from '../../../components/BandIdentity';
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
      <BandIdentity
        name={visit.service.name}
        picture={<CategoryArch category={visit.service.category} />}
        facts={[`with ${visit.provider.name}`]}
        tag={<VisitStatusTag status={visit.status} />}
      />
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
    paddingHorizontal: GUTTER,
    paddingTop: 2,
    paddingBottom: GUTTER,
    backgroundColor: colors.band,
  },
}));
