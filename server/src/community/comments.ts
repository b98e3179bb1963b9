import type {
  Comment,
  CommentInput,
  PositionQuery,
} from '@andante/contract/comments';
import { type Page, PAGE_SIZE } from '@andante/contract/paging';
import { sql } from 'kysely';
import type { Caller, Context } from '../context';
import type { Db, Tx } from '../database/connect';
import { conflict, Refusal } from '../errors';
import { countTry, type Limit } from '../limits';
import { announceToEditors } from './announceCommunity';
import { requirePublished } from './selectArticles';
import { toPositionPage } from './toPositionPage';

const COMMENTS: Limit = { name: 'comments', times: 20, minutes: 10 };

export const commentGone = () =>
  new Refusal(404, 'not_found', 'This comment is no longer here.');

const selectComments = (db: Db, caller: Caller, articleId: string) =>
  db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.userId')
    .select([
      'comments.id',
      'comments.text',
      'comments.createdAt',
      'users.preferredName as name',
      sql<boolean>`comments.user_id = ${caller.id}`.as('isMine'),
      sql<boolean>`exists (
        select from comment_reports report where report.comment_id = comments.id and report.user_id = ${caller.id}
      )`.as('reportedByMe'),
    ])
    .where('articleId', '=', articleId);

/** Newest first, without hidden comments or those of anyone the caller has blocked. */
export const listComments = async (
  { db }: Context,
  caller: Caller,
  articleId: string,
  { after }: PositionQuery,
): Promise<Page<Comment>> => {
  await requirePublished(db, articleId);

  const blocked = db
    .selectFrom('commenterBlocks')
    .select('blockedId')
    .where('commenterBlocks.userId', '=', caller.id);
  let query = selectComments(db, caller, articleId)
    .select('position')
    .where('hidden', '=', false)
    .where('comments.userId', 'not in', blocked)
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1);

  if (after) {
    query = query.where('position', '<', after);
  }
  return toPositionPage(await query.execute());
};

export const postComment = async (
  context: Context,
  caller: Caller,
  articleId: string,
  input: CommentInput,
): Promise<Comment> => {
  const { db, clock } = context;
  await requirePublished(db, articleId);
  await countTry(context, COMMENTS, caller.id);

  await db
    .insertInto('comments')
    .values({ ...input, articleId, userId: caller.id, createdAt: clock.now() })
    .onConflict(repeat => repeat.doNothing())
    .execute();

  const comment = await selectComments(db, caller, articleId)
    .where('comments.id', '=', input.id)
    .where('comments.userId', '=', caller.id)
    .executeTakeFirstOrThrow(() =>
      conflict('id_taken', 'This id belongs to another comment.'),
    );
  return { ...comment, createdAt: comment.createdAt.toISOString() };
};

export const deleteComment = async (
  context: Context,
  caller: Caller,
  commentId: string,
): Promise<void> => {
  const { needsReview } = await context.db
    .deleteFrom('comments')
    .where('id', '=', commentId)
    .where('userId', '=', caller.id)
    .returning('needsReview')
    .executeTakeFirstOrThrow(commentGone);

  if (needsReview) {
    announceToEditors(context);
  }
};

/** Someone else's comment on a published article. */
export const lockOthersComment = async (
  tx: Tx,
  caller: Pick<Caller, 'id'>,
  commentId: string,
) => {
  const comment = await tx
    .selectFrom('comments')
    .innerJoin('articles', 'articles.id', 'comments.articleId')
    .select(['articleId', 'userId', 'hidden', 'reviewedAt'])
    .where('comments.id', '=', commentId)
    .where('published', '=', true)
    .forNoKeyUpdate('comments')
    .executeTakeFirstOrThrow(commentGone);

  if (comment.userId === caller.id) {
    throw conflict('own_comment', 'This comment is yours. You can delete it.');
  }
  return comment;
};
