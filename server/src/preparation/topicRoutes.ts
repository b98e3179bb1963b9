import { idParams } from '@andante/contract/fields';
import {
  tickInput,
  topicInput,
  topicParams,
  topicsReadInput,
  topicsSchema,
  upcomingTopicsSchema,
} from '@andante/contract/topics';
import type { Api } from '../api';
import type { Context } from '../context';
import {
  markTopicsRead,
  putTopicFirst,
  removeTopic,
  saveTopic,
  tickTopic,
} from './changeTopics';
import { readTopics, readUpcomingTopics } from './readTopics';

export const topicRoutes = (api: Api, context: Context) => {
  api.get(
    '/upcoming-topics',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'The topics of each upcoming visit',
        response: { 200: upcomingTopicsSchema },
      },
    },
    ({ caller }) => readUpcomingTopics(context, caller),
  );

  api.get(
    '/appointments/:id/topics',
    {
      config: { allow: ['member', 'provider'] },
      schema: {
        summary: 'What the member wants to talk about',
        params: idParams,
        response: { 200: topicsSchema },
      },
    },
    ({ caller, params }) => readTopics(context, caller, params.id),
  );

  api.put(
    '/appointments/:id/topics/:topicId',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Add a topic, or reword it',
        params: topicParams,
        body: topicInput,
        response: { 200: topicsSchema },
      },
    },
    ({ caller, params, body }) => saveTopic(context, caller, params, body.text),
  );

  api.delete(
    '/appointments/:id/topics/:topicId',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Remove a topic',
        params: topicParams,
        response: { 200: topicsSchema },
      },
    },
    ({ caller, params }) => removeTopic(context, caller, params),
  );

  api.post(
    '/appointments/:id/topics/:topicId/first',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Move a topic to the top of the list',
        params: topicParams,
        response: { 200: topicsSchema },
      },
    },
    ({ caller, params }) => putTopicFirst(context, caller, params),
  );

  api.put(
    '/appointments/:id/topics/:topicId/tick',
    {
      config: { allow: ['member', 'provider'] },
      schema: {
        summary: 'Tick a topic off, or untick it',
        params: topicParams,
        body: tickInput,
        response: { 200: topicsSchema },
      },
    },
    ({ caller, params, body }) =>
      tickTopic(context, caller, params, body.isTicked),
  );

  api.post(
    '/appointments/:id/topics-read',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Tell the member that their provider has read these topics',
        params: idParams,
        body: topicsReadInput,
      },
    },
    ({ caller, params, body }) =>
      markTopicsRead(context, caller, params.id, body.texts),
  );
};
