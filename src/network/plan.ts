import {
  type ActionItem,
  type ActionItemInput,
  type Goal,
  type GoalInput,
  itemsOfPlan,
  type Plan,
} from '@andante/contract/plan';
import { useMutation, useQuery } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import { useUser } from '../shared/hooks/useUser';
import { type RootState, useAppSelector } from '../shared/redux/store';
import type { TickWork } from '../shared/redux/work/planWork';
import { useServices } from '../shared/services/services';
import { type SeenEntry, useChartChange } from './chart';
import { useHttp } from './client';
import { applyTick } from './outbox/applyPlanWork';
import { useOutbox } from './outbox/useOutbox';
import { useSavedIfMember } from './savedCopies';

const planKey = (memberId: string) => ['plan', memberId];

export const usePlan = <Part = Plan>(
  memberId: string,
  select?: (plan: Plan) => Part,
) => {
  const http = useHttp();

  return useQuery({
    queryKey: planKey(memberId),
    queryFn: () => http.get<Plan>(`/charts/${memberId}/plan`),
    select,
    ...useSavedIfMember(),
  });
};

export type ItemOutline = Omit<ActionItem, 'doneAt'>;
export type GoalOutline = Omit<Goal, 'items'> & { items: ItemOutline[] };

const withoutTicks = (plan: Plan): GoalOutline[] =>
  plan.goals.map(goal => ({
    ...goal,
    items: goal.items.map(({ doneAt, ...item }) => item),
  }));

/** The member's goals without their ticks, so that a tick redraws its own row and no list. */
export const useMyGoals = () => usePlan(useUser().id, withoutTicks);

const waitingTicks = (state: RootState): TickWork[] =>
  state.unsent.outbox.flatMap(({ work, failure }) =>
    work.lane === 'plan' && work.kind === 'tick' && !failure ? [work] : [],
  );

/** One item's tick, as the member last left it. */
export const useTick = (itemId: string) => {
  const { clock } = useServices();
  const { queue } = useOutbox();
  const { data: savedDoneAt = null } = usePlan(
    useUser().id,
    plan => itemsOfPlan(plan).find(item => item.id === itemId)?.doneAt,
  );
  const waiting = useAppSelector(state =>
    waitingTicks(state)
      .filter(tick => tick.itemId === itemId)
      .pop(),
  );

  const { mutate: setDone, error } = useMutation({
    mutationFn: (isDone: boolean) =>
      queue({
        lane: 'plan',
        kind: 'tick',
        itemId,
        doneAt: isDone ? clock.now().toISOString() : null,
      }),
  });

  return { doneAt: waiting ? waiting.doneAt : savedDoneAt, setDone, error };
};

/** All the member's items with every tick, sent or not. Undefined until the plan has loaded. */
export const useMyActionItems = (): ActionItem[] | undefined => {
  const { data: plan } = usePlan(useUser().id);
  const ticks = useAppSelector(waitingTicks, shallowEqual);

  return plan && itemsOfPlan(ticks.reduce(applyTick, plan));
};

export const useOpenActionItemCount = (): number | undefined =>
  useMyActionItems()?.filter(item => item.doneAt === null).length;

export const useSaveGoal = (memberId: string) =>
  useChartChange<GoalInput & SeenEntry>(
    planKey(memberId),
    (http, { id, ...goal }) =>
      http.put(`/charts/${memberId}/goals/${id}`, goal),
  );

export const useRetractGoal = (memberId: string) =>
  useChartChange<SeenEntry>(planKey(memberId), (http, { id, version }) =>
    http.delete(`/charts/${memberId}/goals/${id}`, { version }),
  );

export const useSaveActionItem = (memberId: string) =>
  useChartChange<ActionItemInput & SeenEntry>(
    planKey(memberId),
    (http, { id, ...item }) =>
      http.put(`/charts/${memberId}/action-items/${id}`, item),
  );

export const useRetractActionItem = (memberId: string) =>
  useChartChange<SeenEntry>(planKey(memberId), (http, { id, version }) =>
    http.delete(`/charts/${memberId}/action-items/${id}`, { version }),
  );
