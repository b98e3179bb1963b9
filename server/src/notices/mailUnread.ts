import { addMinutes } from '@andante/contract/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../database/connect';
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

/** One mail to a person at a time. It locks no row, so a slow mail server holds up none of their requests. */
const takeTurn = (tx: Tx, userId: string) =>
  sql`select pg_advisory_xact_lock(hashtext(${`mail:${userId}`}))`.execute(tx);

/** One mail covers every unread notice. Too soon after the last mail, this gives none and tries again later. */
const noticesToMail = async (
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

    const mail = { to: notice.email, ...NEUTRAL_MAIL };
    // Marked only once it is sent, so that a crash may repeat a mail but never loses one.
    await transact(db, async tx => {
      await takeTurn(tx, waiting.userId);
      const noticeIds = await noticesToMail(tx, waiting, now);
      if (noticeIds.length === 0) {
        return;
      }

      await mailer.send(mail);
      await tx
        .updateTable('notices')
        .set({ mailedAt: now })
        .where('id', 'in', noticeIds)
        .execute();
    });
  },
};
