import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { PIN_TRIES } from '../../../src/shared/pin/pinLock';
import { IN_FIVE_MINUTES } from '../../support/calls';
import { tap, type, untilConnected } from '../../support/openApp';
import { enterPin, openLocked } from '../../support/pin';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();

const openProfile = async () => {
  const app = await openLocked(clinic, await clinic.member());
  await enterPin();
  await tap('Profile and settings');
  return app;
};

const leaveAndReturn = async app => {
  await app.putAway();
  await app.bringBack();
};

const hasPin = phone => phone.keychain.items.has('pin');

afterEach(() => jest.restoreAllMocks());

test('a screen reader finds only the lock', async () => {
  await openLocked(clinic, await clinic.member());

  expect(screen.getByRole('heading')).toHaveTextContent('Enter your PIN');
});

test('the back button doesn’t reach the screens under the lock', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openLocked(clinic, await clinic.member());

  const [, firstAsked] = listen.mock.lastCall;

  expect(firstAsked()).toBe(true);
});

test('typing survives the lock', async () => {
  const app = await openProfile();
  await tap('Edit profile');
  await type('Preferred name', 'Noa Lee');
  await leaveAndReturn(app);

  await enterPin();

  expect(await screen.findByDisplayValue('Noa Lee')).toBeOnTheScreen();
});

test('an open list doesn’t show over the lock', async () => {
  const app = await openProfile();
  await tap('Edit profile');
  await tap('Pronouns', 'combobox');
  await screen.findByText('they/them');

  await leaveAndReturn(app);

  expect(
    screen.queryAllByText('they/them', { includeHiddenElements: true }),
  ).toHaveLength(0);
});

test('the lock doesn’t interrupt a call', async () => {
  const app = await openLocked(
    clinic,
    (await clinic.bookedVisit(IN_FIVE_MINUTES)).member,
  );
  await enterPin();
  await untilConnected(clinic);
  await tap('Join');
  await tap('Join visit');
  await screen.findByText('Waiting for Dr. Okafor');

  await leaveAndReturn(app);

  expect(screen.getByText('Waiting for Dr. Okafor')).toBeVisible();
});

test('too many wrong tries sign out', async () => {
  await openLocked(clinic, await clinic.member());

  await enterPin('1234'.repeat(PIN_TRIES));

  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});

test('Forgot PIN signs out, which erases the PIN', async () => {
  const { phone } = await openLocked(clinic, await clinic.member());
  await tap('Forgot PIN');

  await tap('Sign out now');

  await screen.findByText('Email me a code');
  await waitFor(() => expect(hasPin(phone)).toBe(false));
});

test('the current PIN turns the lock off', async () => {
  const { phone } = await openProfile();
  await tap('PIN, password and devices');
  await tap(/^Lock with a PIN/, 'switch');

  await enterPin();

  await waitFor(() => expect(hasPin(phone)).toBe(false));
});

test('a new PIN must be entered the same way twice', async () => {
  await openProfile();
  await tap('PIN, password and devices');
  await tap('Change PIN');
  await enterPin();
  await enterPin('1618');

  await enterPin('1619');

  expect(await screen.findByText(/didn’t match/)).toBeOnTheScreen();
});
