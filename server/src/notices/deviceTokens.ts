import type { DeviceTokenInput } from '@andante/contract/notices';
import type { Caller, Context } from '../context';
import type { Db } from '../database/connect';
import { transact } from '../database/transact';
import { signedOut } from '../errors';
import type { PushDevice } from './pushSender';

/** A phone belongs to its latest sign-in, so whoever used it before gets nothing more on it. */
export const saveDeviceToken = (
  { db }: Context,
  caller: Caller,
  device: DeviceTokenInput,
): Promise<void> =>
  transact(db, async tx => {
    // The sign-in may be ending at this very moment.
    await tx
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', caller.sessionId)
      .forKeyShare()
      .executeTakeFirstOrThrow(signedOut);

    await tx
      .deleteFrom('deviceTokens')
      .where('token', '=', device.token)
      .execute();
    await tx
      .insertInto('deviceTokens')
      .values({ ...device, userId: caller.id, sessionId: caller.sessionId })
      .onConflict(older => older.column('sessionId').doUpdateSet(device))
      .execute();
  });

export const devicesOf = (
  db: Db,
  userId: string,
  now: Date,
): Promise<PushDevice[]> =>
  db
    .selectFrom('deviceTokens')
    .innerJoin('sessions', 'sessions.id', 'sessionId')
    .select(['token', 'deviceTokens.platform', 'sessionId'])
    .where('deviceTokens.userId', '=', userId)
    .where('expiresAt', '>', now)
    .execute();
