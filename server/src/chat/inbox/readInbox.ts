import type { NamedPerson } from '@andante/contract/chat';
import type {
  InboxDetails,
  InboxEntry,
  InboxQuery,
} from '@andante/contract/inbox';
import { type Page, PAGE_SIZE, toPage } from '@andante/contract/paging';
import { type InferResult, type NotNull, sql, type SqlBool } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { canCoordinate } from '../../access';
import { audit } from '../../audit';
import type { Caller, Context } from '../../context';
import type { Db } from '../../database/connect';
import { notFound } from '../../errors';

const PREVIEW = sql<string>`case
  when refill_id is not null then 'Refill request'
  when text <> '' then left(text, 140)
  when photo_id is not null then 'Photo'
  when suggestion is not null then 'Suggested visit'
  else 'Booking update'
end`;

const personIn = (column: string) => sql<NamedPerson | null>`(
  select json_build_object('id', person.id, 'name', person.preferred_name)
  from users person where person.id = ${sql.ref(column)}
)`;

const selectEntries = (db: Db, caller: Caller) =>
  db
    .selectFrom('users')
    .leftJoin('chatThreads', 'chatThreads.memberId', 'users.id')
    .select(eb => [
      'id',
      'preferredName as name',
      'pronouns',
      'state',
      'email',
      'waitingSince',
      personIn('chatThreads.coordinatorId').as('coordinator'),
      jsonObjectFrom(
        eb
          .selectFrom('chatMessages')
          .select([
            'sentAt',
            PREVIEW.as('preview'),
            personIn('chatMessages.senderId').$notNull().as('sender'),
          ])
          .whereRef('chatMessages.memberId', '=', 'chatThreads.memberId')
          .whereRef('sequence', '=', 'lastSequence'),
      ).as('lastMessage'),
    ])
    .where('role', '=', 'member')
    .where('consentAt', 'is not', null)
    .where(canCoordinate(caller, 'users.id'))
    .$narrowType<{ state: NotNull; email: NotNull }>();

type Entries = ReturnType<typeof selectEntries>;

const toEntry = ({
  waitingSince,
  lastMessage,
  ...member
}: InferResult<Entries>[number]): InboxEntry => ({
  ...member,
  waitingSince: waitingSince?.toISOString() ?? null,
  lastMessage: lastMessage && {
    ...lastMessage,
    sentAt: new Date(lastMessage.sentAt).toISOString(),
  },
});

const inInboxOrder = (entries: Entries, after?: string) =>
  entries
    .where('inboxRank', 'is not', null)
    .$if(after !== undefined, query =>
      query.where(
        sql`(inbox_rank, member_id)`,
        '>',
        sql`(select inbox_rank, member_id from chat_threads where member_id = ${after})`,
      ),
    )
    .orderBy('inboxRank')
    .orderBy('memberId');

/** Names that begin with the search come first. When they fill the page, as a common one does, nothing else is read. */
const findMatches = async (
  entries: Entries,
  search: string,
  after?: string,
) => {
  const literal = search.replace(/[\\%_]/g, '\\$&');
  const begins = sql<SqlBool>`plain_name like plainly(${`${literal}%`})`;
  const contains = sql<SqlBool>`plain_name_and_email like plainly(${`%${literal}%`})`;

  const byName = entries
    .$if(after !== undefined, query =>
      query.where(
        sql`(not ${begins}, plain_name, id)`,
        '>',
        sql`(select not ${begins}, plain_name, id from users where id = ${after})`,
      ),
    )
    .orderBy('plainName')
    .orderBy('id');

  const first = await byName.where(begins).execute();
  if (first.length > PAGE_SIZE) {
    return first;
  }

  const others = await byName
    .where(contains)
    .where(eb => eb.not(begins))
    .execute();
  return [...first, ...others];
};

/** Threads with the longest wait first or, for a search, members by name. */
export const listInbox = async (
  { db, clock }: Context,
  caller: Caller,
  { view, search, after }: InboxQuery,
): Promise<Page<InboxEntry>> => {
  const inView = selectEntries(db, caller).where(eb =>
    eb.and(
      {
        all: {},
        mine: { coordinatorId: caller.id },
        unassigned: { coordinatorId: null },
      }[view],
    ),
  );
  const entries = inView.limit(PAGE_SIZE + 1);

  const rows = search
    ? await findMatches(entries, search, after)
    : await inInboxOrder(entries, after).execute();
  const page = toPage(rows.map(toEntry));

  await audit(db, caller, {
    action: 'read',
    subject: 'thread',
    memberIds: page.items.map(entry => entry.id),
    at: clock.now(),
  });
  return page;
};

export const readInboxDetails = async (
  { db, clock }: Context,
  caller: Caller,
  memberId: string,
): Promise<InboxDetails> => {
  const { phone, ...row } = await selectEntries(db, caller)
    .select('phone')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(notFound);

  await audit(db, caller, {
    action: 'read',
    subject: 'thread',
    memberIds: [memberId],
    at: clock.now(),
  });
  return { ...toEntry(row), phone };
};
