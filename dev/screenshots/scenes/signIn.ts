import { choose, pickDate, see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const ADDRESS = 'noa.bennett@example.com';

export const scene = async ({ clinic, phoneOf, shoot }: Stage) => {
  const page = await phoneOf();
  await see(page, 'Care at');
  await shoot(page, 'welcome');

  await tap(page, 'Sign in with a password');
  await type(page, 'Email', ADDRESS);
  await type(page, 'Password', 'not this one');
  await tap(page, 'Sign in');
  await see(page, 'don’t match');
  await shoot(page, 'password-wrong');
  await tap(page, 'Forgot your password?');
  await shoot(page, 'forgot-password');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await type(page, 'Email', ADDRESS);
  await tap(page, 'Email me a code');
  await type(page, '6-digit code', '4827');
  await shoot(page, 'email-code');

  await type(page, '6-digit code', clinic.mailbox.codeFor(ADDRESS) ?? '');
  await tap(page, 'Continue');
  await type(page, 'Preferred name', 'Noa');
  await pickDate(page, 'Birth date', '2014-05-20');
  await tap(page, 'Finish setting up');
  await shoot(page, 'onboarding-mistakes');

  await pickDate(page, 'Birth date', '2003-03-14');
  await choose(page, 'Pronouns', 'she/they');
  await choose(page, 'State', 'New York');
  await type(page, 'Phone for reminders', '(518) 555-0142');
  await tap(page, 'I agree to care by telehealth', 'checkbox');
  await tap(page, 'I accept the privacy terms', 'checkbox');
  await shoot(page, 'onboarding');

  await tap(page, 'Read the privacy terms');
  await shoot(page, 'privacy-terms');
};
