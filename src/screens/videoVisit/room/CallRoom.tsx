import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pinned } from '../../../components/textScale';
import { useCountAsInCall } from '../../../shared/hooks/useIsInCall';
import { radii } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';
import type { CallState } from '../session/callSession';
import type { OwnMedia } from '../session/useOwnMedia';
import { CallControls } from './CallControls';
import { LeaveCallGuard } from './LeaveCallGuard';
import { OtherSide } from './OtherSide';
import { RoomHeader } from './RoomHeader';
import { SelfView } from './SelfView';
import { TopicsPanel } from './TopicsPanel';
import { WaitingRoom } from './WaitingRoom';

/** Brings back a member who opened another screen while waiting. */
const useReturnWhenTogether = (visitId: string, isTogether: boolean) => {
  const navigation = useNavigation();

  useEffect(() => {
    if (isTogether && !navigation.isFocused()) {
      navigation.navigate('VideoVisit', { visitId }, { pop: true });
    }
  }, [navigation, visitId, isTogether]);
};

interface Props {
  visit: Visit;
  call: CallState;
  media: OwnMedia;
}

export const CallRoom = ({ visit, call, media }: Props) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [wantsTopics, setWantsTopics] = useState<boolean | null>(null);

  const isTogether =
    call.other?.status === 'here' ||
    (call.other?.status === 'dropped' && call.remoteStream !== null);
  // Topics wait for the link: without one, the offer of a phone call needs the room.
  const showsTopics = wantsTopics ?? call.isLinked;

  useCountAsInCall();
  useReturnWhenTogether(visit.id, isTogether);

  return (
    <View style={[styles.room, { paddingTop: insets.top }]}>
      <Pinned>
        <RoomHeader
          visit={visit}
          isTogether={isTogether}
          isReconnecting={!call.isCheckedIn}
        />
      </Pinned>
      <View style={styles.stage}>
        {isTogether ? (
          <OtherSide visit={visit} call={call} />
        ) : (
          <WaitingRoom visit={visit} />
        )}
        <Pinned>
          <SelfView media={media} />
        </Pinned>
      </View>
      <View
        style={[
          styles.dock,
          (isTogether || showsTopics) && styles.raised,
          { paddingBottom: insets.bottom },
        ]}
      >
        {showsTopics && <TopicsPanel visit={visit} />}
        <CallControls
          media={media}
          leaveTitle={isTogether ? 'End' : 'Leave'}
          showsTopics={showsTopics}
          onToggleTopics={() => setWantsTopics(!showsTopics)}
        />
      </View>
      <LeaveCallGuard visit={visit} />
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  room: { flex: 1, backgroundColor: colors.callGround },
  stage: { flex: 1 },
  dock: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  raised: { backgroundColor: colors.card },
}));
