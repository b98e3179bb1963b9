import type { DayQuery, DayVisit } from '@andante/contract/schedule';
import { addDays, startOfDay } from '@andante/contract/time';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { canSeeBooking, canSeeVisitContent } from '../access';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { selectVisits, toVisit } from '../visits/selectVisits';
import { auditVisitsRead } from './auditVisitsRead';

/** The provider's holds and visits that start on one day. */
export const selectDay = (db: Db, caller: Caller, { day, zone }: DayQuery) =>
  selectVisits(db)
    .where(canSeeBooking(caller))
    .where('startsAt', '>=', startOfDay(day, zone))
    .where('startsAt', '<', startOfDay(addDays(day, 1), zone))
    // Always true here. Each half matches a partial index, which spares reading the provider's whole history.
    .where(eb =>
      eb('status', 'not in', ['cancelled', 'released']).or(
        'status',
        '=',
        'cancelled',
      ),
    )
    .orderBy('startsAt');

export const readDay = async (
  context: Context,
  caller: Caller,
  query: DayQuery,
): Promise<DayVisit[]> => {
  const rows = await selectDay(context.db, caller, query)
    .where('status', '!=', 'held')
    .select(eb =>
      jsonArrayFrom(
        eb
          .selectFrom('visitTopics')
          .select('text')
          .whereRef('appointmentId', '=', 'appointments.id')
          .where('appointments.status', 'in', [
            'booked',
            'checked_in',
            'in_progress',
          ])
          .where(canSeeVisitContent(caller))
          .orderBy('position'),
      ).as('topics'),
    )
    .execute();
  const visits = rows.map(row => ({
    ...toVisit(row),
    topics: row.topics.map(topic => topic.text),
  }));

  const withTopics = visits.filter(visit => visit.topics.length > 0);
  await Promise.all([
    auditVisitsRead(context, caller, visits),
    auditVisitsRead(context, caller, withTopics, 'visit_brief'),
  ]);
  return visits;
};
