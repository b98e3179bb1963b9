import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';

export const NotWatchedNote = () => {
  const navigation = useNavigation();

  return (
    <Column>
      <Text color="muted" centered>
        Nobody watches your journal live.
      </Text>
      <Button
        title="Need someone now?"
        variant="text"
        compact
        onPress={() => navigation.navigate('HelpNow')}
      />
    </Column>
  );
};
