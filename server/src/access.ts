import { sql, type SqlBool } from 'kysely';
import type { Caller } from './context';
import type { Db } from './database/connect';
import { notFound } from './errors';

/*
 * Who sees what. Each `canSee…` is a condition for a query's WHERE, so a row
 * out of reach is never fetched and answers 404 like one that doesn't exist.
 */

const NOBODY = sql<SqlBool>`false`;
const EVERYBODY = sql<SqlBool>`true`;

const isCaller = (caller: Caller, column: string) =>
  sql<SqlBool>`${sql.ref(column)} = ${caller.id}`;

const isCurrentMember = (memberColumn: string) => sql<SqlBool>`exists (
  select from users current_member
  where current_member.id = ${sql.ref(memberColumn)} and current_member.deleted_at is null
)`;

/** Whether a visit in this status puts its provider on the member's care team. */
export const countsAsCare = (statusColumn: string) =>
  sql<SqlBool>`${sql.ref(statusColumn)} not in ('held', 'released', 'cancelled')`;

const caresFor = (
  caller: Caller,
  memberColumn: string,
  kindOfCare = EVERYBODY,
) => sql<SqlBool>`(exists (
  select from appointments care
  where care.provider_id = ${caller.id} and care.member_id = ${sql.ref(memberColumn)}
    and ${countsAsCare('care.status')} and ${kindOfCare}
) and ${isCurrentMember(memberColumn)})`;

const isMentalHealth = (serviceColumn: string) =>
  sql<SqlBool>`${sql.ref(serviceColumn)} in (select id from services where category = 'mental_health')`;

/** Records, plan, shared journal, story and comfort preferences: the member and their providers. */
export const canSeeChart = (caller: Caller, memberColumn: string) => {
  if (caller.role === 'member') {
    return isCaller(caller, memberColumn);
  }
  return caller.role === 'provider' ? caresFor(caller, memberColumn) : NOBODY;
};

/**
 * A visit's reason, answers, topics, note and summary, in a query on `appointments`.
 * Of a mental health visit, only the member's mental health providers read them.
 */
export const canSeeVisitContent = (caller: Caller) => {
  if (caller.role !== 'provider') {
    return canSeeChart(caller, 'appointments.memberId');
  }
  return caresFor(
    caller,
    'appointments.memberId',
    sql<SqlBool>`(${isMentalHealth('care.serviceId')} or not ${isMentalHealth('appointments.serviceId')})`,
  );
};

/** Threads, refills and payment methods: the member and every coordinator. */
export const canCoordinate = (caller: Caller, memberColumn: string) => {
  if (caller.role === 'member') {
    return isCaller(caller, memberColumn);
  }
  return caller.role === 'coordinator' ? isCurrentMember(memberColumn) : NOBODY;
};

const isPartyTo = (caller: Caller, table: 'appointments' | 'refillRequests') =>
  caller.role === 'provider'
    ? sql<SqlBool>`(${isCaller(caller, `${table}.providerId`)} and ${isCurrentMember(`${table}.memberId`)})`
    : canCoordinate(caller, `${table}.memberId`);

/** A booking, in a query on `appointments`: its member, its provider and every coordinator. */
export const canSeeBooking = (caller: Caller) =>
  isPartyTo(caller, 'appointments');

/** A refill, in a query on `refillRequests`: its member, the provider it was sent to and every coordinator. */
export const canSeeRefill = (caller: Caller) =>
  isPartyTo(caller, 'refillRequests');

const selectMember = (db: Db, memberId: string) =>
  db
    .selectFrom('users')
    .select('id')
    .where('id', '=', memberId)
    .where('role', '=', 'member')
    .where('consentAt', 'is not', null);

/** For an insert, or a list that must answer 404 rather than come back empty. */
export const requireChart = async (
  db: Db,
  caller: Caller,
  memberId: string,
): Promise<void> => {
  await selectMember(db, memberId)
    .where(canSeeChart(caller, 'users.id'))
    .executeTakeFirstOrThrow(notFound);
};

/** The member a request is for: the caller, or the one a coordinator names. */
export const memberActedFor = async (
  db: Db,
  caller: Caller,
  memberId = caller.id,
): Promise<string> => {
  if (caller.role !== 'member' || memberId !== caller.id) {
    await selectMember(db, memberId)
      .where(canCoordinate(caller, 'users.id'))
      .executeTakeFirstOrThrow(notFound);
  }
  return memberId;
};
