import type { Topic, UpcomingTopics } from '@andante/contract/topics';
import { type Expression, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { canSeeVisitContent } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { notFound } from '../errors';
import { isUpcomingAt } from '../visits/readVisits';
import { selectVisitContent } from './visitContent';

const selectTopics = (db: Db, visitId: string | Expression<string>) =>
  db
    .selectFrom('visitTopics')
    .innerJoin('appointments as visit', 'visit.id', 'appointmentId')
    .select([
      'visitTopics.id',
      'text',
      'isTicked',
      'isCarriedOver',
      sql<boolean>`read_by is not distinct from visit.provider_id`.as('isRead'),
    ])
    .where('appointmentId', '=', visitId)
    .orderBy('position');

/** The topics of a visit whose reach has been checked, in the member's order. */
export const topicsOf = (db: Db, visitId: string): Promise<Topic[]> =>
  selectTopics(db, visitId).execute();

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

export const readUpcomingTopics = async (
  { db, clock }: Context,
  member: Caller,
): Promise<UpcomingTopics> => {
  const visits = await db
    .selectFrom('appointments')
    .select(({ ref }) => [
      'id',
      jsonArrayFrom(selectTopics(db, ref('appointments.id'))).as('topics'),
    ])
    .where(canSeeVisitContent(member))
    .where(isUpcomingAt(clock.now()))
    .execute();

  return Object.fromEntries(visits.map(({ id, topics }) => [id, topics]));
};
