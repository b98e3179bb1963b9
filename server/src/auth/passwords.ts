import type { LoginInput, SignIn } from '@andante/contract/auth';
import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../context';
import { afterCommit, transact } from '../database/transact';
import { Refusal } from '../errors';
import { countTry, forgetTries, type Limit } from '../limits';
import { deleteSessionsOf, disconnectSessions, startSession } from './sessions';

const PASSWORD_TRIES: Limit = { name: 'password', times: 10, minutes: 15 };

const wrongPassword = () =>
  new Refusal(
    400,
    'wrong_password',
    'That email and password don’t match. Try again, or sign in with a code.',
  );

/** Takes as long without a stored hash as with one, so timing reveals no account. */
export const passwordMatches = async (
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> => {
  if (passwordHash) {
    return verify(passwordHash, password);
  }
  await hash(password);
  return false;
};

export const logIn = async (
  context: Context,
  { email, password, device }: LoginInput,
): Promise<SignIn> => {
  await countTry(context, PASSWORD_TRIES, email);

  const user = await context.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  const matches = await passwordMatches(user?.passwordHash, password);
  if (!user || !matches) {
    throw wrongPassword();
  }
  await forgetTries(context, PASSWORD_TRIES, email);

  return transact(context.db, async tx => {
    // The password may have been replaced while it was being checked.
    await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(wrongPassword);

    return startSession({ ...context, db: tx }, user, device);
  });
};

/** Sets a password and ends every sign-in but `keptSessionId`. */
export const replacePassword = async (
  context: Context,
  userId: string,
  password: string,
  keptSessionId: string | null = null,
) => {
  const passwordHash = await hash(password);

  return transact(context.db, async tx => {
    const user = await tx
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();

    const ended = await deleteSessionsOf(tx, userId)
      .where('id', 'is distinct from', keptSessionId)
      .execute();
    afterCommit(tx, () => disconnectSessions(context, ended));
    return user;
  });
};
