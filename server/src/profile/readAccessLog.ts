import { ROLE_NAMES } from '@andante/contract/account';
import type { Page } from '@andante/contract/paging';
import type { StaffAccess } from '@andante/contract/privacy';
import { addDays, dayIn, startOfDay } from '@andante/contract/time';
import { sql } from 'kysely';
import { readMe } from '../account/readMe';
import type { AuditSubject } from '../auth/tables';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';

const DAYS_PER_PAGE = 30;

const SUBJECT_NAMES: Record<AuditSubject, string> = {
  chart: 'chart',
  records: 'records',
  plan: 'care plan',
  journal: 'shared journal',
  // Members aren't told whether their chart has cautions.
  cautions: 'chart',
  visit_brief: 'visit preparation',
  visit_summary: 'visit summary',
  bookings: 'bookings',
  payment_methods: 'payment methods',
  thread: 'messages',
  refills: 'refills',
};

const namesOf = (subjects: AuditSubject[]) => [
  ...new Set(subjects.map(subject => SUBJECT_NAMES[subject])),
];

const subjectsOf = (action: 'read' | 'write') =>
  sql<
    AuditSubject[]
  >`coalesce(array_agg(distinct subject) filter (where action = ${action}), '{}')`;

const findLatestEntry = (db: Db, memberId: string, before: Date) =>
  db
    .selectFrom('auditLog')
    .select('at')
    .where('memberId', '=', memberId)
    .where('at', '<', before)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();

const listByPersonAndDay = async (
  db: Db,
  memberId: string,
  { firstDay, until, zone }: { firstDay: string; until: Date; zone: string },
): Promise<StaffAccess[]> => {
  // Worked out here, since PostgreSQL may not know every zone name that a phone gives.
  const dayStarts = Array.from({ length: DAYS_PER_PAGE }, (_, index) =>
    startOfDay(addDays(firstDay, index), zone),
  );
  const days = db
    .selectFrom('auditLog')
    .select(eb => [
      'actorId',
      sql<number>`width_bucket(at, ${dayStarts}::timestamptz[]) - 1`.as(
        'dayIndex',
      ),
      eb.fn.min('at').as('firstAt'),
      eb.fn.max('at').as('lastAt'),
      subjectsOf('read').as('opened'),
      subjectsOf('write').as('changed'),
    ])
    .where('memberId', '=', memberId)
    .where('at', '>=', dayStarts[0])
    .where('at', '<', until)
    .groupBy(['actorId', 'dayIndex']);
  const rows = await db
    .selectFrom(days.as('days'))
    .innerJoin('users', 'users.id', 'actorId')
    .leftJoin('providers', 'providers.userId', 'actorId')
    .selectAll('days')
    .select(['preferredName', 'role', 'title'])
    .orderBy('lastAt', 'desc')
    .orderBy('actorId')
    .execute();

  return rows.map(row => ({
    id: `${row.firstAt.toISOString()} ${row.actorId}`,
    day: addDays(firstDay, row.dayIndex),
    name: row.preferredName,
    job: row.title ?? ROLE_NAMES[row.role],
    firstAt: row.firstAt.toISOString(),
    lastAt: row.lastAt.toISOString(),
    opened: namesOf(row.opened),
    changed: namesOf(row.changed),
  }));
};

/**
 * The member's audit log, newest first. Every refresh of a staff screen is an entry,
 * so they are gathered by person and day, and a page is whole days.
 */
export const readAccessLog = async (
  context: Context,
  caller: Caller,
  beforeDay: string | undefined,
): Promise<Page<StaffAccess>> => {
  const { db, clock } = context;
  const { timezone: zone } = await readMe(context, caller);
  const tomorrow = addDays(dayIn(clock.now(), zone), 1);
  const until = startOfDay(beforeDay ?? tomorrow, zone);

  const latest = await findLatestEntry(db, caller.id, until);
  if (!latest) {
    return { items: [], next: null };
  }

  const firstDay = addDays(dayIn(latest.at, zone), 1 - DAYS_PER_PAGE);
  const [items, earlier] = await Promise.all([
    listByPersonAndDay(db, caller.id, { firstDay, until, zone }),
    findLatestEntry(db, caller.id, startOfDay(firstDay, zone)),
  ]);
  return { items, next: earlier ? firstDay : null };
};
