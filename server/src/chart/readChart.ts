import { ageOn } from '@andante/contract/age';
import type {
  Chart,
  ChartListQuery,
  ChartMember,
  ChartVisit,
} from '@andante/contract/chart';
import { type Page, PAGE_SIZE, toPage } from '@andante/contract/paging';
import { dayIn } from '@andante/contract/time';
import { type InferResult, type NotNull, sql, type SqlBool } from 'kysely';
import { canSeeChart, canSeeVisitContent } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { notFound } from '../errors';
import { isUpcomingAt } from '../visits/readVisits';
import { selectVisits, toVisit } from '../visits/selectVisits';
import { openChart } from './openChart';

const selectMembers = (db: Db, caller: Caller) =>
  db
    .selectFrom('users')
    .select([
      'id',
      'preferredName as name',
      'pronouns',
      'dateOfBirth',
      'state',
      'timezone',
    ])
    .where(canSeeChart(caller, 'users.id'))
    .$narrowType<{ dateOfBirth: NotNull; state: NotNull }>();

type MemberRow = InferResult<ReturnType<typeof selectMembers>>[number];

const toMember = ({ timezone, ...row }: MemberRow, now: Date): ChartMember => ({
  ...row,
  age: ageOn(row.dateOfBirth, dayIn(now, timezone)),
});

/** A provider's members, by name. */
export const listChartMembers = async (
  { db, clock }: Context,
  caller: Caller,
  { search, after }: ChartListQuery,
): Promise<Page<ChartMember>> => {
  const now = clock.now();

  const rows = await selectMembers(db, caller)
    // Always true here. It starts the search from the provider's own members, not the clinic's.
    .where(
      sql<SqlBool>`id = any(array(select member_id from appointments where provider_id = ${caller.id}))`,
    )
    .where(sql`strpos(plain_name, plainly(${search}))`, '>', 0)
    .$if(after !== undefined, query =>
      query.where(
        sql`(plain_name, id)`,
        '>',
        sql`(select plain_name, id from users where id = ${after} and ${canSeeChart(caller, 'users.id')})`,
      ),
    )
    .orderBy('plainName')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  const page = toPage(rows.map(row => toMember(row, now)));

  // The list says who has booked with the provider, and opens nobody's chart.
  await audit(db, caller, {
    action: 'read',
    subject: 'bookings',
    memberIds: page.items.map(member => member.id),
    at: now,
  });
  return page;
};

const hasSummary = sql<boolean>`exists (select from visit_summaries where appointment_id = appointments.id)`;

const selectChartVisits = (db: Db, caller: Caller, memberId: string) =>
  selectVisits(db)
    .select(hasSummary.as('hasSummary'))
    .where('memberId', '=', memberId)
    .where('status', 'not in', ['held', 'cancelled'])
    .where(canSeeVisitContent(caller));

type VisitRow = InferResult<ReturnType<typeof selectChartVisits>>[number];

const toChartVisit = (row: VisitRow): ChartVisit => {
  const { id, status, service, provider, mode, location, start } = toVisit(row);
  return {
    id,
    status,
    service,
    provider,
    mode,
    location,
    start,
    hasSummary: row.hasSummary,
  };
};

export const readChart = async (
  context: Context,
  caller: Caller,
  memberId: string,
): Promise<Chart> => {
  const { db, clock } = context;
  await openChart(context, caller, memberId, 'chart');

  const ownVisit = selectChartVisits(db, caller, memberId)
    .where('providerId', '=', caller.id)
    .limit(1);
  const [member, next, unsummarized] = await Promise.all([
    selectMembers(db, caller)
      .where('id', '=', memberId)
      .executeTakeFirstOrThrow(notFound),
    ownVisit
      .where(isUpcomingAt(clock.now()))
      .orderBy('startsAt')
      .executeTakeFirst(),
    ownVisit
      .where('status', 'in', ['in_progress', 'completed'])
      .where(eb => eb.not(hasSummary))
      .orderBy('startsAt', 'desc')
      .executeTakeFirst(),
  ]);

  return {
    member: toMember(member, clock.now()),
    nextVisit: next ? toChartVisit(next) : null,
    visitToSummarize: unsummarized ? toChartVisit(unsummarized) : null,
  };
};

/** The member's visits with the whole team, latest first, as far as the caller may read them. */
export const listChartVisits = async (
  context: Context,
  caller: Caller,
  memberId: string,
  after?: string,
): Promise<Page<ChartVisit>> => {
  await openChart(context, caller, memberId, 'bookings');

  const rows = await selectChartVisits(context.db, caller, memberId)
    .$if(after !== undefined, query =>
      query.where(
        sql`(starts_at, id)`,
        '<',
        sql`(select starts_at, id from appointments where id = ${after} and member_id = ${memberId})`,
      ),
    )
    .orderBy('startsAt', 'desc')
    .orderBy('appointments.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  return toPage(rows.map(toChartVisit));
};
