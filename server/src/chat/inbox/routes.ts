import { personSchema } from '@andante/contract/chat';
import { idParams } from '@andante/contract/fields';
import {
  assignInput,
  inboxDetailsSchema,
  inboxEntrySchema,
  inboxQuery,
  inboxSummarySchema,
  noReplyInput,
  savedReplyInput,
  savedReplySchema,
  threadNoteInput,
  threadNoteSchema,
  visitToPhoneSchema,
} from '@andante/contract/inbox';
import { pageOf, pageQuery } from '@andante/contract/paging';
import type { FastifyContextConfig } from 'fastify';
import type { Api } from '../../api';
import type { Context } from '../../context';
import { selectCoordinators } from '../selectCoordinators';
import { assignThread, markNoReplyNeeded } from './changeThread';
import { listToPhone } from './listToPhone';
import { addNote, listNotes } from './notes';
import { listInbox, readInboxDetails } from './readInbox';
import { readSummary } from './readSummary';
import { deleteSavedReply, listSavedReplies, saveReply } from './savedReplies';

const config: FastifyContextConfig = { allow: ['coordinator'] };

const listRoutes = (api: Api, context: Context) => {
  api.get(
    '/inbox',
    {
      config,
      schema: {
        summary: 'Threads, oldest unanswered first, or a search of members',
        querystring: inboxQuery,
        response: { 200: pageOf(inboxEntrySchema) },
      },
    },
    ({ caller, query }) => listInbox(context, caller, query),
  );

  api.get(
    '/inbox/summary',
    {
      config,
      schema: {
        summary: 'What waits for the coordinators',
        response: { 200: inboxSummarySchema },
      },
    },
    ({ caller }) => readSummary(context, caller),
  );

  api.get(
    '/inbox/to-phone',
    {
      config,
      schema: {
        summary: 'Changed visits whose members haven’t seen the change',
        querystring: pageQuery,
        response: { 200: pageOf(visitToPhoneSchema) },
      },
    },
    ({ caller, query }) => listToPhone(context, caller, query.after),
  );

  api.get(
    '/coordinators',
    {
      config,
      schema: {
        summary: 'Who a thread can be handed to',
        response: { 200: personSchema.array() },
      },
    },
    () => selectCoordinators(context.db).execute(),
  );
};

const threadRoutes = (api: Api, context: Context) => {
  api.get(
    '/inbox/:id',
    {
      config,
      schema: {
        summary: 'One member and the state of their thread',
        params: idParams,
        response: { 200: inboxDetailsSchema },
      },
    },
    ({ caller, params }) => readInboxDetails(context, caller, params.id),
  );

  api.put(
    '/inbox/:id/coordinator',
    {
      config,
      schema: {
        summary: 'Claim, hand over or let go of a thread',
        params: idParams,
        body: assignInput,
      },
    },
    ({ caller, params, body }) =>
      assignThread(context, caller, params.id, body),
  );

  api.post(
    '/inbox/:id/no-reply',
    {
      config,
      schema: {
        summary: 'Mark messages as needing no reply',
        params: idParams,
        body: noReplyInput,
      },
    },
    ({ caller, params, body }) =>
      markNoReplyNeeded(context, caller, params.id, body.answersUpTo),
  );

  api.get(
    '/inbox/:id/notes',
    {
      config,
      schema: {
        summary: 'Coordinators’ notes on a thread',
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(threadNoteSchema) },
      },
    },
    ({ caller, params, query }) =>
      listNotes(context, caller, params.id, query.after),
  );

  api.post(
    '/inbox/:id/notes',
    {
      config,
      schema: {
        summary: 'Leave a note that the member never receives',
        params: idParams,
        body: threadNoteInput,
      },
    },
    ({ caller, params, body }) => addNote(context, caller, params.id, body),
  );
};

const savedReplyRoutes = (api: Api, context: Context) => {
  api.get(
    '/saved-replies',
    {
      config,
      schema: {
        summary: 'The coordinators’ saved replies',
        response: { 200: savedReplySchema.array() },
      },
    },
    () => listSavedReplies(context),
  );

  api.put(
    '/saved-replies/:id',
    {
      config,
      schema: {
        summary: 'Add or change a saved reply',
        params: idParams,
        body: savedReplyInput,
        response: { 200: savedReplySchema },
      },
    },
    ({ params, body }) => saveReply(context, { ...body, id: params.id }),
  );

  api.delete(
    '/saved-replies/:id',
    { config, schema: { summary: 'Delete a saved reply', params: idParams } },
    ({ params }) => deleteSavedReply(context, params.id),
  );
};

export const inboxRoutes = (api: Api, context: Context) => {
  listRoutes(api, context);
  threadRoutes(api, context);
  savedReplyRoutes(api, context);
};
