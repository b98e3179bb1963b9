import { ageOn } from '@andante/contract/age';
import type {
  Chart,
  ChartListQuery,
  ChartMember,
  ChartVisit,
} from '@andante/contract/chart';
import { type Page, PAGE_SIZE, toPage } from '@andante/contract/paging';
import { dayIn } from '@andante/contract/time';
import { type Expression, type InferResult, type NotNull, sql } from 'kysely';
import { canSeeBooking, canSeeChart, canSeeVisitContent } from '../access';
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

/** Without capitals, accents or apostrophes, so that "zoe" finds Zoë. */
const plainly = (name: Expression<string>) =>
  sql`lower(regexp_replace(normalize(${name}, nfd), ${"[\u0300-\u036f'’]"}, '', 'g'))`;

/** A provider's members, by name. */
export const listChartMembers = async (
  { db, clock }: Context,
  caller: Caller,
  { search, after }: ChartListQuery,
): Promise<Page<ChartMember>> => {
  const now = clock.now();
  const name = plainly(sql.ref('preferredName'));

  const rows = await selectMembers(db, caller)
    .where(sql`strpos(${name}, ${plainly(sql.val(search))})`, '>', 0)
    .$if(after !== undefined, query =>
      query.where(
        sql`(${name}, id)`,
        '>',
        sql`(select ${name}, id from users where id = ${after} and ${canSeeChart(caller, 'users.id')})`,
      ),
    )
    .orderBy(name)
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

export const readChart = async (
  context: Context,
  caller: Caller,
  memberId: string,
): Promise<Chart> => {
  const { db, clock } = context;
  await openChart(context, caller, memberId, 'chart');

  const [member, nextVisit] = await Promise.all([
    selectMembers(db, caller)
      .where('id', '=', memberId)
      .executeTakeFirstOrThrow(notFound),
    selectVisits(db)
      .where('memberId', '=', memberId)
      .where(canSeeBooking(caller))
      .where(isUpcomingAt(clock.now()))
      .orderBy('startsAt')
      .limit(1)
      .executeTakeFirst(),
  ]);

  return {
    member: toMember(member, clock.now()),
    nextVisit: nextVisit ? toVisit(nextVisit) : null,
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

  const rows = await selectVisits(context.db)
    .where('memberId', '=', memberId)
    .where('status', 'not in', ['held', 'cancelled'])
    .where(canSeeVisitContent(caller))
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

  return toPage(rows.map(toVisit));
};
