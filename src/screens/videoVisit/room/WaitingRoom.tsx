import { expectedStart, isDelayed } from '@andante/contract/punctuality';
import { minutesBetween } from '@andante/contract/time';
import type { Visit } from '@andante/contract/visits';
import Clock from 'lucide-react-native/icons/clock';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { waitingArt } from '../../../assets/art/scenes';
import { AnnouncedText } from '../../../components/AnnouncedText';
import { Art } from '../../../components/Art';
import { Column } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useNow } from '../../../shared/hooks/useNow';
import { useIsMember } from '../../../shared/hooks/useUser';
import { GUTTER } from '../../../styles/spacing';
import { formatTime } from '../../../utils/dates';
import { countOf } from '../../../utils/words';
import { CallAlerts } from '../../common/visit/CallAlerts';
import { useOtherPerson } from '../useOtherPerson';
import { WhileYouWait } from './WhileYouWait';

const ART_SHARE_OF_SCREEN = 0.23;

const headline = (visit: Visit, name: string, isLate: boolean) => {
  if (isLate) {
    return `${name} is running about ${countOf(visit.delayMinutes, 'minute')} late`;
  }
  return visit.status === 'in_progress'
    ? `${name} has stepped away`
    : `Waiting for ${name}`;
};

export const WaitingRoom = ({ visit }: { visit: Visit }) => {
  const { height } = useWindowDimensions();
  const now = useNow();
  const zone = useDeviceZone();
  const isMember = useIsMember();
  const { shortName } = useOtherPerson(visit);
  const isLate = isMember && isDelayed(visit, now);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.room}
    >
      <Column gap={8} align="center" justify="center" style={styles.news}>
        <Art
          art={waitingArt}
          width="100%"
          height={height * ART_SHARE_OF_SCREEN}
        />
        {isLate && (
          <Tag
            title={`Now starting around ${formatTime(expectedStart(visit), zone)}`}
            icon={Clock}
            tint="accent"
          />
        )}
        <AnnouncedText variant="title" centered>
          {headline(visit, shortName, isLate)}
        </AnnouncedText>
        <Text variant="reading" color="muted" centered>
          {isLate &&
            `You’ll still get your full ${minutesBetween(visit.start, visit.end)} minutes.\n`}
          The call will connect by itself.
        </Text>
      </Column>
      {isMember ? (
        <WhileYouWait visit={visit} now={now} />
      ) : (
        <CallAlerts visit={visit} />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  room: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingBottom: 4 },
  news: { flexGrow: 1, paddingHorizontal: 8 },
});
