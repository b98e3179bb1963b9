import { type ReportReason, REPORTS_TO_HIDE } from '@andante/contract/comments';
import type { Caller, Context } from '../context';
import type { Tx } from '../database/connect';
import { afterCommit, transact } from '../database/transact';
import { countTry, type Limit } from '../limits';
import { announceArticle, announceToEditors } from './announceCommunity';
import { lockOthersComment } from './comments';

const REPORTS: Limit = { name: 'comment-reports', times: 30, minutes: 60 };

const hasEnoughReports = async (tx: Tx, commentId: string) => {
  const reports = await tx
    .selectFrom('commentReports')
    .innerJoin('users', 'users.id', 'commentReports.userId')
    .select('userId')
    .where('commentId', '=', commentId)
    .where('role', '=', 'member')
    .limit(REPORTS_TO_HIDE)
    .execute();

  return reports.length === REPORTS_TO_HIDE;
};

/** Puts a comment before the editors. Reports hide it only while no editor has decided on it. */
export const reportComment = async (
  context: Context,
  caller: Pick<Caller, 'id'>,
  commentId: string,
  reason: ReportReason,
): Promise<void> => {
  await countTry(context, REPORTS, caller.id);

  await transact(context.db, async tx => {
    const comment = await lockOthersComment(tx, caller, commentId);
    const createdAt = context.clock.now();
    const newReport = await tx
      .insertInto('commentReports')
      .values({ commentId, userId: caller.id, reason, createdAt })
      .onConflict(repeat => repeat.doNothing())
      .returning('commentId')
      .executeTakeFirst();
    if (!newReport || comment.hidden) {
      return;
    }

    const hidden =
      comment.reviewedAt === null && (await hasEnoughReports(tx, commentId));
    await tx
      .updateTable('comments')
      .set({ needsReview: true, hidden })
      .where('id', '=', commentId)
      .execute();

    afterCommit(tx, () => announceToEditors(context));
    if (hidden) {
      afterCommit(tx, () => announceArticle(context, comment.articleId));
    }
  });
};
