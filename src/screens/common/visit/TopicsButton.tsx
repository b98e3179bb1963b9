import type { Visit } from '@andante/contract/visits';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { Button } from '../../../components/Button';
import { useUpcomingTopics } from '../../../network/topics';
import { countOf } from '../../../utils/words';

const titleFor = (count: number) =>
  count > 0 ? countOf(count, 'topic') : 'Add topics';

/** Opens the member's topics for an upcoming visit. It fills its Row. */
export const TopicsButton = ({ visit }: { visit: Visit }) => {
  const navigation = useNavigation();
  const topics = useUpcomingTopics().data?.[visit.id];

  return (
    <Button
      title={topics ? titleFor(topics.length) : 'Topics'}
      variant="soft"
      icon={ListChecks}
      fill
      onPress={() => navigation.navigate('Topics', { visitId: visit.id })}
    />
  );
};
