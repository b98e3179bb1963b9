import { ADULT_AGE } from '@andante/contract/age';
import { STAFF_SESSION_HOURS } from '@andante/contract/auth';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import CreditCard from 'lucide-react-native/icons/credit-card';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageSquareLock from 'lucide-react-native/icons/message-square-lock';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useCatalog } from '../../network/catalog';
import { useCards } from '../../network/payments';
import { useMemberAge } from '../../shared/hooks/useMemberAge';
import { useUser } from '../../shared/hooks/useUser';
import { Group } from './Group';

const PaymentsRow = () => {
  const { navigate } = useNavigation();
  const isBilled = useCatalog().data?.billing === 'clinic';
  const card = useCards().data?.find(saved => saved.isDefault);

  return (
    <ListRow
      icon={CreditCard}
      title={isBilled ? 'Your clinic bill' : 'Payment methods'}
      value={card && `Ending ${card.last4}`}
      onPress={() => navigate('PaymentMethods')}
    />
  );
};

const SecurityRow = () => {
  const { navigate } = useNavigation();

  return (
    <ListRow
      icon={KeyRound}
      title="PIN, password and devices"
      onPress={() => navigate('Security')}
    />
  );
};

export const MemberAccountGroup = () => {
  const { navigate } = useNavigation();
  const isMinor = (useMemberAge() ?? ADULT_AGE) < ADULT_AGE;

  return (
    <Group title="Account">
      <ListCard>
        <PaymentsRow />
        <SecurityRow />
        <ListRow
          icon={ShieldCheck}
          title="Privacy and consent"
          onPress={() => navigate('Privacy')}
        />
        {isMinor && (
          <ListRow
            icon={MessageSquareLock}
            title="Under 18: what stays private"
            onPress={() => navigate('Confidentiality')}
          />
        )}
      </ListCard>
    </Group>
  );
};

export const StaffAccountGroup = () => {
  const { navigate } = useNavigation();
  const { role } = useUser();

  return (
    <Group title="Account">
      <ListCard>
        {role === 'provider' && (
          <ListRow
            icon={Pencil}
            title="Your bio"
            onPress={() => navigate('EditBio')}
          />
        )}
        <SecurityRow />
      </ListCard>
      <Text variant="caption" color="muted">
        The clinic sets your name and role. A staff sign-in ends after{' '}
        {STAFF_SESSION_HOURS} hours.
      </Text>
    </Group>
  );
};

export const CareGroup = () => {
  const { navigate } = useNavigation();

  return (
    <Group title="Your care">
      <ListCard>
        <ListRow
          icon={BookOpen}
          title="My story"
          onPress={() => navigate('MyStory')}
        />
        <ListRow
          icon={HandHeart}
          title="Comfort preferences"
          onPress={() => navigate('Comfort')}
        />
        <ListRow
          icon={BellRing}
          title="Opening alerts"
          onPress={() => navigate('OpeningAlerts')}
        />
      </ListCard>
    </Group>
  );
};

export const SafetyGroup = () => {
  const { navigate } = useNavigation();

  return (
    <Group title="Help and safety">
      <ListCard>
        <ListRow
          icon={LifeBuoy}
          title="Get help now"
          onPress={() => navigate('HelpNow')}
        />
        <ListRow
          icon={UsersRound}
          title="Community guidelines"
          onPress={() => navigate('Guidelines')}
        />
        <ListRow
          icon={UserX}
          title="Blocked people"
          onPress={() => navigate('BlockedPeople')}
        />
      </ListCard>
    </Group>
  );
};
