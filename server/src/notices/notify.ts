import type { NoticeSubject } from '@andante/contract/notices';
import type { Tx } from '../database/connect';

/** Tells a user about something, in the transaction that causes it. */
export const notify = async (
  tx: Tx,
  userId: string,
  subject: NoticeSubject,
  now: Date,
): Promise<void> => {
  await tx
    .insertInto('notices')
    .values({ userId, subject: JSON.stringify(subject), createdAt: now })
    .execute();
};
