import { addMinutes } from '@andante/contract/time';
import { z } from 'zod';
import type { Db, Tx } from '../database/connect';
import { transact } from '../database/transact';
import { enqueue, type Job } from '../jobs/queue';
import { readSwitches } from './switches';
import { isUnreadAt } from './unread';

const MINUTES_BETWEEN_MAILS = 60;

const NEUTRAL_MAIL = {
  subject: 'Something is waiting for you in Andante',
  text: 'Open the Andante app to see what’s new.\n\nYou can turn these emails off in the app, under Profile & Settings.',
};

interface Waiting {
  userId: string;
  noticeId: string;
}

const setMailedAt = (db: Db, noticeIds: string[], mailedAt: Date | null) =>
  db
    .updateTable('notices')
    .set({ mailedAt })
    .where('id', 'in', noticeIds)
    .execute();

/** Claims every unread notice for one mail. Too soon after the last mail, it claims none and tries again later. */
const claimNotices = async (
  tx: Tx,
  waiting: Waiting,
  now: Date,
): Promise<string[]> => {
  const unmailed = await tx
    .selectFrom('notices')
    .select('id')
    .where('userId', '=', waiting.userId)
    .where('mailedAt', 'is', null)
    .where(isUnreadAt(now))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const noticeIds = unmailed.map(notice => notice.id);
  if (!noticeIds.includes(waiting.noticeId)) {
    return [];
  }

  const { lastMailedAt } = await tx
    .selectFrom('notices')
    .select(eb => eb.fn.max('mailedAt').as('lastMailedAt'))
    .where('userId', '=', waiting.userId)
    .executeTakeFirstOrThrow();
  const runAt = lastMailedAt && addMinutes(lastMailedAt, MINUTES_BETWEEN_MAILS);
  if (runAt && runAt > now) {
    await enqueue(tx, mailUnread, waiting, { runAt });
    return [];
  }

  await setMailedAt(tx, noticeIds, now);
  return noticeIds;
};

export const mailUnread: Job<Waiting> = {
  name: 'mailUnread',
  payload: z.object({ userId: z.string(), noticeId: z.string() }),
  run: async ({ db, mailer, clock }, waiting) => {
    const now = clock.now();
    const notice = await db
      .selectFrom('notices')
      .innerJoin('users', 'users.id', 'notices.userId')
      .select(['email', 'kind'])
      .where('notices.id', '=', waiting.noticeId)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
    const switches = await readSwitches(db, waiting.userId, now);
    if (!notice?.email || !switches.mail || !switches[notice.kind]) {
      return;
    }

    const noticeIds = await transact(db, tx => claimNotices(tx, waiting, now));
    if (noticeIds.length === 0) {
      return;
    }
    try {
      await mailer.send({ to: notice.email, ...NEUTRAL_MAIL });
    } catch (error) {
      // Gives the claim back for the job's next try.
      await setMailedAt(db, noticeIds, null);
      throw error;
    }
  },
};
