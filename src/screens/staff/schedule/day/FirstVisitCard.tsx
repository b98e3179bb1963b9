import type { DayVisit } from '@andante/contract/schedule';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { Avatar } from '../../../../components/Avatar';
import { Card, Divider } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Column, Row } from '../../../../components/Layout';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { radii } from '../../../../styles/spacing';
import { themedStyles } from '../../../../styles/theme';
import { countOf } from '../../../../utils/words';
import { CallAlerts } from '../../../common/visit/CallAlerts';
import { RunningLateRow } from '../../visit/RunningLateRow';
import { useStartTime } from '../../visit/useStartTime';
import { VisitButtons } from '../../visit/VisitButtons';
import { VisitStatusActions } from '../../visit/VisitStatusActions';
import { ProgressTag } from './ProgressTag';

const MAX_TOPICS_SHOWN = 3;

const Topics = ({ topics }: { topics: string[] }) => (
  <Row gap={10} align="flex-start" style={useStyles().topics}>
    <Icon icon={ListChecks} tint="primary" />
    <Column fill>
      <Row gap={0}>
        <Text variant="strong" tint="primary" fill>
          {topics.length > 0
            ? countOf(topics.length, 'topic')
            : 'No topics yet'}
        </Text>
        <Text variant="strong" tint="primary">
          Brief
        </Text>
        <Icon icon={ChevronRight} size={17} tint="primary" />
      </Row>
      {topics.slice(0, MAX_TOPICS_SHOWN).map((topic, position) => (
        <Text key={position} tint="primary" numberOfLines={2}>
          {topic}
        </Text>
      ))}
    </Column>
  </Row>
);

/** The person to see now, with what they want to talk about. */
export const FirstVisitCard = ({
  visit,
  isWaiting,
}: {
  visit: DayVisit;
  isWaiting: boolean;
}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { name, pronouns } = visit.member;
  const time = useStartTime(visit);
  const [showsStatuses, setShowsStatuses] = useState(false);

  return (
    <Card style={isWaiting && styles.waiting}>
      <Touchable
        accessibilityHint="Opens the brief"
        onPress={() => navigation.navigate('VisitBrief', { visitId: visit.id })}
        style={styles.summary}
      >
        <Row gap={12}>
          <Avatar name={name} size={48} tint="accent" />
          <Row fill wrap gap={6}>
            <Column style={styles.who}>
              <Text variant="subhead">
                {name}
                {pronouns ? <Text color="muted">{` ${pronouns}`}</Text> : null}
              </Text>
              <Text color="muted">{`${time} · ${visit.service.name}`}</Text>
              {visit.location && (
                <Text color="muted">{visit.location.name}</Text>
              )}
            </Column>
            <ProgressTag visit={visit} />
          </Row>
        </Row>
        <Topics topics={visit.topics} />
      </Touchable>
      <CallAlerts visit={visit} />
      <VisitButtons visit={visit} />
      <RunningLateRow visit={visit} />
      <Divider />
      <Touchable
        aria-expanded={showsStatuses}
        onPress={() => setShowsStatuses(!showsStatuses)}
        style={styles.disclosure}
      >
        <Row>
          <Text variant="strong" color="primaryInk" fill>
            Change status or cancel
          </Text>
          <Icon
            icon={showsStatuses ? ChevronUp : ChevronDown}
            color="primaryInk"
          />
        </Row>
      </Touchable>
      {showsStatuses && <VisitStatusActions visit={visit} />}
    </Card>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  waiting: { borderWidth: 2, borderColor: colors.accent, padding: 15 },
  summary: { gap: 12 },
  disclosure: { marginTop: -10, marginBottom: -12 },
  who: { flexGrow: 1, flexBasis: 150 },
  topics: {
    paddingVertical: 10,
    paddingHorizontal: 12,
    borderRadius: radii.control,
    backgroundColor: colors.primarySoft,
  },
}));
