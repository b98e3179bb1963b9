import { UNSAVED_VERSION } from '@andante/contract/chart';
import {
  ACTION_ITEM_LENGTH,
  type ActionItem,
  actionItemContent,
  goalContent,
  itemsOfPlan,
  type Plan,
} from '@andante/contract/plan';
import {
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Form } from 'react-final-form';
import type { z } from 'zod';
import { FormText } from '../../../../components/fields/FormFields';
import { TeamItemRow } from '../../../../components/health/ActionItemLine';
import { TeamItems } from '../../../../components/health/TeamItems';
import { Note } from '../../../../components/Note';
import { NotLoadedScreen } from '../../../../components/NotLoadedScreen';
import {
  usePlan,
  useRetractActionItem,
  useSaveActionItem,
  useSaveGoal,
} from '../../../../network/plan';
import { useDeviceZone } from '../../../../shared/hooks/useDevice';
import { useFormId } from '../../../../shared/hooks/useNewId';
import { useToday } from '../../../../shared/hooks/useNow';
import { formatMoment } from '../../../../utils/dates';
import { formHandlers } from '../../../../utils/forms';
import { Cautions } from '../Cautions';
import { EntryFormFrame } from './EntryFormFrame';
import { FormChips } from './FormChips';
import { GoalFields } from './GoalFields';
import { OptionalDate } from './OptionalDate';
import { useEditedEntry } from './useEditedEntry';

export type ActionItemFormParams = {
  memberId: string;
  item?: ActionItem;
  /** Makes a new item a next step of this visit. */
  visitId?: string;
};

const DUE_SHORTCUTS = { 'In a week': 7, 'In 4 weeks': 28 };
const itemWithNewGoal = actionItemContent.extend(goalContent.shape);

const renderItem = (item: ActionItem) => <TeamItemRow item={item} />;

const ActionItemForm = ({
  plan,
  memberId,
  item,
  visitId,
}: ActionItemFormParams & { plan: Plan }) => {
  const navigation = useNavigation();
  const today = useToday();
  const zone = useDeviceZone();
  const items = itemsOfPlan(plan);
  const entry = useEditedEntry(item, items);
  const saveGoal = useSaveGoal(memberId);
  const saveItem = useSaveActionItem(memberId);
  const retract = useRetractActionItem(memberId);

  const newGoalId = useFormId();
  const [initialValues] = useState(
    item ?? { goalId: plan.goals.length === 0 ? newGoalId : undefined },
  );
  const savedGoals = Object.fromEntries(
    plan.goals.map(goal => [goal.id, goal.title]),
  );
  const goalOptions = {
    ...savedGoals,
    [newGoalId]: savedGoals[newGoalId] ?? 'A new goal',
  };
  const needsNewGoal = (values?: { goalId?: string }) =>
    values?.goalId === newGoalId && !savedGoals[newGoalId];

  const save = async (content: z.output<typeof actionItemContent>) => {
    await saveItem.mutateAsync({ ...content, ...entry.seen, visitId });
    navigation.goBack();
  };
  const underSavedGoal = formHandlers(actionItemContent, save);
  const underNewGoal = formHandlers(
    itemWithNewGoal,
    async ({ title, category, ...content }) => {
      await saveGoal.mutateAsync({
        id: newGoalId,
        version: UNSAVED_VERSION,
        title,
        category,
      });
      await save(content);
    },
  );
  const handlersFor = (values: { goalId?: string }) =>
    needsNewGoal(values) ? underNewGoal : underSavedGoal;

  return (
    <Form<{ goalId?: string }>
      initialValues={initialValues}
      validate={values => handlersFor(values).validate(values)}
      onSubmit={(values, form) => handlersFor(values).onSubmit(values, form)}
    >
      {({ values }) => (
        <EntryFormFrame
          memberId={memberId}
          noun="action item"
          entry={entry}
          renderEntry={renderItem}
          retract={retract}
          deleteMessage="It leaves the Care Plan, and any summary that lists it."
        >
          <Cautions memberId={memberId} />
          {item?.doneAt && (
            <Note icon={CircleCheck} tint="success">
              Done {formatMoment(item.doneAt, zone)}
            </Note>
          )}
          <FormText
            name="text"
            label="What to do"
            placeholder="One small step, in plain words"
            lines={2}
            limit={ACTION_ITEM_LENGTH}
          />
          <FormChips name="goalId" label="Goal" options={goalOptions} />
          {needsNewGoal(values) && <GoalFields />}
          <OptionalDate
            name="dueDate"
            label="Due date"
            earliest={today}
            shortcuts={DUE_SHORTCUTS}
          />
          <TeamItems items={items.filter(({ id }) => id !== entry.seen.id)} />
        </EntryFormFrame>
      )}
    </Form>
  );
};

export const ActionItemFormScreen = ({
  route,
}: StaticScreenProps<ActionItemFormParams>) => {
  const plan = usePlan(route.params.memberId);

  return plan.data ? (
    <ActionItemForm {...route.params} plan={plan.data} />
  ) : (
    <NotLoadedScreen closes title="Action item" query={plan} />
  );
};
