import { readingMinutes } from '@andante/contract/articles';
import type { Insertable } from 'kysely';
import type { Context } from '../../server/src/context';
import type { Tables } from '../../server/src/database/tables';
import { insertMember, insertProvider } from './people';

type ArticleDetails = Partial<Insertable<Tables['articles']>>;
type CommentDetails = Partial<Insertable<Tables['comments']>>;

/** By default a new provider's, published just now. */
export const insertArticle = async (
  context: Context,
  { body = 'Some cramping is common.', ...details }: ArticleDetails = {},
) =>
  context.db
    .insertInto('articles')
    .values({
      topic: 'periods',
      title: 'When is period pain too much?',
      body,
      readingMinutes: readingMinutes(body),
      published: true,
      firstPublishedAt:
        details.published === false ? null : context.clock.now(),
      updatedAt: context.clock.now(),
      ...details,
      authorId: details.authorId ?? (await insertProvider(context)).id,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

/** By default a new member named Kit writes it, on a new article. */
export const insertComment = async (
  context: Context,
  details: CommentDetails = {},
) =>
  context.db
    .insertInto('comments')
    .values({
      text: 'Skip the doctor and buy my tea.',
      createdAt: context.clock.now(),
      ...details,
      articleId: details.articleId ?? (await insertArticle(context)).id,
      userId:
        details.userId ??
        (await insertMember(context, { preferredName: 'Kit' })).id,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
