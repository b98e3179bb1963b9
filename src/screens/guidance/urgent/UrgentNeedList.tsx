import {
  URGENT_NEEDS,
  type UrgentNeedId,
} from '@andante/contract/guidance/urgentNeeds';
import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { URGENCY_LOOKS } from './urgencyLooks';

/** Warning signs, each of which opens its advice. */
export const UrgentNeedList = ({ needs }: { needs: UrgentNeedId[] }) => {
  const navigation = useNavigation();

  return (
    <ListCard>
      {needs.map(id => (
        <ListRow
          key={id}
          title={URGENT_NEEDS[id].sign}
          subtitle={URGENT_NEEDS[id].detail}
          leading={<IconTile {...URGENCY_LOOKS[URGENT_NEEDS[id].urgency]} />}
          onPress={() => navigation.navigate('UrgentAdvice', { needs: [id] })}
        />
      ))}
    </ListCard>
  );
};
