import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Sprout from 'lucide-react-native/icons/sprout';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Intro } from '../../../components/Intro';
import { Screen } from '../../../components/Screen';
import { useOpenChat } from '../../common/useOpenTab';
import { FactsCard } from './FactsCard';

const IN_THE_APP = [
  'Andante sends nothing to a parent or guardian by itself.',
  'Notifications and email never name a service, a provider or a medicine.',
  'Staff can’t open a journal entry you don’t share.',
];

const MAY_BE_SEEN = [
  'Depending on your state and the kind of care, a parent or guardian may have a right to see your records.',
  'A bill or card statement can show a charge.',
  'The clinic may have to tell someone if you or another person could be seriously hurt, to report abuse or certain infections, or to follow a court order.',
];

const WHAT_HELPS = [
  'Ask your provider “Can this stay private?” before you share something.',
  'Use an email address that only you read.',
  'Add a PIN if other people pick up your phone.',
];

/** For members under 18. It must never promise secrecy from parents, since state laws differ. */
export const ConfidentialityScreen = () => {
  const navigation = useNavigation();
  const openChat = useOpenChat();

  return (
    <Screen header={<Header title="If you’re under 18" />}>
      <Intro
        title="What stays private"
        message="A lot does, but we can’t promise that everything will. It’s always okay to ask first."
      />
      <FactsCard title="You can count on" icon={Lock} facts={IN_THE_APP} />
      <FactsCard
        title="Others may find out"
        icon={Eye}
        tint="accent"
        facts={MAY_BE_SEEN}
      />
      <FactsCard
        title="What you can do"
        icon={Sprout}
        tint="healthy_living"
        facts={WHAT_HELPS}
      >
        <Button
          title="PIN and password"
          variant="soft"
          compact
          onPress={() => navigation.navigate('Security')}
        />
      </FactsCard>
      <Button
        title="Ask my coordinator"
        variant="outline"
        onPress={() => openChat('I have a question about what stays private. ')}
      />
    </Screen>
  );
};
