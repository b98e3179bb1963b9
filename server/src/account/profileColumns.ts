import { birthDateProblem, type ProfileInput } from '@andante/contract/account';
import { dayIn } from '@andante/contract/time';
import { invalidField } from '../errors';

/** A profile as columns of `users`, once its birth date has passed on the member's own date. */
export const profileColumns = (input: ProfileInput, now: Date) => {
  const { preferredName, dateOfBirth, pronouns, state, phone, zone } = input;

  const problem = birthDateProblem(dateOfBirth, dayIn(now, zone));
  if (problem) {
    throw invalidField('dateOfBirth', problem);
  }
  return { preferredName, dateOfBirth, pronouns, state, phone, timezone: zone };
};
