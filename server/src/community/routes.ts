import {
  articleSchema,
  articleSummarySchema,
  feedQuery,
  likeSchema,
} from '@andante/contract/articles';
import {
  commenterBlockSchema,
  commentInput,
  commentSchema,
  positionQuery,
  reportInput,
} from '@andante/contract/comments';
import { idParams } from '@andante/contract/fields';
import { pageOf } from '@andante/contract/paging';
import type { Api } from '../api';
import type { Context } from '../context';
import { blockCommenter, listBlocks, unblock } from './blocks';
import { deleteComment, listComments, postComment } from './comments';
import { editorRoutes } from './editorRoutes';
import { likeArticle, unlikeArticle } from './likes';
import { readArticle, readFeed } from './readArticles';
import { reportComment } from './reportComment';

const articleRoutes = (api: Api, context: Context) => {
  api.get(
    '/articles',
    {
      schema: {
        summary: 'Published articles, newest first',
        querystring: feedQuery,
        response: { 200: pageOf(articleSummarySchema) },
      },
    },
    ({ caller, query }) => readFeed(context, caller, query),
  );

  api.get(
    '/articles/:id',
    {
      schema: {
        summary: 'One published article',
        params: idParams,
        response: { 200: articleSchema },
      },
    },
    ({ caller, params }) => readArticle(context, caller, params.id),
  );

  api.put(
    '/articles/:id/like',
    {
      schema: {
        summary: 'Like an article',
        params: idParams,
        response: { 200: likeSchema },
      },
    },
    ({ caller, params }) => likeArticle(context, caller, params.id),
  );

  api.delete(
    '/articles/:id/like',
    {
      schema: {
        summary: 'Take a like back',
        params: idParams,
        response: { 200: likeSchema },
      },
    },
    ({ caller, params }) => unlikeArticle(context, caller, params.id),
  );
};

const commentRoutes = (api: Api, context: Context) => {
  api.get(
    '/articles/:id/comments',
    {
      schema: {
        summary: 'An article’s comments, newest first',
        params: idParams,
        querystring: positionQuery,
        response: { 200: pageOf(commentSchema) },
      },
    },
    ({ caller, params, query }) =>
      listComments(context, caller, params.id, query),
  );

  api.post(
    '/articles/:id/comments',
    {
      schema: {
        summary: 'Comment on an article',
        params: idParams,
        body: commentInput,
        response: { 200: commentSchema },
      },
    },
    ({ caller, params, body }) => postComment(context, caller, params.id, body),
  );

  api.delete(
    '/comments/:id',
    { schema: { summary: 'Delete a comment of my own', params: idParams } },
    ({ caller, params }) => deleteComment(context, caller, params.id),
  );

  api.put(
    '/comments/:id/report',
    {
      schema: {
        summary: 'Report a comment to the editors',
        params: idParams,
        body: reportInput,
      },
    },
    ({ caller, params, body }) =>
      reportComment(context, caller, params.id, body.reason),
  );
};

const blockRoutes = (api: Api, context: Context) => {
  api.put(
    '/comments/:id/block',
    { schema: { summary: 'Block whoever wrote a comment', params: idParams } },
    ({ caller, params }) => blockCommenter(context, caller, params.id),
  );

  api.get(
    '/commenter-blocks',
    {
      schema: {
        summary: 'The commenters that I have blocked',
        querystring: positionQuery,
        response: { 200: pageOf(commenterBlockSchema) },
      },
    },
    ({ caller, query }) => listBlocks(context, caller, query),
  );

  api.delete(
    '/commenter-blocks/:id',
    { schema: { summary: 'Unblock a commenter', params: idParams } },
    ({ caller, params }) => unblock(context, caller, params.id),
  );
};

export const communityRoutes = (api: Api, context: Context) => {
  articleRoutes(api, context);
  commentRoutes(api, context);
  blockRoutes(api, context);
  editorRoutes(api, context);
};
