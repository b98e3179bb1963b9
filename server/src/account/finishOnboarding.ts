import {
  birthDateProblem,
  type OnboardingInput,
  type User,
} from '@andante/contract/account';
import { CURRENT_TERMS_VERSION } from '@andante/contract/terms';
import { dayIn } from '@andante/contract/time';
import type { Caller, Context } from '../context';
import { invalidField } from '../errors';
import { readMe } from './readMe';

/** Saves the first profile with the member's consent. A repeat changes nothing. */
export const finishOnboarding = async (
  context: Context,
  caller: Caller,
  input: OnboardingInput,
): Promise<User> => {
  const now = context.clock.now();
  const { preferredName, dateOfBirth, pronouns, state, phone, zone } = input;

  const problem = birthDateProblem(dateOfBirth, dayIn(now, zone));
  if (problem) {
    throw invalidField('dateOfBirth', problem);
  }

  await context.db
    .updateTable('users')
    .set({
      preferredName,
      dateOfBirth,
      pronouns,
      state,
      phone,
      timezone: zone,
      consentAt: now,
      termsVersion: CURRENT_TERMS_VERSION,
    })
    .where('id', '=', caller.id)
    .where('consentAt', 'is', null)
    .where('role', '=', 'member')
    .execute();

  return readMe(context, caller);
};
