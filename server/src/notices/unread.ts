import type { Notice } from '@andante/contract/notices';
import { sql, type SqlBool } from 'kysely';
import type { Caller, Context } from '../context';
import { announceChange, userRoom } from '../realtime/rooms';
import type { SocketServer } from '../realtime/socketServer';

const MAX_LISTED = 50;

/** A condition on `notices`. A reminder stops counting once its visit is moved or cancelled. */
export const isUnreadAt = (now: Date) => sql<SqlBool>`(
  notices.read_at is null
  and (notices.lapses_at is null or notices.lapses_at > ${now})
  and (notices.reminder_id is null or exists (
    select from appointments
    where appointments.id = notices.visit_id and status = 'booked' and starts_at = notices.lapses_at
  ))
)`;

export const announceNotices = (io: SocketServer, userId: string): void =>
  announceChange(io, ['notices', 'unread'], [userRoom(userId)]);

/** Newest first. Notices about the same thing count as one. */
export const listUnread = (
  { db, clock }: Context,
  caller: Caller,
): Promise<Notice[]> =>
  db
    .selectFrom(
      db
        .selectFrom('notices')
        .select(['id', 'subject', 'createdAt'])
        .distinctOn('subject')
        .where('userId', '=', caller.id)
        .where(isUnreadAt(clock.now()))
        .orderBy('subject')
        .orderBy('createdAt', 'desc')
        .orderBy('id')
        .as('latest'),
    )
    .select(['id', 'subject'])
    .orderBy('createdAt', 'desc')
    .limit(MAX_LISTED)
    .execute();
