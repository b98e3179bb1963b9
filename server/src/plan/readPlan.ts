import type { Plan } from '@andante/contract/plan';
import { canSeeChart } from '../access';
import { ENTRY_COLUMNS } from '../chart/authors';
import { openChart } from '../chart/openChart';
import type { Caller, Context } from '../context';

/** The newest goal first, each with its items in the order written. A tick moves nothing. */
export const readPlan = async (
  context: Context,
  caller: Caller,
  memberId: string,
): Promise<Plan> => {
  await openChart(context, caller, memberId, 'plan');

  const [goals, items] = await Promise.all([
    context.db
      .selectFrom('goals')
      .select(ENTRY_COLUMNS)
      .select(['title', 'category'])
      .where('memberId', '=', memberId)
      .where('retractedAt', 'is', null)
      .where(canSeeChart(caller, 'goals.memberId'))
      .orderBy('position', 'desc')
      .execute(),
    context.db
      .selectFrom('actionItems')
      .select(ENTRY_COLUMNS)
      .select(['goalId', 'appointmentId as visitId'])
      .select(['text', 'dueDate', 'doneAt'])
      .where('memberId', '=', memberId)
      .where('retractedAt', 'is', null)
      .where(canSeeChart(caller, 'actionItems.memberId'))
      .orderBy('position')
      .execute(),
  ]);

  return {
    goals: goals.map(goal => ({
      ...goal,
      items: items
        .filter(item => item.goalId === goal.id)
        .map(item => ({ ...item, doneAt: item.doneAt?.toISOString() ?? null })),
    })),
  };
};
