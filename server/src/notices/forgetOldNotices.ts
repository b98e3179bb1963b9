import { addHours } from '@andante/contract/time';
import type { Context } from '../context';

/** Long enough that a notification left in a phone's tray still opens. */
const KEPT_DAYS = 30;

/** Deletes notices that were read, or that lapsed, long ago. One that is still unread stays. */
export const forgetOldNotices = async ({
  db,
  clock,
}: Context): Promise<void> => {
  const longAgo = addHours(clock.now(), -24 * KEPT_DAYS);

  await db
    .deleteFrom('notices')
    .where(eb => eb('readAt', '<', longAgo).or('lapsesAt', '<', longAgo))
    .execute();
};
