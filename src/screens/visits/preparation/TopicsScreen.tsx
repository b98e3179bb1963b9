import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { usePreparation } from '../../../network/preparation';
import { useTopics } from '../../../network/topics';
import { useVisit } from '../../../network/visits';
import { useVisitDay } from '../../common/visit/useVisitDay';
import { VisitPreparation } from './VisitPreparation';

export const TopicsScreen = ({
  route,
}: StaticScreenProps<{ visitId: string }>) => {
  const { visitId } = route.params;
  const navigation = useNavigation();
  const { nameDay } = useVisitDay();
  const query = useVisit(visitId);

  return (
    <Screen
      queries={[query, useTopics(visitId), usePreparation(visitId)]}
      header={
        <Header
          title="Make it your visit"
          subtitle={
            query.data && `${query.data.service.name} · ${nameDay(query.data)}`
          }
        />
      }
      footer={<Button title="Done" onPress={navigation.goBack} />}
    >
      <QueryState query={query}>
        {visit => <VisitPreparation visit={visit} />}
      </QueryState>
    </Screen>
  );
};
