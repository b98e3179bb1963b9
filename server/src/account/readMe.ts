import type { User } from '@andante/contract/account';
import type { Caller, Context } from '../context';
import { toUser } from './toUser';

export const readMe = async ({ db }: Context, caller: Caller): Promise<User> =>
  toUser(
    await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', caller.id)
      .executeTakeFirstOrThrow(),
  );
