import { needsOnboarding } from '@andante/contract/account';
import type { Caller, Context } from '../context';
import { signedOut } from '../errors';
import { readAccessToken } from './tokens';

export interface Identity {
  caller: Caller;
  isNewcomer: boolean;
  validUntil: Date;
}

/** Looks the session up each time, so that signing a device out takes effect at once. */
export const identify = async (
  { db, config, clock }: Context,
  authorization: unknown,
): Promise<Identity> => {
  const now = clock.now();
  if (typeof authorization !== 'string') {
    throw signedOut();
  }
  const { sessionId, expiresAt } = await readAccessToken(
    config,
    authorization.replace(/^Bearer /i, ''),
    now,
  );

  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'role', 'consentAt', 'expiresAt'])
    .where('sessions.id', '=', sessionId)
    .where('expiresAt', '>', now)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(signedOut);

  return {
    caller: { id: session.userId, role: session.role, sessionId },
    isNewcomer: needsOnboarding(session),
    validUntil: expiresAt < session.expiresAt ? expiresAt : session.expiresAt,
  };
};
