import {
  type ArticleInput,
  type ArticleSummary,
  type EditableArticle,
  type EditorListQuery,
  readingMinutes,
} from '@andante/contract/articles';
import { type Page, PAGE_SIZE, toPage } from '@andante/contract/paging';
import { sql } from 'kysely';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { conflict, invalidField } from '../errors';
import { announceArticle, announceToEditors } from './announceCommunity';
import {
  articleGone,
  selectArticles,
  selectPublishedArticle,
  toArticle,
} from './selectArticles';

/** Last changed first. */
export const listForEditor = async (
  { db }: Context,
  caller: Caller,
  { status, after }: EditorListQuery,
): Promise<Page<ArticleSummary>> => {
  const rows = await selectArticles(db, caller)
    .$if(status !== undefined, query =>
      query.where('published', '=', status === 'published'),
    )
    .$if(after !== undefined, query =>
      query.where(
        sql`(articles.updated_at, articles.id)`,
        '<',
        sql`(select updated_at, id from articles where id = ${after})`,
      ),
    )
    .orderBy('articles.updatedAt', 'desc')
    .orderBy('articles.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  return toPage(rows.map(toArticle));
};

export const readForEditor = async (
  { db }: Context,
  caller: Caller,
  articleId: string,
): Promise<EditableArticle> =>
  toArticle(
    await selectArticles(db, caller)
      .select(['body', 'serviceId', 'authorId', 'revision'])
      .where('articles.id', '=', articleId)
      .executeTakeFirstOrThrow(articleGone),
  );

const checkChoices = async (db: Db, { authorId, serviceId }: ArticleInput) => {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', authorId)
    .where('role', 'in', ['provider', 'editor'])
    .executeTakeFirstOrThrow(() =>
      invalidField('authorId', 'Choose a provider or an editor.'),
    );

  if (serviceId) {
    await db
      .selectFrom('services')
      .select('id')
      .where('id', '=', serviceId)
      .executeTakeFirstOrThrow(() =>
        invalidField('serviceId', 'The clinic doesn’t offer this visit.'),
      );
  }
};

const holdsInput = (article: EditableArticle, input: ArticleInput) =>
  article.title === input.title &&
  article.body === input.body &&
  article.topic === input.topic &&
  article.authorId === input.authorId &&
  article.serviceId === input.serviceId &&
  (article.publishedAt !== null) === input.published;

/** Creates, edits, publishes or unpublishes. It never overwrites a revision that the editor hasn't seen. */
export const saveArticle = async (
  context: Context,
  caller: Caller,
  articleId: string,
  input: ArticleInput,
): Promise<EditableArticle> => {
  await checkChoices(context.db, input);

  const { revision, ...content } = input;
  const now = context.clock.now();
  const changes = {
    ...content,
    readingMinutes: readingMinutes(input.body),
    revision: revision + 1,
    updatedAt: now,
  };
  await context.db
    .insertInto('articles')
    .values({
      ...changes,
      id: articleId,
      firstPublishedAt: input.published ? now : null,
    })
    .onConflict(existing =>
      existing
        .column('id')
        .doUpdateSet({
          ...changes,
          firstPublishedAt: sql`coalesce(articles.first_published_at, excluded.first_published_at)`,
        })
        // If the reply to its first save was lost, a new article is sent as revision 0 again.
        .where('articles.revision', '=', Math.max(revision, 1)),
    )
    .execute();

  // A repeated request writes nothing either, but finds its own words there.
  const article = await readForEditor(context, caller, articleId);
  if (!holdsInput(article, input)) {
    throw conflict(
      'article_changed',
      'This article was changed elsewhere since you began.',
    );
  }

  announceToEditors(context);
  if (revision > 0) {
    announceArticle(context, articleId);
  }
  return article;
};

export const deleteDraft = async (
  context: Context,
  articleId: string,
): Promise<void> => {
  await context.db
    .deleteFrom('articles')
    .where('id', '=', articleId)
    .where('published', '=', false)
    .execute();

  const published = await selectPublishedArticle(context.db, articleId)
    .select('id')
    .executeTakeFirst();
  if (published) {
    throw conflict('published', 'Unpublish this article before deleting it.');
  }
  announceToEditors(context);
};
