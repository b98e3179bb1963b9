import {
  type Message,
  MESSAGES_PER_PAGE,
  type Thread,
} from '@andante/contract/chat';
import { PAGE_SIZE } from '@andante/contract/paging';
import { sql } from 'kysely';
import { memberActedFor } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { selectRefills, toRefill } from '../refills/selectRefills';
import { selectCoordinators } from './selectCoordinators';
import { selectMessages, toMessages } from './selectMessages';

const MAX_TEAM_NAMES = 3;

/** Gives the id of the member whose thread the caller may read, and audits the reading. */
export const openThread = async (
  { db, clock }: Context,
  caller: Caller,
  namedMemberId?: string,
) => {
  const memberId = await memberActedFor(db, caller, namedMemberId);

  await audit(db, caller, {
    action: 'read',
    subject: 'thread',
    memberIds: [memberId],
    at: clock.now(),
  });
  return memberId;
};

const pageBefore = async (db: Db, memberId: string, before: number) => {
  const rows = await selectMessages(db, memberId)
    .where('sequence', '<', before)
    .orderBy('sequence', 'desc')
    .limit(MESSAGES_PER_PAGE)
    .execute();
  return toMessages(db, rows.reverse());
};

const findProgress = (db: Db, memberId: string) =>
  db
    .selectFrom('chatThreads')
    .select([
      'coordinatorId',
      'lastSequence',
      'memberReadSequence',
      'staffReadSequence',
      sql<number>`(
        select count(*)::integer from chat_messages
        where member_id = ${memberId} and sequence > member_read_sequence and sender_id <> member_id
      )`.as('unreadForMember'),
    ])
    .where('memberId', '=', memberId)
    .executeTakeFirst();

const NOT_STARTED = {
  coordinatorId: null,
  lastSequence: 0,
  memberReadSequence: 0,
  staffReadSequence: 0,
  unreadForMember: 0,
};

export const readThread = async (
  context: Context,
  caller: Caller,
  namedMemberId?: string,
): Promise<Thread> => {
  const { db } = context;
  const memberId = await openThread(context, caller, namedMemberId);
  const progress = (await findProgress(db, memberId)) ?? NOT_STARTED;

  // Ending the page where the count ended keeps the two in step.
  const [messages, team, refills] = await Promise.all([
    pageBefore(db, memberId, progress.lastSequence + 1),
    selectCoordinators(db).execute(),
    selectRefills(db)
      .where('memberId', '=', memberId)
      .orderBy('createdAt', 'desc')
      .limit(PAGE_SIZE)
      .execute(),
  ]);

  return {
    memberId,
    coordinator: team.find(({ id }) => id === progress.coordinatorId) ?? null,
    teamNames: team.slice(0, MAX_TEAM_NAMES).map(({ name }) => name),
    readBy: {
      member: progress.memberReadSequence,
      staff: progress.staffReadSequence,
    },
    unreadForMember: progress.unreadForMember,
    messages,
    refills: refills.map(toRefill),
  };
};

export const readOlderMessages = async (
  context: Context,
  caller: Caller,
  { memberId, before }: { memberId?: string; before: number },
): Promise<Message[]> =>
  pageBefore(context.db, await openThread(context, caller, memberId), before);
