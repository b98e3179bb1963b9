import type { Comfort, VisitComfortInput } from '@andante/contract/comfort';
import {
  type Answers,
  answersTo,
  type StoryInput,
} from '@andante/contract/preparation';
import { dayIn } from '@andante/contract/time';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { announceChange, userRoom } from '../realtime/rooms';
import { isUpcomingAt } from '../visits/readVisits';
import { changeOpenVisit } from './visitContent';

const queryKey = ['visits', 'preparation'];

// A member may be traveling, so a day is in the future only if it has begun nowhere.
const EARLIEST_ZONE = 'Pacific/Kiritimati';

/** Refreshes the member's other devices, and the briefs of their upcoming visits. */
const announceWords = async ({ db, io, clock }: Context, memberId: string) => {
  const visits = await db
    .selectFrom('appointments')
    .select('providerId')
    .where('memberId', '=', memberId)
    .where(isUpcomingAt(clock.now()))
    .execute();
  const readers = [memberId, ...visits.map(visit => visit.providerId)];

  announceChange(io, queryKey, readers.map(userRoom));
};

/** Emptying every part removes the story. */
export const saveStory = async (
  context: Context,
  member: Caller,
  input: StoryInput,
): Promise<void> => {
  const { db, clock } = context;
  const story = { ...input, updatedAt: clock.now() };

  if (Object.values(input).some(Boolean)) {
    await db
      .insertInto('memberStories')
      .values({ ...story, memberId: member.id })
      .onConflict(saved => saved.column('memberId').doUpdateSet(story))
      .execute();
  } else {
    await db
      .deleteFrom('memberStories')
      .where('memberId', '=', member.id)
      .execute();
  }
  await announceWords(context, member.id);
};

const storeUsualComfort = (db: Db, memberId: string, comfort: Comfort) => {
  const preferences = JSON.stringify(comfort);

  return db
    .insertInto('memberComfort')
    .values({ memberId, preferences })
    .onConflict(saved => saved.column('memberId').doUpdateSet({ preferences }))
    .execute();
};

const dropVisitComfort = async (db: Db, visitId: string) => {
  await db
    .deleteFrom('visitComfort')
    .where('appointmentId', '=', visitId)
    .execute();
};

export const saveUsualComfort = async (
  context: Context,
  member: Caller,
  comfort: Comfort,
): Promise<void> => {
  await storeUsualComfort(context.db, member.id, comfort);
  await announceWords(context, member.id);
};

export const saveVisitComfort = async (
  context: Context,
  member: Caller,
  visitId: string,
  { forEveryVisit, ...comfort }: VisitComfortInput,
): Promise<void> => {
  await changeOpenVisit(context, member, { visitId, queryKey }, async tx => {
    await dropVisitComfort(tx, visitId);
    if (forEveryVisit) {
      return storeUsualComfort(tx, member.id, comfort);
    }
    return tx
      .insertInto('visitComfort')
      .values({ appointmentId: visitId, preferences: JSON.stringify(comfort) })
      .execute();
  });

  if (forEveryVisit) {
    await announceWords(context, member.id);
  }
};

export const returnToUsualComfort = (
  context: Context,
  member: Caller,
  visitId: string,
): Promise<void> =>
  changeOpenVisit(context, member, { visitId, queryKey }, tx =>
    dropVisitComfort(tx, visitId),
  );

export const saveAnswers = (
  context: Context,
  member: Caller,
  visitId: string,
  input: Answers,
): Promise<void> =>
  changeOpenVisit(context, member, { visitId, queryKey }, async (tx, visit) => {
    const today = dayIn(context.clock.now(), EARLIEST_ZONE);
    const answers = JSON.stringify(
      answersTo(visit.service.id, today).parse(input),
    );

    await tx
      .insertInto('visitAnswers')
      .values({ appointmentId: visitId, answers })
      .onConflict(saved =>
        saved.column('appointmentId').doUpdateSet({ answers }),
      )
      .execute();
  });
