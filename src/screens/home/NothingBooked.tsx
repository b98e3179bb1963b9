import { category } from '@andante/contract/services';
import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import { CategoryArch } from '../../components/Arches';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';

export const NothingBooked = ({ isNewMember }: { isNewMember: boolean }) => {
  const navigation = useNavigation();

  return (
    <>
      <Row>
        {category.options.map(name => (
          <CategoryArch key={name} category={name} />
        ))}
      </Row>
      <Column gap={2}>
        <Text variant="heading">
          {isNewMember ? 'Start wherever you are' : 'No visits coming up'}
        </Text>
        <Text color="muted">
          Gynecology, counseling and healthy living, by video or in person, with
          time to talk it through.
        </Text>
      </Column>
      <Button
        title="Help me choose a visit"
        icon={Compass}
        variant="soft"
        onPress={() => navigation.navigate('Finder')}
      />
    </>
  );
};
