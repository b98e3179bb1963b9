import { type Goal, goalContent } from '@andante/contract/plan';
import { CATEGORY_NAMES } from '@andante/contract/services';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import { Form } from 'react-final-form';
import { ListRow } from '../../../../components/ListRow';
import { usePlan, useRetractGoal, useSaveGoal } from '../../../../network/plan';
import { formHandlers } from '../../../../utils/forms';
import { Cautions } from '../Cautions';
import { EntryFormFrame } from './EntryFormFrame';
import { GoalFields } from './GoalFields';
import { useEditedEntry } from './useEditedEntry';

export type GoalFormParams = { memberId: string; goal?: Goal };

const renderGoal = ({ title, category }: Goal) => (
  <ListRow title={title} subtitle={CATEGORY_NAMES[category]} />
);

export const GoalFormScreen = ({
  route,
}: StaticScreenProps<GoalFormParams>) => {
  const { memberId, goal } = route.params;
  const navigation = useNavigation();
  const entry = useEditedEntry(goal, usePlan(memberId).data?.goals);
  const saveGoal = useSaveGoal(memberId);
  const retract = useRetractGoal(memberId);

  const handlers = formHandlers(goalContent, async content => {
    await saveGoal.mutateAsync({ ...content, ...entry.seen });
    navigation.goBack();
  });

  return (
    <Form initialValues={goal} {...handlers}>
      {() => (
        <EntryFormFrame
          memberId={memberId}
          noun="goal"
          entry={entry}
          renderEntry={renderGoal}
          retract={retract}
          deleteMessage="It leaves the Care Plan with all its action items, including those that colleagues added."
        >
          <Cautions memberId={memberId} />
          <GoalFields />
        </EntryFormFrame>
      )}
    </Form>
  );
};
