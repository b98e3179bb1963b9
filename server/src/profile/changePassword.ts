import type { User } from '@andante/contract/account';
import type {
  PasswordInput,
  PasswordRequiredInput,
} from '@andante/contract/profile';
import { toUser } from '../account/toUser';
import { passwordMatches, replacePassword } from '../auth/passwords';
import type { Caller, Context } from '../context';
import { conflict, invalidField } from '../errors';
import { countTry, forgetTries, type Limit } from '../limits';
import { announceChange, userRoom } from '../realtime/rooms';

export const CURRENT_PASSWORD_TRIES: Limit = {
  name: 'current-password',
  times: 5,
  minutes: 15,
};

/** Holding an unlocked phone is not enough to change how an account with a password signs in. */
const checkCurrentPassword = async (
  context: Context,
  caller: Caller,
  typed: string | undefined,
) => {
  const { passwordHash } = await context.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', caller.id)
    .executeTakeFirstOrThrow();
  if (!passwordHash) {
    return;
  }
  if (!typed) {
    throw invalidField('currentPassword', 'Enter your current password.');
  }

  await countTry(context, CURRENT_PASSWORD_TRIES, caller.id);
  if (!(await passwordMatches(passwordHash, typed))) {
    throw invalidField('currentPassword', 'That isn’t your current password.');
  }
  await forgetTries(context, CURRENT_PASSWORD_TRIES, caller.id);
};

/** Also signs every other device out. */
export const changePassword = async (
  context: Context,
  caller: Caller,
  { currentPassword, newPassword }: PasswordInput,
): Promise<User> => {
  await checkCurrentPassword(context, caller, currentPassword);

  return toUser(
    await replacePassword(context, caller.id, newPassword, caller.sessionId),
  );
};

export const setPasswordRequired = async (
  context: Context,
  caller: Caller,
  { currentPassword, isRequired }: PasswordRequiredInput,
): Promise<User> => {
  await checkCurrentPassword(context, caller, currentPassword);

  const user = await context.db
    .updateTable('users')
    .set({ passwordRequired: isRequired })
    .where('id', '=', caller.id)
    .where('passwordHash', 'is not', null)
    .returningAll()
    .executeTakeFirstOrThrow(() =>
      conflict('no_password', 'Set a password first.'),
    );

  announceChange(context.io, ['me'], [userRoom(caller.id)]);
  return toUser(user);
};
