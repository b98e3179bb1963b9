import type { CancelDayInput } from '@andante/contract/schedule';
import { isWaiting } from '@andante/contract/visitRules';
import { cancelLockedVisit } from '../booking/cancelVisit';
import type { Caller, Context } from '../context';
import { transact } from '../database/transact';
import { sendRefunds } from '../payments/refunds';
import { spanOfDays } from '../slots/wallClock';
import { lockMemberOfVisit, lockProvider } from '../visits/lockVisit';
import { toVisit } from '../visits/selectVisits';
import { announceHours, requirePlannable } from './changeHours';
import { selectDay } from './readDay';
import { insertTimeOff } from './timeOff';

/** Cancels a visit that is still on that day, or releases a hold. Tells whether it cancelled. */
const clearVisit = (
  context: Context,
  caller: Caller,
  visitId: string,
  input: CancelDayInput,
) =>
  transact(context.db, async tx => {
    await lockMemberOfVisit(tx, visitId);

    // A charge that is under way for a released hold is refunded when it lands.
    await tx
      .updateTable('appointments')
      .set({ status: 'released' })
      .where('id', '=', visitId)
      .where('status', '=', 'held')
      .execute();

    const row = await selectDay(tx, caller, input)
      .where('id', '=', visitId)
      .executeTakeFirst();
    if (!row || !isWaiting(row)) {
      return false;
    }
    await cancelLockedVisit(context, tx, caller, toVisit(row), input);
    return true;
  });

/** Cancels every visit of a day that has not begun, with full refunds. Safe to repeat. */
export const cancelDay = async (
  context: Context,
  caller: Caller,
  input: CancelDayInput,
): Promise<{ cancelled: number }> => {
  const wholeDay = spanOfDays(input.day, input.day, input.zone);
  requirePlannable(wholeDay, 'day', context.clock.now());

  // Closed first, so that nobody books a time that a cancellation has just freed.
  await transact(context.db, async tx => {
    await lockProvider(tx, caller.id);
    await insertTimeOff(tx, caller.id, wholeDay);
  });
  announceHours(context, caller);

  // One member a transaction: holding several members' locks could deadlock.
  const cancelledIds: string[] = [];
  for (const { id } of await selectDay(context.db, caller, input).execute()) {
    if (await clearVisit(context, caller, id, input)) {
      cancelledIds.push(id);
    }
  }

  await sendRefunds(context, cancelledIds);
  return { cancelled: cancelledIds.length };
};
