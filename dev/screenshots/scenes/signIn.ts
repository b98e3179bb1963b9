import { choose, pickDate, see, tap, type } from '../../browser/openPhone';
import type { Stage } from '../stage';

const ADDRESS = 'noa.bennett@example.com';

const forgetPassword = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf();
  await tap(page, 'Sign in with a password');
  await type(page, 'Email', ADDRESS);
  await type(page, 'Password', 'not this one');
  await tap(page, 'Sign in');
  await see(page, 'don’t match');
  await shoot(page, 'password-wrong');
  await tap(page, 'Forgot your password?');
  await shoot(page, 'forgot-password');
  await tap(page, 'Email me a reset code');
  await see(page, 'Check your email');
  await shoot(page, 'reset-password');
};

const signUp = async ({ clinic, phoneOf, shoot }: Stage) => {
  const page = await phoneOf();
  await see(page, 'Care at');
  await shoot(page, 'welcome');

  await type(page, 'Email', ADDRESS);
  await page.context().setOffline(true);
  await tap(page, 'Email me a code');
  await shoot(page, 'welcome-offline');
  await page.context().setOffline(false);
  await tap(page, 'Email me a code');
  await type(page, '6-digit code', '4827');
  await shoot(page, 'email-code');
  await type(page, '6-digit code', '482700');
  await tap(page, 'Continue');
  await page.getByRole('alert').waitFor();
  await shoot(page, 'email-code-wrong');

  await type(page, '6-digit code', clinic.mailbox.codeFor(ADDRESS) ?? '');
  await tap(page, 'Continue');
  await type(page, 'Preferred name', 'Noa');
  await pickDate(page, 'Birth date', '2014-05-20');
  await tap(page, 'Finish setting up');
  await shoot(page, 'onboarding-mistakes');

  await pickDate(page, 'Birth date', '2003-03-14');
  await choose(page, 'Pronouns', 'she/they');
  await tap(page, 'State', 'combobox');
  await type(page, 'Search', 'New');
  await shoot(page, 'onboarding-state');
  await tap(page, 'New York', 'menuitem');
  await type(page, 'Phone for reminders', '(518) 555-0142');
  await tap(page, 'I agree to care by telehealth', 'checkbox');
  await tap(page, 'I accept the privacy terms', 'checkbox');
  await shoot(page, 'onboarding');

  await tap(page, 'Read the privacy terms');
  await shoot(page, 'privacy-terms');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await shoot(page, 'onboarding-leaving');
};

const findSignInEnded = async ({ clinic, phoneOf, shoot }: Stage) => {
  const page = await phoneOf('noa');
  await see(page, 'Your next visit');
  await clinic.db.deleteFrom('sessions').execute();
  await tap(page, 'Book a visit');
  await see(page, 'Your sign-in ended');
  await shoot(page, 'sign-in-ended');
};

export const scene = async (stage: Stage) => {
  await signUp(stage);
  await forgetPassword(stage);
  await findSignInEnded(stage);
};
