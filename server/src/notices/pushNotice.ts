import { NOTICE_TITLE } from '@andante/contract/notices';
import { z } from 'zod';
import type { Job } from '../jobs/queue';
import { devicesOf } from './deviceTokens';
import { readSwitches } from './switches';
import { announceNotices, isUnreadAt } from './unread';

/** Updates the badges, then pushes to each signed-in device unless that kind is switched off. */
export const pushNotice: Job<{ noticeId: string; body: string }> = {
  name: 'pushNotice',
  payload: z.object({ noticeId: z.string(), body: z.string() }),
  run: async ({ db, io, push, clock }, { noticeId, body }) => {
    const now = clock.now();
    const notice = await db
      .selectFrom('notices')
      .select(['userId', 'kind', 'reminderId'])
      .where('id', '=', noticeId)
      .where(isUnreadAt(now))
      .executeTakeFirst();
    if (!notice) {
      return;
    }

    const { userId, kind, reminderId } = notice;
    announceNotices(io, userId);

    const switches = await readSwitches(db, userId, now);
    const devices = switches[kind] ? await devicesOf(db, userId, now) : [];
    await Promise.all(
      devices.map(device =>
        push.send(device, { noticeId, reminderId, title: NOTICE_TITLE, body }),
      ),
    );
  },
};
