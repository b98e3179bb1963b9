import { type HoursOutcome, PLAN_AHEAD_DAYS } from '@andante/contract/schedule';
import { sql } from 'kysely';
import { DAY_MINUTES } from '@andante/contract/time';
import { lookForOpenings } from '../alerts/matchAlerts';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { afterCommit, transact } from '../database/transact';
import { invalidField } from '../errors';
import { announceChange, userRoom } from '../realtime/rooms';
import type { Span } from '../slots/openStarts';
import { toMinutes } from '../slots/wallClock';
import { lockProvider } from '../visits/lockVisit';
import { auditVisitsRead } from './auditVisitsRead';
import { type Hours, loadHours } from './loadHours';
import { comingVisitsWhere, isWithinHours } from './outsideHours';

export const plannablePeriod = (now: Date): Span => [
  toMinutes(now),
  toMinutes(now) + (PLAN_AHEAD_DAYS + 1) * DAY_MINUTES,
];

export const requirePlannable = (
  [start, end]: Span,
  field: string,
  now: Date,
) => {
  const [earliest, latest] = plannablePeriod(now);

  if (end <= start) {
    throw invalidField('endMinute', 'The clocks skip this time on that day.');
  }
  if (end <= earliest) {
    throw invalidField(field, 'This time has already passed.');
  }
  if (end > latest) {
    throw invalidField(field, 'Plan up to a year ahead.');
  }
};

export const announceHours = ({ io }: Context, caller: Caller): void =>
  announceChange(io, ['visits', 'week'], [userRoom(caller.id)]);

/**
 * Runs every change to a provider's hours. One that leaves booked visits outside
 * them is undone, unless the provider has seen those visits and keeps them.
 */
export const changeHours = async (
  context: Context,
  caller: Caller,
  change: (tx: Tx, before: Hours, now: Date) => Promise<unknown>,
  keepsVisits = false,
): Promise<HoursOutcome> => {
  const now = context.clock.now();

  const outcome = await transact(context.db, async tx => {
    await lockProvider(tx, caller.id);
    const before = await loadHours(tx, caller.id, now);

    await sql`savepoint unchanged`.execute(tx);
    await change(tx, before, now);

    const after = await loadHours(tx, caller.id, now);
    const affected = await comingVisitsWhere(
      tx,
      caller,
      now,
      time => isWithinHours(time, before) && !isWithinHours(time, after),
    );
    if (affected.length > 0 && !keepsVisits) {
      await sql`rollback to savepoint unchanged`.execute(tx);
      return { isSaved: false, affected };
    }

    await lookForOpenings(tx, caller.id, now);
    afterCommit(tx, () => announceHours(context, caller));
    return { isSaved: true, affected };
  });

  await auditVisitsRead(context, caller, outcome.affected);
  return outcome;
};

/** Visits that are already booked keep the gaps that they have. */
export const setRest = (
  context: Context,
  caller: Caller,
  restMinutes: number,
) =>
  changeHours(context, caller, tx =>
    tx
      .updateTable('providers')
      .set({ restMinutes })
      .where('userId', '=', caller.id)
      .execute(),
  );
