import { type Comfort, NO_PREFERENCES } from '@andante/contract/comfort';
import type {
  MemberWords,
  Preparation,
  StoryInput,
} from '@andante/contract/preparation';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { canSeeChart } from '../access';
import { audit } from '../audit';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { notFound } from '../errors';
import { selectVisitContent } from './visitContent';

const wordsColumns = (db: Db, memberColumn: string) => [
  jsonObjectFrom(
    db
      .selectFrom('memberStories')
      .select(['history', 'medicines', 'tried', 'updatedAt'])
      .where('memberStories.memberId', '=', sql.ref<string>(memberColumn)),
  ).as('story'),
  db
    .selectFrom('memberComfort')
    .select('memberComfort.preferences')
    .where('memberComfort.memberId', '=', sql.ref<string>(memberColumn))
    .as('usualComfort'),
];

const toWords = (row: {
  story: (StoryInput & { updatedAt: string }) | null;
  usualComfort: Comfort | null;
}): MemberWords => ({
  story: row.story && {
    ...row.story,
    updatedAt: new Date(row.story.updatedAt).toISOString(),
  },
  usualComfort: row.usualComfort ?? NO_PREFERENCES,
});

export const readMemberWords = async (
  { db, clock }: Context,
  caller: Caller,
  memberId: string,
): Promise<MemberWords> => {
  const row = await db
    .selectFrom('users')
    .select(wordsColumns(db, 'users.id'))
    .where('users.id', '=', memberId)
    .where(canSeeChart(caller, 'users.id'))
    .executeTakeFirstOrThrow(notFound);

  await audit(db, caller, {
    action: 'read',
    subject: 'chart',
    memberIds: [memberId],
    at: clock.now(),
  });
  return toWords(row);
};

export const readPreparation = async (
  { db, clock }: Context,
  caller: Caller,
  visitId: string,
): Promise<Preparation> => {
  const row = await selectVisitContent(db, caller, visitId)
    .leftJoin('visitComfort', 'visitComfort.appointmentId', 'appointments.id')
    .leftJoin('visitAnswers', 'visitAnswers.appointmentId', 'appointments.id')
    .select(['memberId', 'reason', 'answers', 'preferences'])
    .select(wordsColumns(db, 'appointments.memberId'))
    .executeTakeFirstOrThrow(notFound);

  await audit(db, caller, {
    action: 'read',
    subject: 'visit_brief',
    memberIds: [row.memberId],
    at: clock.now(),
  });
  return {
    ...toWords(row),
    reason: row.reason,
    answers: row.answers ?? {},
    visitComfort: row.preferences,
  };
};
