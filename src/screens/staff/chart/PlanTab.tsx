import type { Goal } from '@andante/contract/plan';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { emptyAllClearArt } from '../../../assets/art/scenes';
import { Button, ButtonRow } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { TeamItemRow } from '../../../components/health/ActionItemLine';
import {
  GoalHeading,
  progressOf,
} from '../../../components/health/GoalHeading';
import { HeadedCard } from '../../../components/health/HeadedCard';
import { IconButton } from '../../../components/IconButton';
import { NotLoaded } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useCautions } from '../../../network/cautions';
import { usePlan } from '../../../network/plan';
import { Cautions } from './Cautions';
import type { ChartTabProps } from './chartTab';

const TeamGoal = ({ memberId, goal }: { memberId: string; goal: Goal }) => {
  const navigation = useNavigation();

  return (
    <HeadedCard
      heading={
        <GoalHeading
          goal={goal}
          progress={progressOf(goal.items)}
          action={
            <IconButton
              icon={Pencil}
              label={`Edit goal: ${goal.title}`}
              onPress={() =>
                navigation.navigate('GoalForm', { memberId, goal })
              }
            />
          }
        />
      }
    >
      {goal.items.map(item => (
        <TeamItemRow
          key={item.id}
          item={item}
          showsAuthor={item.author.id !== goal.author.id}
          onPress={() =>
            navigation.navigate('ActionItemForm', { memberId, item })
          }
        />
      ))}
    </HeadedCard>
  );
};

export const PlanTab = ({ memberId, header }: ChartTabProps) => {
  const navigation = useNavigation();
  const plan = usePlan(memberId);
  const cautions = useCautions(memberId);

  if (!plan.data) {
    return (
      <Screen header={header}>
        <NotLoaded query={plan} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      queries={[plan, cautions]}
      footer={
        <Button
          title="Add an action item"
          icon={Plus}
          onPress={() => navigation.navigate('ActionItemForm', { memberId })}
        />
      }
    >
      <ButtonRow>
        <Button
          title="Goal"
          label="New goal"
          variant="soft"
          icon={Plus}
          compact
          fill
          onPress={() => navigation.navigate('GoalForm', { memberId })}
        />
        <Button
          title="Caution"
          label="New caution"
          variant="soft"
          icon={Plus}
          compact
          fill
          onPress={() => navigation.navigate('CautionForm', { memberId })}
        />
      </ButtonRow>
      <Cautions memberId={memberId} />
      {plan.data.goals.length === 0 && (
        <EmptyState
          art={emptyAllClearArt}
          title="No plan yet"
          message="Start with one small step. The member and all their providers share this plan."
        />
      )}
      {plan.data.goals.map(goal => (
        <TeamGoal key={goal.id} memberId={memberId} goal={goal} />
      ))}
    </Screen>
  );
};
