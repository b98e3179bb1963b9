import { chartParams } from '@andante/contract/chart';
import { idParams } from '@andante/contract/fields';
import {
  journalContent,
  journalEntryInput,
  journalEntrySchema,
  moodPointSchema,
  sharingInput,
} from '@andante/contract/journal';
import { pageOf, pageQuery } from '@andante/contract/paging';
import { z } from 'zod';
import type { Api } from '../api';
import type { Context } from '../context';
import { listJournal, listMoods } from './readJournal';
import { addEntry, deleteEntry, editEntry, setSharing } from './writeJournal';

export const journalRoutes = (api: Api, context: Context) => {
  api.get(
    '/charts/:memberId/journal',
    {
      config: { allow: ['member', 'provider'] },
      schema: {
        summary: 'A member’s journal; for a provider, the shared entries',
        params: chartParams,
        querystring: pageQuery,
        response: { 200: pageOf(journalEntrySchema) },
      },
    },
    ({ caller, params, query }) =>
      listJournal(context, caller, params.memberId, query.after),
  );

  api.get(
    '/charts/:memberId/moods',
    {
      config: { allow: ['member', 'provider'] },
      schema: {
        summary: 'The moods of the recent entries that the caller can read',
        params: chartParams,
        response: { 200: z.array(moodPointSchema) },
      },
    },
    ({ caller, params }) => listMoods(context, caller, params.memberId),
  );

  api.post(
    '/journal',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Add a journal entry, once for each id',
        body: journalEntryInput,
      },
    },
    ({ caller, body }) => addEntry(context, caller, body),
  );

  api.put(
    '/journal/:id',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Edit an entry in its first 24 hours',
        params: idParams,
        body: journalContent,
      },
    },
    ({ caller, params, body }) => editEntry(context, caller, params.id, body),
  );

  api.put(
    '/journal/:id/sharing',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Share or unshare an entry, at any time',
        params: idParams,
        body: sharingInput,
      },
    },
    ({ caller, params, body }) =>
      setSharing(context, caller, params.id, body.sharedWithCareTeam),
  );

  api.delete(
    '/journal/:id',
    {
      config: { allow: ['member'] },
      schema: {
        summary: 'Delete an entry in its first 24 hours',
        params: idParams,
      },
    },
    ({ caller, params }) => deleteEntry(context, caller, params.id),
  );
};
