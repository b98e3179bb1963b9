import { type Page, PAGE_SIZE, toPage } from '@andante/contract/paging';
import { addMinutes } from '@andante/contract/time';
import {
  JOIN_LATE_MINUTES,
  WAITING_STATUSES,
} from '@andante/contract/visitRules';
import type { Visit, VisitListQuery } from '@andante/contract/visits';
import { sql, type SqlBool } from 'kysely';
import { canSeeBooking, memberActedFor } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { notFound } from '../errors';
import { selectVisits, toVisit } from './selectVisits';

/** The contract's `isUpcoming`, as a condition on `appointments`. */
export const isUpcomingAt = (now: Date) => sql<SqlBool>`(
  appointments.status = 'in_progress' or (
    appointments.status in (${sql.join(WAITING_STATUSES)})
    and appointments.ends_at + appointments.delay_minutes * interval '1 minute' >= ${addMinutes(now, -JOIN_LATE_MINUTES)}
  )
)`;

/** One booking within the caller's reach, or 404. */
export const findVisit = async (
  db: Db,
  caller: Caller,
  visitId: string,
): Promise<Visit> =>
  toVisit(
    await selectVisits(db)
      .where('appointments.id', '=', visitId)
      .where(canSeeBooking(caller))
      .executeTakeFirstOrThrow(notFound),
  );

export const readVisit = async (
  { db, clock }: Context,
  caller: Caller,
  visitId: string,
): Promise<Visit> => {
  const visit = await findVisit(db, caller, visitId);

  await audit(db, caller, {
    action: 'read',
    subject: 'bookings',
    memberIds: [visit.member.id],
    at: clock.now(),
  });
  return visit;
};

/** Upcoming visits soonest first, or past ones latest first. */
export const listVisits = async (
  { db, clock }: Context,
  caller: Caller,
  { when, after, ...named }: VisitListQuery,
): Promise<Page<Visit>> => {
  const now = clock.now();
  const memberId = await memberActedFor(db, caller, named.memberId);
  const upcoming = when === 'upcoming';
  const direction = upcoming ? 'asc' : 'desc';

  const rows = await selectVisits(db)
    .where('memberId', '=', memberId)
    .where('status', '!=', 'held')
    .where(eb => (upcoming ? isUpcomingAt(now) : eb.not(isUpcomingAt(now))))
    .$if(after !== undefined, query =>
      query.where(
        sql`(starts_at, id)`,
        upcoming ? '>' : '<',
        sql`(select starts_at, id from appointments where id = ${after} and member_id = ${memberId})`,
      ),
    )
    .orderBy('startsAt', direction)
    .orderBy('appointments.id', direction)
    .limit(PAGE_SIZE + 1)
    .execute();

  await audit(db, caller, {
    action: 'read',
    subject: 'bookings',
    memberIds: [memberId],
    at: now,
  });
  return toPage(rows.map(toVisit));
};
