import type { HoursInput } from '@andante/contract/schedule';
import moment from 'moment-timezone';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { conflict, invalidField, notFound } from '../errors';
import type { Span } from '../slots/openStarts';
import { weeklySpans } from '../slots/wallClock';
import { changeHours, plannablePeriod, requirePlannable } from './changeHours';
import {
  type Hours,
  loadHours,
  type ShiftSpan,
  shiftsDuring,
} from './loadHours';
import { columnsOf, coveredMinutes, spanOf, spanOnDay, toDate } from './spans';

const MAX_SETS_OF_HOURS = 200;

/** "virtual hours on Mondays, 9:00 AM–12:00 PM EST" */
const describe = (shift: ShiftSpan, { locations }: Hours) => {
  const [start, end] = shift.span.map(minutes =>
    moment.tz(toDate(minutes), shift.zone),
  );
  const location = locations.find(({ id }) => id === shift.locationId);
  const days = start.format(shift.repeats ? 'dddd[s]' : 'ddd, MMM D');

  return `${location?.name ?? 'virtual'} hours on ${days}, ${start.format('h:mm A')}–${end.format('h:mm A z')}`;
};

const refuseOverlap = (spans: Span[], hours: Hours) => {
  for (const span of spans) {
    const [clash] = shiftsDuring(hours, span);
    if (clash) {
      throw conflict(
        'hours_overlap',
        `This overlaps your ${describe(clash, hours)}.`,
      );
    }
  }
};

const insertHours = async (
  tx: Tx,
  providerId: string,
  { repeats, weekdays, day, startMinute, endMinute, locationId }: HoursInput,
  hours: Hours,
  now: Date,
) => {
  const zone = hours.zones.get(locationId);
  if (!zone) {
    throw invalidField('locationId', 'Choose one of your locations.');
  }
  if (hours.weekly.length + hours.blocks.length >= MAX_SETS_OF_HOURS) {
    throw conflict(
      'too_many_hours',
      `You have ${MAX_SETS_OF_HOURS} sets of hours. Remove or join some first.`,
    );
  }

  const times = { startMinute, endMinute };
  const place = {
    providerId,
    locationId,
    mode: locationId ? 'in_person' : 'virtual',
  } as const;

  if (day && !repeats) {
    const span = spanOnDay(day, times, zone);
    requirePlannable(span, 'day', now);
    if (coveredMinutes(span, hours.timeOff.map(spanOf)) > 0) {
      throw conflict(
        'hours_overlap',
        'This overlaps your time off. Remove the time off first.',
      );
    }
    refuseOverlap([span], hours);
    await tx
      .insertInto('availabilityBlocks')
      .values({ ...place, ...columnsOf(span) })
      .execute();
    return;
  }

  const rows = [...new Set(weekdays)].map(weekday => ({
    ...place,
    ...times,
    weekday,
  }));
  // A whole year, since hours in two zones may meet only once the clocks have changed in one.
  refuseOverlap(
    rows.flatMap(row => weeklySpans(row, zone, plannablePeriod(now))),
    hours,
  );
  await tx.insertInto('weeklyHours').values(rows).execute();
};

const deleteHours = async (tx: Tx, hours: Hours, hoursId: string) => {
  const isIt = ({ id }: { id: string }) => id === hoursId;

  if (hours.weekly.some(isIt)) {
    await tx.deleteFrom('weeklyHours').where('id', '=', hoursId).execute();
  } else if (hours.blocks.some(isIt)) {
    await tx
      .deleteFrom('availabilityBlocks')
      .where('id', '=', hoursId)
      .execute();
  } else {
    throw notFound();
  }
};

export const addHours = (context: Context, caller: Caller, input: HoursInput) =>
  changeHours(context, caller, (tx, hours, now) =>
    insertHours(tx, caller.id, input, hours, now),
  );

export const replaceHours = (
  context: Context,
  caller: Caller,
  hoursId: string,
  input: HoursInput,
) =>
  changeHours(
    context,
    caller,
    async (tx, hours, now) => {
      await deleteHours(tx, hours, hoursId);
      const others = await loadHours(tx, caller.id, now);
      await insertHours(tx, caller.id, input, others, now);
    },
    input.keepsVisits,
  );

export const removeHours = (
  context: Context,
  caller: Caller,
  hoursId: string,
  keepsVisits: boolean,
) =>
  changeHours(
    context,
    caller,
    (tx, hours) => deleteHours(tx, hours, hoursId),
    keepsVisits,
  );
