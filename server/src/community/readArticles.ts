import type {
  Article,
  ArticleSummary,
  FeedQuery,
} from '@andante/contract/articles';
import { type Page, PAGE_SIZE, toPage } from '@andante/contract/paging';
import { sql, type SqlBool } from 'kysely';
import type { Caller, Context } from '../context';
import { articleGone, selectArticles, toArticle } from './selectArticles';

/** Every word must begin a word of the article, or share its stem. */
const matches = (search: string) => {
  // Letters and digits only, so that nothing typed acts as a tsquery operator.
  const words = search.normalize().match(/[\p{L}\p{Nd}]+/gu);
  if (!words) {
    return sql<SqlBool>`false`;
  }

  const queries = words.map(
    word =>
      sql`(to_tsquery('simple', ${`${word}:*`}) || plainto_tsquery('english', ${word}))`,
  );
  return sql<SqlBool>`articles.words @@ (${sql.join(queries, sql` && `)})`;
};

/** Published articles, newest first. */
export const readFeed = async (
  { db }: Context,
  caller: Caller,
  { topic, search, after }: FeedQuery,
): Promise<Page<ArticleSummary>> => {
  let query = selectArticles(db, caller)
    .where('published', '=', true)
    .orderBy('firstPublishedAt', 'desc')
    .orderBy('articles.id', 'desc')
    .limit(PAGE_SIZE + 1);

  if (topic) {
    query = query.where('topic', '=', topic);
  }
  if (search) {
    query = query.where(matches(search));
  }
  if (after) {
    query = query.where(
      sql`(first_published_at, articles.id)`,
      '<',
      sql`(select first_published_at, id from articles where id = ${after})`,
    );
  }

  const rows = await query.execute();
  return toPage(rows.map(toArticle));
};

export const readArticle = async (
  { db }: Context,
  caller: Caller,
  articleId: string,
): Promise<Article> =>
  toArticle(
    await selectArticles(db, caller)
      .select(['body', 'serviceId'])
      .where('articles.id', '=', articleId)
      .where('published', '=', true)
      .executeTakeFirstOrThrow(articleGone),
  );
