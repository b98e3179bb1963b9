import type { Like } from '@andante/contract/articles';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import {
  articleGone,
  requirePublished,
  selectPublishedArticle,
} from './selectArticles';

const countLikes = (db: Db, articleId: string) =>
  selectPublishedArticle(db, articleId)
    .select('likeCount')
    .executeTakeFirstOrThrow(articleGone);

export const likeArticle = async (
  { db }: Context,
  caller: Caller,
  articleId: string,
): Promise<Like> => {
  await requirePublished(db, articleId);
  await db
    .insertInto('likes')
    .values({ articleId, userId: caller.id })
    .onConflict(repeat => repeat.doNothing())
    .execute();

  return { liked: true, ...(await countLikes(db, articleId)) };
};

export const unlikeArticle = async (
  { db }: Context,
  caller: Caller,
  articleId: string,
): Promise<Like> => {
  await db
    .deleteFrom('likes')
    .where('userId', '=', caller.id)
    .where('articleId', '=', articleId)
    .execute();

  return { liked: false, ...(await countLikes(db, articleId)) };
};
