import { ageOn } from '@andante/contract/age';
import type { Brief } from '@andante/contract/brief';
import { dayIn } from '@andante/contract/time';
import { canSeeVisitContent } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import { notFound } from '../errors';
import { selectVisitContent } from '../preparation/visitContent';
import { allergiesOf } from '../records/allergies';
import { readAfterVisit } from './readSummary';

const readLastVisit = async (
  context: Context,
  provider: Caller,
  visit: { memberId: string; startsAt: Date },
) => {
  const last = await context.db
    .selectFrom('appointments')
    .innerJoin('visitSummaries', 'appointmentId', 'appointments.id')
    .select('appointments.id')
    .where('memberId', '=', visit.memberId)
    .where('startsAt', '<', visit.startsAt)
    .where(canSeeVisitContent(provider))
    .orderBy('startsAt', 'desc')
    .limit(1)
    .executeTakeFirst();

  return last ? readAfterVisit(context, provider, last.id) : null;
};

export const readBrief = async (
  context: Context,
  provider: Caller,
  visitId: string,
): Promise<Brief> => {
  const { db, clock } = context;
  const visit = await selectVisitContent(db, provider, visitId)
    .innerJoin('users', 'users.id', 'appointments.memberId')
    .select(['memberId', 'startsAt', 'dateOfBirth', 'timezone'])
    .executeTakeFirstOrThrow(notFound);
  const today = dayIn(clock.now(), visit.timezone);

  const [allergies, lastVisit] = await Promise.all([
    allergiesOf(db, visit.memberId),
    readLastVisit(context, provider, visit),
    audit(db, provider, {
      action: 'read',
      subject: 'visit_brief',
      memberIds: [visit.memberId],
      at: clock.now(),
    }),
  ]);
  return {
    age: visit.dateOfBirth ? ageOn(visit.dateOfBirth, today) : null,
    allergies,
    lastVisit,
  };
};
