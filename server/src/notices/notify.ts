import { LEAD_HOURS } from '@andante/contract/booking';
import {
  MAIL_AFTER_MINUTES,
  type NoticeKind,
  type NoticeSubject,
} from '@andante/contract/notices';
import { addHours, addMinutes } from '@andante/contract/time';
import type { Tx } from '../database/connect';
import { enqueue } from '../jobs/queue';
import { mailUnread } from './mailUnread';
import { pushNotice } from './pushNotice';

/** Anyone may be holding the phone, so these name no service, provider, medicine or message. */
const NEUTRAL_TEXTS: Record<NoticeKind, string> = {
  visit_reminder: 'You have a visit coming up.',
  visit_changed: 'There’s an update to one of your visits.',
  summary_ready: 'There’s something new for you to read.',
  opening: 'A time you asked about has opened.',
  chat_message: 'You have a new message.',
  refill_update: 'There’s an update on a request.',
  action_item: 'There’s a new step in your plan.',
};

/** Tells a user about something, in the transaction that causes it. */
export const notify = async (
  tx: Tx,
  userId: string,
  subject: NoticeSubject,
  now: Date,
): Promise<void> => {
  const { noticeId } = await tx
    .insertInto('notices')
    .values({
      userId,
      subject: JSON.stringify(subject),
      createdAt: now,
      lapsesAt:
        subject.kind === 'opening'
          ? addHours(subject.opening.start, -LEAD_HOURS)
          : null,
    })
    .returning('id as noticeId')
    .executeTakeFirstOrThrow();

  const body = NEUTRAL_TEXTS[subject.kind];
  await enqueue(tx, pushNotice, { noticeId, body }, { runAt: now });
  await enqueue(
    tx,
    mailUnread,
    { userId, noticeId },
    { runAt: addMinutes(now, MAIL_AFTER_MINUTES) },
  );
};
