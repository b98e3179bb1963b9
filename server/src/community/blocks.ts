import type { CommenterBlock, PositionQuery } from '@andante/contract/comments';
import { type Page, PAGE_SIZE } from '@andante/contract/paging';
import type { Caller, Context } from '../context';
import { transact } from '../database/transact';
import { notFound } from '../errors';
import { lockOthersComment } from './comments';
import { toPositionPage } from './toPositionPage';

/** The commenter is named by one of their comments, since no reply carries their id. */
export const blockCommenter = (
  { db, clock }: Context,
  caller: Caller,
  commentId: string,
): Promise<void> =>
  transact(db, async tx => {
    const comment = await lockOthersComment(tx, caller, commentId);

    await tx
      .insertInto('commenterBlocks')
      .values({
        userId: caller.id,
        blockedId: comment.userId,
        createdAt: clock.now(),
      })
      .onConflict(repeat => repeat.doNothing())
      .execute();
  });

export const listBlocks = async (
  { db }: Context,
  caller: Caller,
  { after }: PositionQuery,
): Promise<Page<CommenterBlock>> => {
  let query = db
    .selectFrom('commenterBlocks')
    .innerJoin('users', 'users.id', 'commenterBlocks.blockedId')
    .select([
      'commenterBlocks.id',
      'commenterBlocks.position',
      'commenterBlocks.createdAt',
      'users.preferredName as name',
    ])
    .where('userId', '=', caller.id)
    .orderBy('position', 'desc')
    .limit(PAGE_SIZE + 1);

  if (after) {
    query = query.where('position', '<', after);
  }
  return toPositionPage(await query.execute());
};

export const unblock = async (
  { db }: Context,
  caller: Caller,
  blockId: string,
): Promise<void> => {
  await db
    .deleteFrom('commenterBlocks')
    .where('id', '=', blockId)
    .where('userId', '=', caller.id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
};
