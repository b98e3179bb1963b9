import { preparationFor } from '@andante/contract/guidance/servicePages';
import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import { Card, Divider } from '../../../components/Card';
import { SplitRow } from '../../../components/Layout';
import { Link } from '../../../components/Link';
import { Points } from '../../../components/Points';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';

/** The service page's preparation again, narrowed to the mode that was booked. */
export const HowToPrepare = ({ visit }: { visit: Visit }) => {
  const navigation = useNavigation();

  return (
    <Card>
      <SectionHeader title="How to prepare" />
      <Points points={preparationFor(visit.service.id, visit.mode)} />
      <Divider />
      <SplitRow
        end={
          <Link
            title="Get help now"
            onPress={() => navigation.navigate('HelpNow')}
          />
        }
      >
        <Text color="muted">Feeling worse? Don’t wait.</Text>
      </SplitRow>
    </Card>
  );
};
