import { EDITOR_TITLE } from '@andante/contract/articles';
import { sql } from 'kysely';
import type { Caller } from '../context';
import type { Db } from '../database/connect';
import { Refusal } from '../errors';

export const articleGone = () =>
  new Refusal(404, 'not_found', 'This article is no longer available.');

/** What a list shows of an article, drafts included. */
export const selectArticles = (db: Db, caller: Caller) =>
  db
    .selectFrom('articles')
    .innerJoin('users', 'users.id', 'articles.authorId')
    .leftJoin('providers', 'providers.userId', 'articles.authorId')
    .select([
      'articles.id',
      'articles.topic',
      'articles.title',
      'articles.readingMinutes',
      'articles.likeCount',
      'articles.commentCount',
      'articles.published',
      'articles.firstPublishedAt',
      'articles.updatedAt',
      'users.preferredName as authorName',
      'providers.title as authorTitle',
      sql<boolean>`exists (
        select from likes where likes.user_id = ${caller.id} and likes.article_id = articles.id
      )`.as('liked'),
    ]);

interface ArticleRow {
  authorName: string;
  authorTitle: string | null;
  published: boolean;
  firstPublishedAt: Date | null;
  updatedAt: Date;
}

export const toArticle = <Row extends ArticleRow>({
  authorName,
  authorTitle,
  published,
  firstPublishedAt,
  updatedAt,
  ...article
}: Row) => ({
  ...article,
  author: { name: authorName, title: authorTitle ?? EDITOR_TITLE },
  publishedAt:
    published && firstPublishedAt ? firstPublishedAt.toISOString() : null,
  updatedAt: updatedAt.toISOString(),
});

export const selectPublishedArticle = (db: Db, articleId: string) =>
  db
    .selectFrom('articles')
    .where('id', '=', articleId)
    .where('published', '=', true);

export const requirePublished = async (
  db: Db,
  articleId: string,
): Promise<void> => {
  await selectPublishedArticle(db, articleId)
    .select('id')
    .executeTakeFirstOrThrow(articleGone);
};
