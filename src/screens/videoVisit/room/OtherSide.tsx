import type { Visit } from '@andante/contract/visits';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { AnnouncedText } from '../../../components/AnnouncedText';
import { Avatar } from '../../../components/Avatar';
import { Column } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Pinned } from '../../../components/textScale';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useNow } from '../../../shared/hooks/useNow';
import { useIsMember } from '../../../shared/hooks/useUser';
import { useServices } from '../../../shared/services/services';
import { radii } from '../../../styles/spacing';
import { themedStyles } from '../../../styles/theme';
import { CallAlerts } from '../../common/visit/CallAlerts';
import { PhoneCallCard } from '../PhoneCallCard';
import type { CallState } from '../session/callSession';
import { useOtherPerson } from '../useOtherPerson';
import { describeOtherSide } from './describeOtherSide';

const OFFER_PHONE_AFTER_MS = 20_000;

const PhoneCallAfterAWhile = ({ visit }: { visit: Visit }) => {
  const now = useNow().getTime();
  const [since] = useState(now);

  return now - since >= OFFER_PHONE_AFTER_MS && <PhoneCallCard visit={visit} />;
};

/** The other person's picture, or the reason that there is none. */
export const OtherSide = ({
  visit,
  call,
}: {
  visit: Visit;
  call: CallState;
}) => {
  const styles = useStyles();
  const { Video } = useServices().calls;
  const isMember = useIsMember();
  const person = useOtherPerson(visit);

  const isMuted = call.other?.isMuted;
  const absence = describeOtherSide(call, person.shortName);
  const caption = [person.shortName, isMuted ? 'muted' : person.pronouns];
  useAnnouncement(isMuted ? `${person.shortName} is muted` : null);

  return (
    <View style={styles.frame}>
      {call.remoteStream && <Video stream={call.remoteStream} />}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={absence && styles.cover}
        contentContainerStyle={styles.content}
      >
        <View style={styles.caption}>
          <Pinned>
            <Tag
              title={caption.filter(Boolean).join(' · ')}
              icon={isMuted ? MicOff : Mic}
              tint={isMuted ? 'accent' : 'plain'}
            />
          </Pinned>
        </View>
        {absence && (
          <Column gap={8} align="center">
            <Avatar name={person.name} size={96} onBand />
            <AnnouncedText variant="heading" centered>
              {absence.title}
            </AnnouncedText>
            <Text color="muted" centered>
              {absence.message}
            </Text>
          </Column>
        )}
        <Column gap={8}>
          {isMember && !call.isLinked && <PhoneCallAfterAWhile visit={visit} />}
          {!isMember && (!call.isLinked || visit.licenseMismatch) && (
            <CallAlerts visit={visit} />
          )}
        </Column>
      </ScrollView>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  // It runs on under the rounded corners of the controls.
  frame: {
    flex: 1,
    marginBottom: -radii.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  cover: { backgroundColor: colors.bandDeep },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 12,
    padding: 12,
    paddingBottom: radii.sheet + 12,
  },
  caption: { alignItems: 'flex-start', paddingRight: 92 },
}));
