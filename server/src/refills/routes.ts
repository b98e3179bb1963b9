import { idParams } from '@andante/contract/fields';
import { pageOf } from '@andante/contract/paging';
import {
  decisionInput,
  forwardInput,
  inboxRefillSchema,
  queuedRefillSchema,
  refillListQuery,
  refillSchema,
} from '@andante/contract/refills';
import { z } from 'zod';
import type { Api } from '../api';
import type { Context } from '../context';
import { closeRefill, decideRefill, forwardRefill } from './changeRefill';
import {
  countRefillsToDecide,
  listInboxRefills,
  listRefillQueue,
} from './listRefills';

/** A member requests a refill by sending it as a message. */
export const refillsRoutes = (api: Api, context: Context) => {
  api.get(
    '/refills',
    {
      config: { allow: ['coordinator'] },
      schema: {
        summary: 'Every member’s refill requests with one status',
        querystring: refillListQuery,
        response: { 200: pageOf(inboxRefillSchema) },
      },
    },
    ({ caller, query }) => listInboxRefills(context, caller, query),
  );

  api.post(
    '/refills/:id/forward',
    {
      config: { allow: ['coordinator'] },
      schema: {
        summary: 'Send a refill request to a prescriber',
        params: idParams,
        body: forwardInput,
        response: { 200: refillSchema },
      },
    },
    ({ caller, params, body }) =>
      forwardRefill(context, caller, params.id, body.providerId),
  );

  api.post(
    '/refills/:id/close',
    {
      config: { allow: ['coordinator'] },
      schema: {
        summary: 'Close a refill request that no prescriber is licensed for',
        params: idParams,
        response: { 200: refillSchema },
      },
    },
    ({ caller, params }) => closeRefill(context, caller, params.id),
  );

  api.post(
    '/refills/:id/decision',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Approve a refill, or decline it with a next step',
        params: idParams,
        body: decisionInput,
        response: { 200: refillSchema },
      },
    },
    ({ caller, params, body }) =>
      decideRefill(context, caller, params.id, body),
  );

  api.get(
    '/refill-queue',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'The refill requests sent to this provider, with one status',
        querystring: refillListQuery,
        response: { 200: pageOf(queuedRefillSchema) },
      },
    },
    ({ caller, query }) => listRefillQueue(context, caller, query),
  );

  api.get(
    '/refill-queue/count',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'How many refills wait for this provider',
        response: { 200: z.object({ count: z.number() }) },
      },
    },
    ({ caller }) => countRefillsToDecide(context, caller),
  );
};
