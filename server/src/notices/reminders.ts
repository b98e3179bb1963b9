import type { NoticeSubject } from '@andante/contract/notices';
import { remindersAhead, reminderText } from '@andante/contract/reminders';
import { z } from 'zod';
import type { Tx } from '../database/connect';
import { transact } from '../database/transact';
import { enqueue, type Job } from '../jobs/queue';
import { pushNotice } from './pushNotice';

const dueReminder = z.object({
  reminderId: z.string(),
  visitId: z.string(),
  start: z.string(),
});
type DueReminder = z.infer<typeof dueReminder>;

const findIfStillBooked = (
  tx: Tx,
  { visitId, start }: DueReminder,
  now: Date,
) =>
  tx
    .selectFrom('appointments')
    .innerJoin('users', 'users.id', 'memberId')
    .leftJoin('locations', 'locations.id', 'locationId')
    .select(eb => [
      'memberId',
      'startsAt',
      eb.fn.coalesce('locations.timezone', 'users.timezone').as('zone'),
    ])
    .where('appointments.id', '=', visitId)
    .where('status', '=', 'booked')
    .where('startsAt', '=', new Date(start))
    .where('startsAt', '>', now)
    .executeTakeFirst();

/** Looks at the visit when it comes due, so a move or a cancellation has no job to withdraw. */
export const sendReminder: Job<DueReminder> = {
  name: 'sendReminder',
  payload: dueReminder,
  run: ({ db, clock }, reminder) =>
    transact(db, async tx => {
      const now = clock.now();
      const visit = await findIfStillBooked(tx, reminder, now);
      if (!visit) {
        return;
      }

      const { reminderId, visitId } = reminder;
      const subject: NoticeSubject = { kind: 'visit_reminder', visitId };
      const notice = await tx
        .insertInto('notices')
        .values({
          userId: visit.memberId,
          subject: JSON.stringify(subject),
          reminderId,
          createdAt: now,
          lapsesAt: visit.startsAt,
        })
        .onConflict(repeat => repeat.column('reminderId').doNothing())
        .returning('id as noticeId')
        .executeTakeFirst();

      if (notice) {
        const body = reminderText(visit.startsAt, visit.zone);
        await enqueue(tx, pushNotice, { ...notice, body }, { runAt: now });
      }
    }),
};

/** Queues a visit's reminders. Called when it is booked and each time it moves. */
export const scheduleReminders = async (
  tx: Tx,
  visit: { id: string; start: string },
  now: Date,
): Promise<void> => {
  for (const { id, at } of remindersAhead(visit, now)) {
    await enqueue(
      tx,
      sendReminder,
      { reminderId: id, visitId: visit.id, start: visit.start },
      { runAt: at, key: id },
    );
  }
};
