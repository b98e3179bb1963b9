import { briefSchema } from '@andante/contract/brief';
import { idParams } from '@andante/contract/fields';
import { pageOf, pageQuery } from '@andante/contract/paging';
import {
  afterVisitSchema,
  draftInput,
  noteSchema,
  savedDraftSchema,
  sendSummaryInput,
  unfinishedSummarySchema,
} from '@andante/contract/summaries';
import type { Api } from '../api';
import type { Context } from '../context';
import { listUnfinished } from './listUnfinished';
import { readBrief } from './readBrief';
import { readAfterVisit, readNote } from './readSummary';
import { readDraft, saveDraft, sendSummary } from './writeSummary';

export const summariesRoutes = (api: Api, context: Context) => {
  api.get(
    '/appointments/:id/brief',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'The member’s age, allergies and last summary before a visit',
        params: idParams,
        response: { 200: briefSchema },
      },
    },
    ({ caller, params }) => readBrief(context, caller, params.id),
  );

  api.get(
    '/appointments/:id/summary',
    {
      config: { allow: ['member', 'provider'] },
      schema: {
        summary: 'A visit’s topics, and its summary once that has been sent',
        params: idParams,
        response: { 200: afterVisitSchema },
      },
    },
    ({ caller, params }) => readAfterVisit(context, caller, params.id),
  );

  api.put(
    '/appointments/:id/summary',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Send the member their summary, or a correction',
        params: idParams,
        body: sendSummaryInput,
        response: { 200: savedDraftSchema },
      },
    },
    ({ caller, params, body }) => sendSummary(context, caller, params.id, body),
  );

  api.get(
    '/appointments/:id/note',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'A visit’s private note',
        params: idParams,
        response: { 200: noteSchema },
      },
    },
    ({ caller, params }) => readNote(context, caller, params.id),
  );

  api.get(
    '/appointments/:id/draft',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'My draft of a visit’s note and summary',
        params: idParams,
        response: { 200: savedDraftSchema },
      },
    },
    ({ caller, params }) => readDraft(context, caller, params.id),
  );

  api.put(
    '/appointments/:id/draft',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'Save my draft',
        params: idParams,
        body: draftInput,
        response: { 200: savedDraftSchema },
      },
    },
    ({ caller, params, body }) => saveDraft(context, caller, params.id, body),
  );

  api.get(
    '/unfinished-summaries',
    {
      config: { allow: ['provider'] },
      schema: {
        summary: 'My visits whose summary is yet to be sent',
        querystring: pageQuery,
        response: { 200: pageOf(unfinishedSummarySchema) },
      },
    },
    ({ caller, query }) => listUnfinished(context, caller, query.after),
  );
};
