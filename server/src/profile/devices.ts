import type { SignedInDevice } from '@andante/contract/privacy';
import { deleteSessionsOf, disconnectSessions } from '../auth/sessions';
import type { Caller, Context } from '../context';
import { notFound } from '../errors';

const MAX_LISTED = 100;

/** This device first, then the latest used. */
export const listDevices = async (
  { db, clock }: Context,
  caller: Caller,
): Promise<SignedInDevice[]> => {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'platform', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', caller.id)
    .where('expiresAt', '>', clock.now())
    .orderBy(eb => eb('id', '=', caller.sessionId), 'desc')
    .orderBy('lastUsedAt', 'desc')
    .limit(MAX_LISTED)
    .execute();

  return sessions.map(session => ({
    id: session.id,
    name: session.deviceName,
    platform: session.platform,
    signedInAt: session.createdAt.toISOString(),
    lastUsedAt: session.lastUsedAt.toISOString(),
    isThisDevice: session.id === caller.sessionId,
  }));
};

export const signOutDevice = async (
  context: Context,
  caller: Caller,
  sessionId: string,
): Promise<void> => {
  const ended = await deleteSessionsOf(context.db, caller.id)
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(notFound);

  disconnectSessions(context, [ended]);
};

export const signOutOtherDevices = async (
  context: Context,
  caller: Caller,
): Promise<void> => {
  const ended = await deleteSessionsOf(context.db, caller.id)
    .where('id', '!=', caller.sessionId)
    .execute();

  disconnectSessions(context, ended);
};
