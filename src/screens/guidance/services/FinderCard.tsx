import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Compass from 'lucide-react-native/icons/compass';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';

export const FinderCard = () => {
  const navigation = useNavigation();

  return (
    <Card
      tint="accent"
      onPress={() => navigation.navigate('Finder')}
      style={styles.card}
    >
      <Row gap={12}>
        <Icon icon={Compass} size={26} tint="accent" />
        <Column fill>
          <Text variant="label">Not sure which visit?</Text>
          <Text tint="accent">Answer a few short questions</Text>
        </Column>
        <Icon icon={ChevronRight} tint="accent" />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 10 },
});
