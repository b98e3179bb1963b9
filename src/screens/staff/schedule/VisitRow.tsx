import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconLine } from '../../../components/IconLine';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDay } from '../../../utils/dates';
import { useVisitDay } from '../../common/visit/useVisitDay';
import { useStartTime } from '../visit/useStartTime';

interface Props {
  visit: Visit;
  /** For a list that spans several days. */
  showsDay?: boolean;
  trailing?: ReactNode;
}

export const VisitRow = ({ visit, showsDay, trailing }: Props) => {
  const [clockTime, ...suffixes] = useStartTime(visit).split(/\s/);
  const day = useVisitDay().dayOf(visit);
  const { name, pronouns } = visit.member;
  const detail = showsDay ? formatDay(day) : pronouns;

  return (
    <Row style={styles.row}>
      <Column style={styles.time}>
        <Text variant="label">{clockTime}</Text>
        <Text variant="caption" color="muted">
          {suffixes.join(' ')}
        </Text>
      </Column>
      <Row fill wrap gap={6}>
        <Column style={styles.who}>
          <Text variant="label">{detail ? `${name} · ${detail}` : name}</Text>
          <IconLine icon={visit.location ? MapPin : Video}>
            {visit.service.name}
          </IconLine>
        </Column>
        {trailing}
      </Row>
    </Row>
  );
};

/** A row that opens the visit's brief. */
export const BriefRow = (props: Props) => {
  const navigation = useNavigation();
  const { id: visitId, location } = props.visit;

  return (
    <Touchable
      accessibilityHint={`${location ? `At ${location.name}` : 'Virtual'}. Opens the brief.`}
      onPress={() => navigation.navigate('VisitBrief', { visitId })}
    >
      <VisitRow {...props} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingVertical: 10 },
  time: { minWidth: 50 },
  who: { flexGrow: 1, flexBasis: 130 },
});
