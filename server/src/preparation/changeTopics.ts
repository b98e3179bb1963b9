import { MAX_TOPICS, type Topic } from '@andante/contract/topics';
import { sql } from 'kysely';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { conflict, notFound } from '../errors';
import { announceChange, userRoom } from '../realtime/rooms';
import { topicsOf } from './readTopics';
import { changeOpenVisit, findOwnVisit } from './visitContent';

interface TopicParams {
  /** The visit's id. */
  id: string;
  topicId: string;
}

// Counts and the provider's day show the list too. Ticks and receipts show only in the list.
const EVERY_VISIT_QUERY = ['visits'];
const topicsQuery = (visitId: string) => ['visits', 'topics', visitId];

const updateTopic = (tx: Tx, { id, topicId }: TopicParams) =>
  tx
    .updateTable('visitTopics')
    .where('id', '=', topicId)
    .where('appointmentId', '=', id)
    .returning('id');

const changeList = (
  context: Context,
  caller: Caller,
  visitId: string,
  change: (tx: Tx) => Promise<unknown>,
  queryKey = EVERY_VISIT_QUERY,
): Promise<Topic[]> =>
  changeOpenVisit(context, caller, { visitId, queryKey }, async tx => {
    await change(tx);
    return topicsOf(tx, visitId);
  });

/** Adds a topic under an id that the app made, or rewords it. Safe to repeat. */
export const saveTopic = (
  context: Context,
  member: Caller,
  params: TopicParams,
  text: string,
) =>
  changeList(context, member, params.id, async tx => {
    const topics = await topicsOf(tx, params.id);
    if (topics.some(topic => topic.id === params.topicId)) {
      return updateTopic(tx, params)
        .set({ text, readBy: null })
        .where('text', '!=', text)
        .execute();
    }
    if (topics.length >= MAX_TOPICS) {
      throw conflict(
        'too_many_topics',
        `A visit has room for ${MAX_TOPICS} topics. Remove one to add this.`,
      );
    }

    return tx
      .insertInto('visitTopics')
      .values({
        id: params.topicId,
        appointmentId: params.id,
        text,
        position: sql`(select coalesce(max(position), 0) + 1 from visit_topics where appointment_id = ${params.id})`,
        createdAt: context.clock.now(),
      })
      .onConflict(taken => taken.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
  });

export const removeTopic = (
  context: Context,
  member: Caller,
  { id, topicId }: TopicParams,
) =>
  changeList(context, member, id, tx =>
    tx
      .deleteFrom('visitTopics')
      .where('id', '=', topicId)
      .where('appointmentId', '=', id)
      .execute(),
  );

export const putTopicFirst = (
  context: Context,
  member: Caller,
  params: TopicParams,
) =>
  changeList(context, member, params.id, tx =>
    updateTopic(tx, params)
      .set({
        position: sql`(select min(position) - 1 from visit_topics where appointment_id = ${params.id})`,
      })
      .executeTakeFirstOrThrow(notFound),
  );

export const tickTopic = (
  context: Context,
  caller: Caller,
  params: TopicParams,
  isTicked: boolean,
) =>
  changeList(
    context,
    caller,
    params.id,
    tx =>
      updateTopic(tx, params)
        .set({ isTicked })
        .executeTakeFirstOrThrow(notFound),
    topicsQuery(params.id),
  );

/** Fetching the topics is what the audit log records, so the receipt adds no entry. */
export const markTopicsRead = async (
  { db, io }: Context,
  provider: Caller,
  visitId: string,
  texts: string[],
): Promise<void> => {
  const visit = await findOwnVisit(db, provider, visitId);

  await db
    .updateTable('visitTopics')
    .set({ readBy: provider.id })
    .where('appointmentId', '=', visitId)
    .where('text', 'in', texts)
    .execute();
  announceChange(io, topicsQuery(visitId), [
    userRoom(visit.member.id),
    userRoom(provider.id),
  ]);
};
