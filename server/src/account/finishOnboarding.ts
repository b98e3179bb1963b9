import type { OnboardingInput, User } from '@andante/contract/account';
import { CURRENT_TERMS_VERSION } from '@andante/contract/terms';
import type { Caller, Context } from '../context';
import { profileColumns } from './profileColumns';
import { readMe } from './readMe';

/** Saves the first profile with the member's consent. A repeat changes nothing. */
export const finishOnboarding = async (
  context: Context,
  caller: Caller,
  input: OnboardingInput,
): Promise<User> => {
  const now = context.clock.now();

  await context.db
    .updateTable('users')
    .set({
      ...profileColumns(input, now),
      consentAt: now,
      termsVersion: CURRENT_TERMS_VERSION,
    })
    .where('id', '=', caller.id)
    .where('consentAt', 'is', null)
    .where('role', '=', 'member')
    .execute();

  return readMe(context, caller);
};
