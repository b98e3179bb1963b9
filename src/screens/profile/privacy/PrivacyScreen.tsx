import {
  CURRENT_TERMS_VERSION,
  TERMS,
  type TermsName,
} from '@andante/contract/terms';
import { dayIn } from '@andante/contract/time';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import FileCheck from 'lucide-react-native/icons/file-check';
import { Card, ListCard } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { Points } from '../../../components/Points';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useDeviceZone } from '../../../shared/hooks/useDevice';
import { useUser } from '../../../shared/hooks/useUser';
import { formatFullDay } from '../../../utils/dates';
import { Group } from '../Group';
import { DataCopyRow } from './DataCopyRow';

const WHO_SEES_WHAT = [
  'Only providers you have a visit with can read your chart.',
  'What you say in a mental health visit is read only by your mental health providers.',
  'Coordinators see your messages, refills and bookings, and never your chart.',
];

const AgreedTermsRow = ({ name }: { name: TermsName }) => {
  const navigation = useNavigation();
  const zone = useDeviceZone();
  const { consentAt, termsVersion } = useUser();
  // A member may have agreed, on another phone, to a version newer than this app.
  const version =
    termsVersion && termsVersion in TERMS
      ? termsVersion
      : CURRENT_TERMS_VERSION;

  return (
    <ListRow
      icon={FileCheck}
      title={TERMS[version][name].title}
      subtitle={
        consentAt && `Agreed on ${formatFullDay(dayIn(consentAt, zone))}`
      }
      onPress={() => navigation.navigate('Terms', { name, version })}
    />
  );
};

export const PrivacyScreen = () => {
  const navigation = useNavigation();

  return (
    <Screen header={<Header title="Privacy and consent" />}>
      <Card tint="primary">
        <SectionHeader title="Who sees what" />
        <Points points={WHO_SEES_WHAT} />
      </Card>
      <Group title="Your data">
        <ListCard>
          <ListRow
            icon={Eye}
            title="Who opened my chart"
            subtitle="Each person on the staff, and when"
            onPress={() => navigation.navigate('AccessLog')}
          />
          <DataCopyRow subtitle="To keep, or to take to another clinic" />
        </ListCard>
      </Group>
      <Group title="What you agreed to">
        <ListCard>
          <AgreedTermsRow name="telehealth" />
          <AgreedTermsRow name="privacy" />
        </ListCard>
      </Group>
    </Screen>
  );
};
