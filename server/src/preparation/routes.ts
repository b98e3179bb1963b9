import { comfortSchema, visitComfortInput } from '@andante/contract/comfort';
import { idParams } from '@andante/contract/fields';
import {
  answersSchema,
  memberWordsSchema,
  preparationSchema,
  storyInput,
} from '@andante/contract/preparation';
import { delayInput } from '@andante/contract/punctuality';
import { visitSchema } from '@andante/contract/visits';
import type { Api } from '../api';
import type { Context } from '../context';
import { announceDelay, arrive } from './punctuality';
import { readMemberWords, readPreparation } from './readPreparation';
import {
  returnToUsualComfort,
  saveAnswers,
  saveStory,
  saveUsualComfort,
  saveVisitComfort,
} from './savePreparation';
import { topicRoutes } from './topicRoutes';

export const preparationRoutes = (api: Api, context: Context) => {
  topicRoutes(api, context);

  api.get(
    '/members/:id/words',
    {
      config: { allow: ['member', 'provider'] },
      schema: {
        summary: 'A member’s story and usual comfort preferences',
        params: idParams,
        response: { 200: memberWordsSchema },
      },
    },
    ({ caller, params }) => readMemberWords(context, caller, params.id),
  );

  api.put(
    '/me/story',
    {
      config: { allow: ['member'] },
      schema: { summary: 'Save my story', body: storyInput },
    },
    ({ caller, body }) => saveStory(context, caller, body),
  );

  api.put(
    '/me/comfort',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Save my usual comfort preferences',
        body: comfortSchema,
      },
    },
    ({ caller, body }) => saveUsualComfort(context, caller, body),
  );

  api.get(
    '/appointments/:id/preparation',
    {
      config: { allow: ['member', 'provider'] },
      schema: {
        summary: 'A visit’s reason, answers, comfort preferences and story',
        params: idParams,
        response: { 200: preparationSchema },
      },
    },
    ({ caller, params }) => readPreparation(context, caller, params.id),
  );

  api.put(
    '/appointments/:id/comfort',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Change my comfort preferences from a visit',
        params: idParams,
        body: visitComfortInput,
      },
    },
    ({ caller, params, body }) =>
      saveVisitComfort(context, caller, params.id, body),
  );

  api.delete(
    '/appointments/:id/comfort',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Go back to my usual comfort preferences for a visit',
        params: idParams,
      },
    },
    ({ caller, params }) => returnToUsualComfort(context, caller, params.id),
  );

  api.put(
    '/appointments/:id/answers',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Answer a visit’s optional questions',
        params: idParams,
        body: answersSchema,
      },
    },
    ({ caller, params, body }) => saveAnswers(context, caller, params.id, body),
  );

  api.put(
    '/appointments/:id/delay',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Say how late I am running',
        params: idParams,
        body: delayInput,
        response: { 200: visitSchema },
      },
    },
    ({ caller, params, body }) =>
      announceDelay(context, caller, params.id, body.minutes),
  );

  api.post(
    '/appointments/:id/arrival',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Say that I am at the clinic',
        params: idParams,
        response: { 200: visitSchema },
      },
    },
    ({ caller, params }) => arrive(context, caller, params.id),
  );
};
