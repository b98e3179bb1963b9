import type { Context } from '../../server/src/context';

/** Written straight to the database, so that the visit can be in any status. */
export const insertTopics = (
  { db, clock }: Context,
  visit: { id: string },
  texts: string[],
) =>
  db
    .insertInto('visitTopics')
    .values(
      texts.map((text, position) => ({
        appointmentId: visit.id,
        text,
        position,
        createdAt: clock.now(),
      })),
    )
    .returning(['id', 'text'])
    .execute();
