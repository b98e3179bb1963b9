import type { ChartEntryParams } from '@andante/contract/chart';
import type { ActionItemInput, TickInput } from '@andante/contract/plan';
import { sql } from 'kysely';
import { canSeeChart } from '../access';
import { changedBy } from '../chart/authors';
import { careTeamRooms } from '../chart/careTeamRooms';
import { checkSave, retractEntry, type SeenEntry } from '../chart/entries';
import { changeChart } from '../chart/openChart';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { invalidField, notFound } from '../errors';
import { announceChange, userRoom } from '../realtime/rooms';
import { addActionItem } from './addActionItem';
import { requireCautionsAcknowledged } from './cautions';

const requireGoal = (tx: Tx, memberId: string, goalId: string) =>
  tx
    .selectFrom('goals')
    .select('id')
    .where('id', '=', goalId)
    .where('memberId', '=', memberId)
    .where('retractedAt', 'is', null)
    .executeTakeFirstOrThrow(() =>
      invalidField('goalId', 'This goal is not in the plan. Choose another.'),
    );

export const saveActionItem = (
  context: Context,
  caller: Caller,
  entry: ChartEntryParams,
  { version, visitId, ...content }: ActionItemInput,
): Promise<void> =>
  changeChart(context, caller, entry.memberId, 'plan', async (tx, now) => {
    const seen = { ...entry, version };
    const { isNew } = await checkSave(tx, caller, 'actionItems', seen);
    await requireCautionsAcknowledged(tx, caller, entry.memberId);
    await requireGoal(tx, entry.memberId, content.goalId);

    if (isNew) {
      return addActionItem(tx, caller, { ...entry, ...content, visitId }, now);
    }
    return tx
      .updateTable('actionItems')
      .set({ ...content, ...changedBy(caller.id, now) })
      .where('id', '=', entry.id)
      .execute();
  });

export const retractActionItem = (
  context: Context,
  caller: Caller,
  seen: SeenEntry,
): Promise<void> =>
  changeChart(context, caller, seen.memberId, 'plan', (tx, now) =>
    retractEntry(tx, caller, 'actionItems', seen, now),
  );

/** A tick leaves the version alone, so it never gets in the way of a provider's edit. */
export const tickActionItem = async (
  { db, clock, io }: Context,
  caller: Caller,
  itemId: string,
  { doneAt }: TickInput,
): Promise<void> => {
  // The first tick stands. A phone's clock can be wrong, so its time is kept within what is possible.
  const tickedAt = sql<Date>`coalesce(done_at, greatest(created_at, least(${doneAt}::timestamptz, ${clock.now()})))`;

  await db
    .updateTable('actionItems')
    .set({ doneAt: doneAt ? tickedAt : null })
    .where('id', '=', itemId)
    .where('retractedAt', 'is', null)
    .where(canSeeChart(caller, 'actionItems.memberId'))
    .returning('id')
    .executeTakeFirstOrThrow(notFound);

  const team = await careTeamRooms(db, caller.id);
  announceChange(io, ['plan', caller.id], [userRoom(caller.id), ...team]);
};
