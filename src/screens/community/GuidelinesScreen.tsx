import { formatPhone } from '@andante/contract/formats';
import { REPORTS_TO_HIDE } from '@andante/contract/comments';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserX from 'lucide-react-native/icons/user-x';
import { ListCard } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { Intro } from '../../components/Intro';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCatalog } from '../../network/catalog';

const GUIDELINES = [
  {
    icon: HeartHandshake,
    tint: 'coral',
    title: 'Be kind',
    text: 'Every body and identity belongs here. No bullying, hate, threats or sexual advances.',
  },
  {
    icon: MessageCircle,
    tint: 'violet',
    title: 'Share, don’t prescribe',
    text: 'Say what helped you. Leave out doses, diagnoses, weights and details of self-harm.',
  },
  {
    icon: Lock,
    tint: 'gold',
    title: 'Protect privacy',
    text: 'Anyone with an account can read your comment and preferred name. Post no contact details.',
  },
  {
    icon: MegaphoneOff,
    tint: 'sky',
    title: 'Don’t sell',
    text: 'No ads, discount codes or invitations to talk somewhere else.',
  },
  {
    icon: Flag,
    tint: 'rose',
    title: 'Flag what isn’t right',
    text: `Tap the flag to report a comment or block its writer. When ${REPORTS_TO_HIDE} members report one, it hides until an editor reviews it.`,
  },
] as const;

export const GuidelinesScreen = () => {
  const navigation = useNavigation();
  const clinic = useCatalog().data?.clinic;

  return (
    <Screen header={<Header title="Community guidelines" />}>
      <Intro
        title="A safe place to speak"
        message="Many people arrive worried. Help them feel at home."
      />
      <ListCard>
        {GUIDELINES.map(({ icon, tint, title, text }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={text}
            leading={<IconTile icon={icon} tint={tint} />}
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon={UserX}
          title="Blocked people"
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <ListRow
          icon={LifeBuoy}
          title="Get help now"
          onPress={() => navigation.navigate('HelpNow')}
        />
      </ListCard>
      {clinic && (
        <Text color="muted" selectable>
          Worried about something you saw here? Call the clinic at{' '}
          {formatPhone(clinic.phone)}.
        </Text>
      )}
    </Screen>
  );
};
