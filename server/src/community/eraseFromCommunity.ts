import { sql, type SqlBool } from 'kysely';
import type { Tx } from '../database/connect';

const HAS_NO_REPORTS = sql<SqlBool>`not exists (
  select from comment_reports where comment_id = comments.id
)`;

/** Removes a user's comments, likes, reports and blocks. Triggers correct each article's counts. */
export const eraseFromCommunity = async (
  tx: Tx,
  userId: string,
): Promise<void> => {
  // Two erasures at once could each hold an article whose count the other needs.
  await sql`select pg_advisory_xact_lock(hashtext('erase from community'))`.execute(
    tx,
  );

  await tx.deleteFrom('commentReports').where('userId', '=', userId).execute();
  // A comment that is already hidden still waits for an editor.
  await tx
    .updateTable('comments')
    .set({ needsReview: false })
    .where('needsReview', '=', true)
    .where('hidden', '=', false)
    .where(HAS_NO_REPORTS)
    .execute();

  await tx.deleteFrom('comments').where('userId', '=', userId).execute();
  await tx.deleteFrom('likes').where('userId', '=', userId).execute();
  await tx
    .deleteFrom('commenterBlocks')
    .where(eb => eb.or({ userId, blockedId: userId }))
    .execute();
};
