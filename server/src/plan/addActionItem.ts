import { canSeeBooking } from '../access';
import { writtenBy } from '../chart/authors';
import type { Caller } from '../context';
import type { Tx } from '../database/connect';
import { notFound } from '../errors';
import { notify } from '../notices/notify';

interface NewItem {
  id?: string;
  memberId: string;
  goalId: string;
  text: string;
  dueDate: string | null;
  /** Makes it a next step of this visit, which must be the caller's own with that member. */
  visitId?: string;
}

/** Adds an item to a goal and tells the member. The caller has checked the chart and its cautions. */
export const addActionItem = async (
  tx: Tx,
  caller: Caller,
  { visitId, ...item }: NewItem,
  now: Date,
): Promise<void> => {
  if (visitId) {
    await tx
      .selectFrom('appointments')
      .select('id')
      .where('id', '=', visitId)
      .where('memberId', '=', item.memberId)
      .where(canSeeBooking(caller))
      .executeTakeFirstOrThrow(notFound);
  }

  await tx
    .insertInto('actionItems')
    .values({ ...item, appointmentId: visitId, ...writtenBy(caller.id, now) })
    .execute();
  await notify(tx, item.memberId, { kind: 'action_item' }, now);
};
