import type { ChartEntryParams } from '@andante/contract/chart';
import type { GoalInput } from '@andante/contract/plan';
import { changedBy, retractedBy, writtenBy } from '../chart/authors';
import { checkSave, retractEntry, type SeenEntry } from '../chart/entries';
import { changeChart } from '../chart/openChart';
import type { Caller, Context } from '../context';
import { requireCautionsAcknowledged } from './cautions';

export const saveGoal = (
  context: Context,
  caller: Caller,
  entry: ChartEntryParams,
  { version, ...content }: GoalInput,
): Promise<void> =>
  changeChart(context, caller, entry.memberId, 'plan', async (tx, now) => {
    const seen = { ...entry, version };
    const { isNew } = await checkSave(tx, caller, 'goals', seen);
    await requireCautionsAcknowledged(tx, caller, entry.memberId);

    if (isNew) {
      return tx
        .insertInto('goals')
        .values({ ...entry, ...content, ...writtenBy(caller.id, now) })
        .execute();
    }
    return tx
      .updateTable('goals')
      .set({ ...content, ...changedBy(caller.id, now) })
      .where('id', '=', entry.id)
      .execute();
  });

/** Its action items go with it. */
export const retractGoal = (
  context: Context,
  caller: Caller,
  seen: SeenEntry,
): Promise<void> =>
  changeChart(context, caller, seen.memberId, 'plan', async (tx, now) => {
    await retractEntry(tx, caller, 'goals', seen, now);
    await tx
      .updateTable('actionItems')
      .set(retractedBy(caller.id, now))
      .where('memberId', '=', seen.memberId)
      .where('goalId', '=', seen.id)
      .where('retractedAt', 'is', null)
      .execute();
  });
