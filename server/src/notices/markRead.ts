import type { Notice, NoticeKind } from '@andante/contract/notices';
import { sql } from 'kysely';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { notFound } from '../errors';
import { announceNotices } from './unread';

const updateUnread = (db: Db, userId: string, now: Date) =>
  db
    .updateTable('notices')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);

/** For an action that shows the user what these notices were about, so that no mail follows. */
export const markNoticesRead = async (
  db: Db,
  userId: string,
  kinds: NoticeKind[],
  now: Date,
): Promise<void> => {
  await updateUnread(db, userId, now).where('kind', 'in', kinds).execute();
};

export const markVisitChangesRead = async (
  { db, io, clock }: Context,
  caller: Caller,
  visitId: string,
): Promise<void> => {
  await updateUnread(db, caller.id, clock.now())
    .where('kind', '=', 'visit_changed')
    .where('visitId', '=', visitId)
    .execute();
  announceNotices(io, caller.id);
};

/** Gives a notice, and marks it read with any others about the same thing. Safe to repeat. */
export const readNotice = async (
  { db, io, clock }: Context,
  caller: Caller,
  noticeId: string,
): Promise<Notice> => {
  const notice = await db
    .selectFrom('notices')
    .select(['id', 'subject'])
    .where('id', '=', noticeId)
    .where('userId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound);

  await updateUnread(db, caller.id, clock.now())
    .where(sql`subject`, '=', JSON.stringify(notice.subject))
    .execute();
  announceNotices(io, caller.id);
  return notice;
};
