import { birthDateOn } from '@andante/contract/account';
import { email, id } from '@andante/contract/fields';
import { dayIn } from '@andante/contract/time';
import { deleteSessionsOf } from '../auth/sessions';
import type { Db } from '../database/connect';
import { transact } from '../database/transact';

/** Finds an account by its address or, as a deleted one has none, by its id. */
export const findAccount = (db: Db, emailOrId: string) =>
  db
    .selectFrom('users')
    .select(['id', 'timezone'])
    .where(
      id.safeParse(emailOrId).success ? 'id' : 'email',
      '=',
      emailOrId.trim().toLowerCase(),
    )
    .executeTakeFirstOrThrow(
      () => new Error(`No account matches ${emailOrId}.`),
    );

/** Forgets the password and ends every sign-in, so that a mailed code works again, at a new address if need be. */
export const restoreSignIn = (
  db: Db,
  emailOrId: string,
  newEmail: string | undefined,
): Promise<void> =>
  transact(db, async tx => {
    const user = await findAccount(tx, emailOrId);
    const address = email.optional().parse(newEmail);
    if (
      address &&
      (await tx
        .selectFrom('users')
        .select('id')
        .where('email', '=', address)
        .where('id', '!=', user.id)
        .executeTakeFirst())
    ) {
      throw new Error(`${address} already has an account.`);
    }

    await tx
      .updateTable('users')
      .set({ passwordHash: null, passwordRequired: false, email: address })
      .where('id', '=', user.id)
      .where('deletedAt', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error('This account is closed.'));
    await deleteSessionsOf(tx, user.id).execute();
  });

/** A minor can't make their own birth date earlier. */
export const correctBirthDate = async (
  db: Db,
  emailOrId: string,
  day: string,
  now: Date,
): Promise<void> => {
  const user = await findAccount(db, emailOrId);
  const dateOfBirth = birthDateOn(dayIn(now, user.timezone)).parse(day);

  await db
    .updateTable('users')
    .set({ dateOfBirth })
    .where('id', '=', user.id)
    .where('role', '=', 'member')
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Error('Only a member has a birth date.'),
    );
};
