import { type Page, PAGE_SIZE, toPage } from '@andante/contract/paging';
import {
  type InboxRefill,
  type QueuedRefill,
  type Refill,
  type RefillListQuery,
  UNDECIDED_STATUSES,
} from '@andante/contract/refills';
import { type InferResult, type NotNull, sql } from 'kysely';
import { canSeeRefill, countsAsCare } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { allergiesOf } from '../records/allergies';
import { selectRefills, toRefill } from './selectRefills';

const REFILLS_IN_SUMMARY = 3;

// Grouped first, so that each of the member's providers is looked up once and not for every visit.
const USUAL_PRESCRIBER = sql<string | null>`(
  select seen.provider_id from (
    select provider_id, max(starts_at) as last_visit from appointments
    where member_id = refill_requests.member_id and ${countsAsCare('status')}
    group by provider_id
  ) seen
  where (
    select prescribes and users.state = any (licensed_states) and account.deleted_at is null
    from providers join users account on account.id = user_id
    where user_id = seen.provider_id
  )
  order by last_visit desc limit 1
)`;

const selectWithMember = (db: Db, caller: Caller) =>
  selectRefills(db)
    .innerJoin('users', 'users.id', 'memberId')
    .select(['preferredName', 'state', 'dateOfBirth'])
    .select(USUAL_PRESCRIBER.as('usualPrescriberId'))
    .where(canSeeRefill(caller))
    .$narrowType<{ state: NotNull; dateOfBirth: NotNull }>();

/** Undecided refills come oldest first, and decided ones newest first. */
const fetchPage = async (
  db: Db,
  caller: Caller,
  { status, after }: RefillListQuery,
) => {
  const oldestFirst = UNDECIDED_STATUSES.includes(status);
  const direction = oldestFirst ? 'asc' : 'desc';

  return toPage(
    await selectWithMember(db, caller)
      .where('status', '=', status)
      .$if(after !== undefined, query =>
        query.where(
          sql`(refill_requests.created_at, refill_requests.id)`,
          oldestFirst ? '>' : '<',
          sql`(select created_at, id from refill_requests where id = ${after})`,
        ),
      )
      .orderBy('refillRequests.createdAt', direction)
      .orderBy('refillRequests.id', direction)
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
};

const toInboxRefill = (
  row: InferResult<ReturnType<typeof selectWithMember>>[number],
): InboxRefill => ({
  ...toRefill(row),
  memberName: row.preferredName,
  memberState: row.state,
  usualPrescriberId: row.usualPrescriberId,
});

const auditRead = (
  { db, clock }: Context,
  caller: Caller,
  refills: Pick<Refill, 'memberId'>[],
) =>
  audit(db, caller, {
    action: 'read',
    subject: 'refills',
    memberIds: refills.map(refill => refill.memberId),
    at: clock.now(),
  });

export const listInboxRefills = async (
  context: Context,
  caller: Caller,
  query: RefillListQuery,
): Promise<Page<InboxRefill>> => {
  const { items, next } = await fetchPage(context.db, caller, query);

  await auditRead(context, caller, items);
  return { items: items.map(toInboxRefill), next };
};

export const listUndecidedRefills = async (
  context: Context,
  caller: Caller,
): Promise<InboxRefill[]> => {
  const rows = await selectWithMember(context.db, caller)
    .where('status', 'in', UNDECIDED_STATUSES)
    // New ones first, in the order of an index.
    .orderBy('status')
    .orderBy('refillRequests.createdAt')
    .limit(REFILLS_IN_SUMMARY)
    .execute();

  await auditRead(context, caller, rows);
  return rows.map(toInboxRefill);
};

/** The refills sent to a provider, each with the little of the chart that deciding it takes. */
export const listRefillQueue = async (
  context: Context,
  caller: Caller,
  query: RefillListQuery,
): Promise<Page<QueuedRefill>> => {
  const { items: rows, next } = await fetchPage(context.db, caller, query);
  const items = await Promise.all(
    rows.map(async row => ({
      ...toRefill(row),
      memberName: row.preferredName,
      dateOfBirth: row.dateOfBirth,
      allergies:
        row.status === 'sent_to_provider'
          ? await allergiesOf(context.db, row.memberId)
          : null,
    })),
  );

  await auditRead(context, caller, items);
  return { items, next };
};

export const countRefillsToDecide = ({ db }: Context, caller: Caller) =>
  db
    .selectFrom('refillRequests')
    .select(sql<number>`count(*)::integer`.as('count'))
    .where('status', '=', 'sent_to_provider')
    .where(canSeeRefill(caller))
    .executeTakeFirstOrThrow();
