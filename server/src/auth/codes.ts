import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_MINUTES,
  type SignIn,
  type VerifyInput,
} from '@andante/contract/auth';
import { addMinutes } from '@andante/contract/time';
import type { Context } from '../context';
import { invalidField, Refusal } from '../errors';
import { countTry, type Limit } from '../limits';
import { replacePassword } from './passwords';
import { startSession } from './sessions';
import { keyedHash } from './tokens';

const MAX_TRIES = 5;
const CODES_PER_ADDRESS: Limit = { name: 'codes', times: 5, minutes: 15 };
const DAILY_CODES_PER_ADDRESS: Limit = {
  name: 'daily-codes',
  times: 30,
  minutes: 24 * 60,
};

/** Mails a code whether or not the address has an account. */
export const sendCode = async (
  context: Context,
  email: string,
): Promise<void> => {
  const { db, config, clock, mailer, log } = context;
  await countTry(context, CODES_PER_ADDRESS, email);
  await countTry(context, DAILY_CODES_PER_ADDRESS, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const fresh = {
    codeHash: keyedHash(config, 'code', code),
    tries: 0,
    expiresAt: addMinutes(clock.now(), CODE_MINUTES),
  };
  await db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict(conflict => conflict.column('email').doUpdateSet(fresh))
    .execute();

  try {
    await mailer.send({
      to: email,
      subject: 'Your Andante code',
      text: `Your code is ${code}. It works for ${CODE_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this email.`,
    });
  } catch (error) {
    log.error({ err: error }, 'could not mail a code');
    throw new Refusal(
      503,
      'mail_unavailable',
      'We couldn’t send the email. Check the address, or try again in a moment.',
    );
  }
};

const spendCode = async (
  { db, config, clock }: Context,
  email: string,
  code: string,
) => {
  const live = await db
    .updateTable('signInCodes')
    .set(eb => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('expiresAt', '>', clock.now())
    .returning('tries')
    .executeTakeFirst();
  if (!live) {
    throw invalidField('code', 'This code has expired. Ask for a new one.');
  }
  if (live.tries > MAX_TRIES) {
    throw invalidField(
      'code',
      'This code has had too many tries. Ask for a new one.',
    );
  }

  await db
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', keyedHash(config, 'code', code))
    .returning('email')
    .executeTakeFirstOrThrow(() =>
      invalidField('code', 'That code doesn’t match. Check your latest email.'),
    );
};

const signInOwnerOf = async (
  context: Context,
  { email, newPassword, device }: VerifyInput,
) => {
  const user = await context.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirstOrThrow(() =>
      invalidField('email', 'This address has no Andante account.'),
    );
  if (user.deletedAt) {
    throw new Refusal(
      400,
      'account_closed',
      'This account is closed. Please contact the clinic.',
    );
  }
  if (user.passwordRequired) {
    throw new Refusal(
      400,
      'password_required',
      'This account always asks for its password. If you’ve lost it, please call the clinic.',
    );
  }

  return startSession(
    context,
    newPassword ? await replacePassword(context, user.id, newPassword) : user,
    device,
  );
};

/** Signs in with a mailed code. An address's first verified code creates a member. */
export const verifyCode = async (
  context: Context,
  input: VerifyInput,
): Promise<SignIn> => {
  await spendCode(context, input.email, input.code);
  await context.db
    .insertInto('users')
    .values({
      role: 'member',
      email: input.email,
      createdAt: context.clock.now(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .execute();

  return signInOwnerOf(context, input);
};

/** Creates nobody. Only the holder of the code learns that an address has no account. */
export const verifyCodeOfAccount = async (
  context: Context,
  input: VerifyInput,
): Promise<SignIn> => {
  await spendCode(context, input.email, input.code);

  return signInOwnerOf(context, input);
};
