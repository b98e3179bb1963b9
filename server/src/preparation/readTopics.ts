import type { Topic, TopicCounts } from '@andante/contract/topics';
import { sql } from 'kysely';
import { canSeeVisitContent } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { notFound } from '../errors';
import { isUpcomingAt } from '../visits/readVisits';
import { selectVisitContent } from './visitContent';

/** The topics of a visit whose reach has been checked, in the member's order. */
export const topicsOf = (db: Db, visitId: string): Promise<Topic[]> =>
  db
    .selectFrom('visitTopics')
    .innerJoin('appointments', 'appointments.id', 'appointmentId')
    .select([
      'visitTopics.id',
      'text',
      'isTicked',
      'isCarriedOver',
      sql<boolean>`read_by is not distinct from provider_id`.as('isRead'),
    ])
    .where('appointmentId', '=', visitId)
    .orderBy('position')
    .execute();

export const readTopics = async (
  { db, clock }: Context,
  caller: Caller,
  visitId: string,
): Promise<Topic[]> => {
  const { memberId } = await selectVisitContent(db, caller, visitId)
    .select('memberId')
    .executeTakeFirstOrThrow(notFound);

  await audit(db, caller, {
    action: 'read',
    subject: 'visit_brief',
    memberIds: [memberId],
    at: clock.now(),
  });
  return topicsOf(db, visitId);
};

export const countTopics = async (
  { db, clock }: Context,
  member: Caller,
): Promise<TopicCounts> => {
  const rows = await db
    .selectFrom('appointments')
    .innerJoin('visitTopics', 'appointmentId', 'appointments.id')
    .select(['appointmentId', sql<number>`count(*)::int`.as('count')])
    .where(canSeeVisitContent(member))
    .where(isUpcomingAt(clock.now()))
    .groupBy('appointmentId')
    .execute();

  return Object.fromEntries(rows.map(row => [row.appointmentId, row.count]));
};
