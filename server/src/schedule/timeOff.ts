import type { TimeOffInput } from '@andante/contract/schedule';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { notFound } from '../errors';
import type { Span } from '../slots/openStarts';
import { changeHours, requirePlannable } from './changeHours';
import { columnsOf, spanOf, spanOnDay } from './spans';

/** Joins it with any time off that it overlaps. The provider must be locked. */
export const insertTimeOff = async (
  tx: Tx,
  providerId: string,
  span: Span,
): Promise<void> => {
  const { startsAt, endsAt } = columnsOf(span);
  const overlapped = await tx
    .deleteFrom('timeOff')
    .where('providerId', '=', providerId)
    .where('startsAt', '<', endsAt)
    .where('endsAt', '>', startsAt)
    .returningAll()
    .execute();

  const edges = [...span, ...overlapped.flatMap(spanOf)];
  await tx
    .insertInto('timeOff')
    .values({
      providerId,
      ...columnsOf([Math.min(...edges), Math.max(...edges)]),
    })
    .execute();
};

export const addTimeOff = (
  context: Context,
  caller: Caller,
  input: TimeOffInput,
) =>
  changeHours(
    context,
    caller,
    (tx, { zone }, now) => {
      const [start] = spanOnDay(input.from, input, zone);
      const [, end] = spanOnDay(input.to, input, zone);

      requirePlannable([start, end], 'to', now);
      return insertTimeOff(tx, caller.id, [start, end]);
    },
    input.keepsVisits,
  );

export const removeTimeOff = (
  context: Context,
  caller: Caller,
  timeOffId: string,
) =>
  changeHours(context, caller, tx =>
    tx
      .deleteFrom('timeOff')
      .where('id', '=', timeOffId)
      .where('providerId', '=', caller.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound),
  );
