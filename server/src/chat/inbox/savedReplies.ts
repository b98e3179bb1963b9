import { MAX_SAVED_REPLIES, type SavedReply } from '@andante/contract/inbox';
import type { Context } from '../../context';
import { conflict } from '../../errors';
import { announceChange, roleRoom } from '../../realtime/rooms';

const announce = ({ io }: Context) =>
  announceChange(io, ['savedReplies'], [roleRoom('coordinator')]);

/** All coordinators share them. */
export const listSavedReplies = ({ db }: Context): Promise<SavedReply[]> =>
  db.selectFrom('savedReplies').selectAll().orderBy('title').execute();

export const saveReply = async (
  context: Context,
  reply: SavedReply,
): Promise<SavedReply> => {
  const saved = await listSavedReplies(context);
  const isNew = saved.every(({ id }) => id !== reply.id);
  if (isNew && saved.length >= MAX_SAVED_REPLIES) {
    throw conflict(
      'too_many_replies',
      `The team can keep ${MAX_SAVED_REPLIES} saved replies. Delete one first.`,
    );
  }

  await context.db
    .insertInto('savedReplies')
    .values(reply)
    .onConflict(existing => existing.column('id').doUpdateSet(reply))
    .execute();
  announce(context);
  return reply;
};

export const deleteSavedReply = async (
  context: Context,
  replyId: string,
): Promise<void> => {
  await context.db
    .deleteFrom('savedReplies')
    .where('id', '=', replyId)
    .execute();
  announce(context);
};
