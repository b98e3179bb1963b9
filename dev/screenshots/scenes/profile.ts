import type { Page } from 'playwright-core';
import { startSession } from '../../../server/src/auth/sessions';
import { enterPin } from '../../browser/enterPin';
import { choose, openTab, see, tap, type } from '../../browser/openPhone';
import { SAMPLE_PASSWORD } from '../../sample/logins';
import type { Stage } from '../stage';

const editProfile = async ({ shoot }: Stage, page: Page) => {
  await tap(page, 'Edit profile');
  await shoot(page, 'edit');
  await choose(page, 'State', 'Wyoming');
  await tap(page, 'Save profile');
  await see(page, 'Nothing has been cancelled');
  await shoot(page, 'flagged-visits');
  await tap(page, 'Not now');
};

const manageSignIn = async ({ clinic, sample, shoot }: Stage, page: Page) => {
  const noa = await sample.user('noa');
  await startSession(clinic.context, noa, {
    name: 'iPhone 13 mini',
    platform: 'iOS',
  });
  await startSession(clinic.context, noa, {
    name: 'Galaxy Tab A9',
    platform: 'Android',
  });

  await tap(page, 'Signed-in devices');
  await see(page, 'This phone');
  await shoot(page, 'devices');
  await tap(page, 'Sign out Galaxy Tab A9');
  await shoot(page, 'sign-out-device');
  await tap(page, 'Keep signed in');
  await tap(page, 'Back');

  await tap(page, /^Always ask/, 'switch');
  await shoot(page, 'always-ask');
  await tap(page, 'Close');

  await tap(page, 'Change password');
  await type(page, 'Current password', 'a guess');
  await type(page, 'New password', 'slow and steady wins');
  await tap(page, 'Save password');
  await see(page, 'isn’t your current');
  await shoot(page, 'password');
  await type(page, 'Current password', SAMPLE_PASSWORD);
  await tap(page, 'Save password');
  await see(page, 'Password saved');
  await shoot(page, 'password-saved');
  await tap(page, 'Done');
};

const lockWithPin = async ({ shoot }: Stage, page: Page) => {
  await tap(page, /^Lock with a PIN/, 'switch');
  await enterPin(page, '27');
  await shoot(page, 'choose-pin');
  await enterPin(page, '18');
  await enterPin(page, '2718');
  await see(page, 'Change PIN');
  await shoot(page, 'security');
  await tap(page, 'Change PIN');
  await shoot(page, 'current-pin');
  await tap(page, 'Close');
  await tap(page, /^Ask for it/);
  await shoot(page, 'pin-grace');

  await page.reload();
  await enterPin(page, '1234');
  await see(page, '4 tries left');
  await shoot(page, 'locked');
  await tap(page, 'Forgot PIN');
  await shoot(page, 'forgot-pin');
};

const beStaff = async ({ phoneOf, shoot }: Stage) => {
  const provider = await phoneOf('okafor');
  await openTab(provider, 'Profile');
  await see(provider, 'Email me too');
  await shoot(provider, 'provider');
  await tap(provider, 'Your bio');
  await see(provider, 'About you');
  await shoot(provider, 'bio');
  await type(provider, 'About you', '');
  await shoot(provider, 'bio-empty');
  await provider.context().setOffline(true);
  await type(provider, 'About you', 'We go at your pace.');
  await tap(provider, 'Save bio');
  await shoot(provider, 'bio-not-saved');

  const coordinator = await phoneOf('tess');
  await openTab(coordinator, 'Profile');
  await shoot(coordinator, 'coordinator');
};

const beOffline = async ({ phoneOf, shoot }: Stage) => {
  const page = await phoneOf('noa');
  await openTab(page, 'My Health');
  await tap(page, 'New entry');
  await page.context().setOffline(true);
  await tap(page, 'Good, 4 of 5', 'radio');
  await type(page, 'What’s on your mind?', 'A quiet day.');
  await tap(page, 'Save entry');
  await openTab(page, 'Home');
  await tap(page, 'Profile and settings');
  await shoot(page, 'offline');
  await tap(page, 'Edit profile');
  await tap(page, 'Save profile');
  await shoot(page, 'edit-not-saved');
  await tap(page, 'Close');
  await tap(page, 'Visit reminders', 'switch');
  await shoot(page, 'switch-not-saved');
  await tap(page, 'Sign out');
  await shoot(page, 'sign-out-unsent');
};

export const scene = async (stage: Stage) => {
  const page = await stage.phoneOf('noa');
  await tap(page, 'Profile and settings');
  await see(page, 'Ending 4242');
  await stage.shoot(page, 'profile');
  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await stage.shoot(page, 'profile-end');

  await editProfile(stage, page);
  await tap(page, 'PIN, password and devices');
  await manageSignIn(stage, page);
  await lockWithPin(stage, page);
  await beStaff(stage);
  await beOffline(stage);
};
