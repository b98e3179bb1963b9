import { comfortOf } from '@andante/contract/preparation';
import { MODE_NAMES } from '@andante/contract/services';
import { hasEnded, isWaiting, zoneOfVisit } from '@andante/contract/visitRules';
import type { Visit } from '@andante/contract/visits';
import type { StaticScreenProps } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Video from 'lucide-react-native/icons/video';
import { Allergies } from '../../../components/Allergies';
import { BandIdentity } from '../../../components/BandIdentity';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconLine } from '../../../components/IconLine';
import { Column } from '../../../components/Layout';
import { Note } from '../../../components/Note';
import { allOf, NotLoaded } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { VisitStatusTag } from '../../../components/VisitStatusTag';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { GUTTER } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';
import { formatTime, formatTimeRange } from '../../../utils/dates';
import {
  ComfortWords,
  ReasonWords,
  StoryWords,
} from '../../common/preparation/OwnWords';
import { CallAlerts } from '../../common/visit/CallAlerts';
import { useVisitDay } from '../../common/visit/useVisitDay';
import { Cautions } from '../chart/Cautions';
import { BriefTopics } from './BriefTopics';
import { LastSummary } from './LastSummary';
import { RunningLateRow } from './RunningLateRow';
import { useWholeBrief } from './useWholeBrief';
import { VisitButtons } from './VisitButtons';
import { VisitStatusActions } from './VisitStatusActions';

const WhoAndWhen = ({ visit, age }: { visit: Visit; age?: number | null }) => {
  const styles = useStyles();
  const zone = zoneOfVisit(visit, useDeviceZone());
  const { nameDay } = useVisitDay();
  const { member, location } = visit;

  return (
    <Column gap={8} style={styles.band}>
      <BandIdentity
        name={member.name}
        facts={[member.pronouns, age]}
        tag={<VisitStatusTag status={visit.status} />}
      />
      <Column gap={4}>
        <IconLine icon={Calendar} color="onBand">
          {nameDay(visit)} · {formatTimeRange(visit.start, visit.end, zone)}
        </IconLine>
        <IconLine icon={location ? MapPin : Video} color="onBand">
          {visit.service.name} · {location?.name ?? MODE_NAMES[visit.mode]}
        </IconLine>
      </Column>
    </Column>
  );
};

const Arrival = ({ visit }: { visit: Visit }) =>
  visit.location &&
  visit.arrivedAt &&
  isWaiting(visit) && (
    <Note icon={MapPinCheck} tint="accent">
      {visit.member.name} has been here since{' '}
      {formatTime(visit.arrivedAt, visit.location.timezone)}.
    </Note>
  );

export const VisitBriefScreen = ({
  route,
}: StaticScreenProps<{ visitId: string }>) => {
  const { visit, whole, hasMovedAway, queries } = useWholeBrief(
    route.params.visitId,
  );
  const frame = {
    header: <Header title="Visit brief" />,
    hero: visit && <WhoAndWhen visit={visit} age={whole?.age} />,
  };

  if (hasMovedAway) {
    return (
      <Screen header={frame.header}>
        <EmptyState
          title="This visit has moved"
          message="It’s no longer on your schedule."
        />
      </Screen>
    );
  }
  if (visit?.status === 'cancelled') {
    return (
      <Screen {...frame}>
        <EmptyState
          title="This visit was cancelled"
          message="There’s nothing to prepare."
        />
      </Screen>
    );
  }
  if (!visit || !whole) {
    return (
      <Screen {...frame}>
        <NotLoaded query={allOf(queries)} />
      </Screen>
    );
  }

  const { topics, preparation, allergies, lastVisit } = whole;
  return (
    <Screen
      {...frame}
      queries={queries}
      footer={<VisitButtons visit={visit} />}
    >
      <CallAlerts visit={visit} />
      <Arrival visit={visit} />
      <RunningLateRow visit={visit} />
      <Allergies allergies={allergies} />
      <BriefTopics visit={visit} topics={topics} />
      <ComfortWords
        comfort={comfortOf(preparation)}
        isForOneVisit={preparation.visitComfort !== null}
      />
      <Cautions memberId={visit.member.id} />
      <ReasonWords serviceId={visit.service.id} preparation={preparation} />
      <StoryWords story={preparation.story} />
      <LastSummary lastVisit={lastVisit} />
      {!hasEnded(visit) && <SectionHeader title="Visit status" />}
      <VisitStatusActions visit={visit} />
    </Screen>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  band: {
    paddingHorizontal: GUTTER,
    paddingBottom: 14,
    backgroundColor: colors.band,
  },
}));
