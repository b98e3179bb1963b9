import type { Insertable } from 'kysely';
import { writtenBy } from '../../server/src/chart/authors';
import type { Context } from '../../server/src/context';
import type { Tables } from '../../server/src/database/tables';

type Details<Table extends keyof Tables> = Partial<Insertable<Tables[Table]>>;

/** Writes straight into one member's chart, as one provider at one time. */
export const chartWriter = (
  { db, clock }: Context,
  memberId: string,
  providerId: string,
  at = clock.now(),
) => {
  const stamp = { memberId, ...writtenBy(providerId, at) };

  return {
    record: (details: Details<'healthRecords'> = {}) =>
      db
        .insertInto('healthRecords')
        .values({
          ...stamp,
          kind: 'concern',
          title: 'Painful, heavy periods',
          plainSummary: 'Cramps that get in the way of your day.',
          ...details,
        })
        .returningAll()
        .executeTakeFirstOrThrow(),

    goal: (details: Details<'goals'> = {}) =>
      db
        .insertInto('goals')
        .values({
          ...stamp,
          title: 'Easier periods',
          category: 'gynecology',
          ...details,
        })
        .returningAll()
        .executeTakeFirstOrThrow(),

    item: (goal: { id: string }, details: Details<'actionItems'> = {}) =>
      db
        .insertInto('actionItems')
        .values({
          ...stamp,
          goalId: goal.id,
          text: 'Keep a pain diary',
          ...details,
        })
        .returningAll()
        .executeTakeFirstOrThrow(),

    caution: (text = 'No weight goals') =>
      db
        .insertInto('cautions')
        .values({ memberId, text, createdBy: providerId, createdAt: at })
        .returningAll()
        .executeTakeFirstOrThrow(),
  };
};

export const insertJournalEntries = (
  { db, clock }: Context,
  memberId: string,
  entries: Details<'journalEntries'>[],
) =>
  db
    .insertInto('journalEntries')
    .values(
      entries.map(({ createdAt = clock.now(), ...details }) => ({
        memberId,
        text: 'Felt heard today.',
        mood: 4,
        sharedWithCareTeam: true,
        createdAt,
        updatedAt: createdAt,
        ...details,
      })),
    )
    .returningAll()
    .execute();
