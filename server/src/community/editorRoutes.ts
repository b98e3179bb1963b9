import {
  articleInput,
  articleSummarySchema,
  editableArticleSchema,
  editorListQuery,
} from '@andante/contract/articles';
import {
  reportedPageSchema,
  reportedQuery,
  reviewInput,
} from '@andante/contract/comments';
import { idParams } from '@andante/contract/fields';
import { pageOf } from '@andante/contract/paging';
import type { Api } from '../api';
import type { Context } from '../context';
import {
  deleteDraft,
  listForEditor,
  readForEditor,
  saveArticle,
} from './editArticles';
import { listReported, reviewComment } from './reviewComments';

export const editorRoutes = (api: Api, context: Context) => {
  api.get(
    '/editor/articles',
    {
      config: { allow: ['editor'] },
      schema: {
        summary: 'Drafts and published articles, last changed first',
        querystring: editorListQuery,
        response: { 200: pageOf(articleSummarySchema) },
      },
    },
    ({ caller, query }) => listForEditor(context, caller, query),
  );

  api.get(
    '/editor/articles/:id',
    {
      config: { allow: ['editor'] },
      schema: {
        summary: 'One article, for editing',
        params: idParams,
        response: { 200: editableArticleSchema },
      },
    },
    ({ caller, params }) => readForEditor(context, caller, params.id),
  );

  api.put(
    '/editor/articles/:id',
    {
      config: { allow: ['editor'] },
      schema: {
        summary: 'Create, edit, publish or unpublish an article',
        params: idParams,
        body: articleInput,
        response: { 200: editableArticleSchema },
      },
    },
    ({ caller, params, body }) => saveArticle(context, caller, params.id, body),
  );

  api.delete(
    '/editor/articles/:id',
    {
      config: { allow: ['editor'] },
      schema: { summary: 'Delete a draft', params: idParams },
    },
    ({ params }) => deleteDraft(context, params.id),
  );

  api.get(
    '/editor/comments',
    {
      config: { allow: ['editor'] },
      schema: {
        summary: 'Reported comments, waiting or reviewed',
        querystring: reportedQuery,
        response: { 200: reportedPageSchema },
      },
    },
    ({ query }) => listReported(context, query),
  );

  api.put(
    '/editor/comments/:id/review',
    {
      config: { allow: ['editor'] },
      schema: {
        summary: 'Hide or restore a comment',
        params: idParams,
        body: reviewInput,
      },
    },
    ({ params, body }) => reviewComment(context, params.id, body),
  );
};
