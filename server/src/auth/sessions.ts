import { randomBytes } from 'node:crypto';
import {
  type SignIn,
  type SignInDevice,
  STAFF_SESSION_HOURS,
  type Tokens,
} from '@andante/contract/auth';
import { addHours } from '@andante/contract/time';
import type { Selectable } from 'kysely';
import { toUser } from '../account/toUser';
import type { Context } from '../context';
import type { Db } from '../database/connect';
import { signedOut } from '../errors';
import { sessionRoom } from '../realtime/rooms';
import type { UsersTable } from './tables';
import { keyedHash, signAccessToken } from './tokens';

/** Counted from the last use. */
const MEMBER_SESSION_HOURS = 60 * 24;

export const startSession = async (
  { db, config, clock }: Context,
  user: Selectable<UsersTable>,
  device: SignInDevice,
): Promise<SignIn> => {
  const now = clock.now();
  const refreshToken = randomBytes(32).toString('base64url');

  const session = await db
    .insertInto('sessions')
    .values({
      userId: user.id,
      refreshHash: keyedHash(config, 'refresh', refreshToken),
      deviceName: device.name,
      platform: device.platform,
      createdAt: now,
      lastUsedAt: now,
      expiresAt: addHours(
        now,
        user.role === 'member' ? MEMBER_SESSION_HOURS : STAFF_SESSION_HOURS,
      ),
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const accessToken = await signAccessToken(config, session.id, now);
  return { tokens: { accessToken, refreshToken }, user: toUser(user) };
};

/**
 * Swaps a refresh token for its successor. The successor is derived from it, so
 * a phone that lost the reply can ask again until the successor has been used.
 */
export const refreshSession = async (
  { db, config, clock }: Context,
  refreshToken: string,
): Promise<Tokens> => {
  const now = clock.now();
  const successor = keyedHash(config, 'successor', refreshToken);
  const successorHash = keyedHash(config, 'refresh', successor);

  const session = await db
    .updateTable('sessions')
    .from('users')
    .set(eb => ({
      refreshHash: successorHash,
      lastUsedAt: now,
      expiresAt: eb
        .case()
        .when('users.role', '=', 'member')
        .then(addHours(now, MEMBER_SESSION_HOURS))
        .else(eb.ref('expiresAt'))
        .end(),
    }))
    .whereRef('users.id', '=', 'sessions.userId')
    .where('users.deletedAt', 'is', null)
    .where('refreshHash', 'in', [
      keyedHash(config, 'refresh', refreshToken),
      successorHash,
    ])
    .where('expiresAt', '>', now)
    .returning('sessions.id')
    .executeTakeFirstOrThrow(signedOut);

  return {
    accessToken: await signAccessToken(config, session.id, now),
    refreshToken: successor,
  };
};

/** A user's sign-ins, with their device tokens. `closeSignedOutSockets` follows within seconds. */
export const deleteSessionsOf = (db: Db, userId: string) =>
  db.deleteFrom('sessions').where('userId', '=', userId).returning('id');

/** Closes the sockets of sessions that were just deleted, at once and on every instance. */
export const disconnectSessions = (
  { io }: Pick<Context, 'io'>,
  sessions: { id: string }[],
): void => {
  for (const session of sessions) {
    io.in(sessionRoom(session.id)).disconnectSockets(true);
  }
};

export const signOut = async (
  context: Context,
  refreshToken: string,
): Promise<void> => {
  const { db, config } = context;
  const tokens = [refreshToken, keyedHash(config, 'successor', refreshToken)];

  const ended = await db
    .deleteFrom('sessions')
    .where(
      'refreshHash',
      'in',
      tokens.map(token => keyedHash(config, 'refresh', token)),
    )
    .returning('id')
    .execute();

  disconnectSessions(context, ended);
};
