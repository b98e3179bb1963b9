import type {
  ReportedComment,
  ReportedPage,
  ReportedQuery,
} from '@andante/contract/comments';
import { PAGE_SIZE } from '@andante/contract/paging';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Context } from '../context';
import type { Db } from '../database/connect';
import { announceArticle, announceToEditors } from './announceCommunity';
import { commentGone } from './comments';
import { toPositionPage } from './toPositionPage';

const REPORT_COUNT = sql<number>`(
  select count(*)::int from comment_reports where comment_id = comments.id
)`;

const REASONS = sql<ReportedComment['reasons']>`(
  select coalesce(json_agg(tally order by tally.count desc, tally.reason), '[]')
  from (select reason, count(*) from comment_reports where comment_id = comments.id group by reason) tally
)`;

const selectForReview = (db: Db) =>
  db
    .selectFrom('comments')
    .innerJoin('users', 'users.id', 'comments.userId')
    .innerJoin('articles', 'articles.id', 'comments.articleId')
    .select(({ ref }) => [
      'comments.id',
      'comments.position',
      'comments.text',
      'comments.hidden',
      'comments.needsReview',
      'comments.createdAt',
      'users.preferredName as name',
      sql<boolean>`comments.reviewed_at is not null`.as('wasReviewed'),
      REPORT_COUNT.as('reportCount'),
      REASONS.as('reasons'),
      jsonBuildObject({
        id: ref('articles.id'),
        title: ref('articles.title'),
        topic: ref('articles.topic'),
        published: ref('articles.published'),
      }).as('article'),
    ]);

/** Newest comment first. Who reported is told to nobody. */
export const listReported = async (
  { db }: Context,
  { status, after }: ReportedQuery,
): Promise<ReportedPage> => {
  let query = selectForReview(db)
    .where('needsReview', '=', status === 'waiting')
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1);

  if (status === 'reviewed') {
    query = query.where('reviewedAt', 'is not', null);
  }
  if (after) {
    query = query.where('position', '<', after);
  }

  const [rows, waiting] = await Promise.all([
    query.execute(),
    db
      .selectFrom('comments')
      .select(sql<number>`count(*)::int`.as('count'))
      .where('needsReview', '=', true)
      .executeTakeFirstOrThrow(),
  ]);
  return { ...toPositionPage(rows), waitingCount: waiting.count };
};

export const reviewComment = async (
  context: Context,
  commentId: string,
  { hidden }: { hidden: boolean },
): Promise<void> => {
  const { articleId } = await context.db
    .updateTable('comments')
    .set({ hidden, needsReview: false, reviewedAt: context.clock.now() })
    .where('id', '=', commentId)
    .returning('articleId')
    .executeTakeFirstOrThrow(commentGone);

  announceToEditors(context);
  announceArticle(context, articleId);
};
