import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openPinLock, PIN_TRIES } from '../../../src/shared/pin/pinLock';
import { createFakePhone } from '../../fakes/phone/phone';
import { IN_FIVE_MINUTES } from '../../support/calls';
import { openApp, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const PIN = '2718';

const enter = async pin => {
  for (const digit of pin) {
    await tap(digit);
  }
};

const openLocked = async member => {
  const phone = createFakePhone(clinic);
  await (await openPinLock(phone, member.id)).choose(PIN);

  return openApp(clinic, { as: member, phone });
};

const openProfile = async () => {
  const app = await openLocked(await clinic.member());
  await enter(PIN);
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
  await openLocked(await clinic.member());

  expect(screen.getByRole('heading')).toHaveTextContent('Enter your PIN');
});

test('the back button doesn’t reach the screens under the lock', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openLocked(await clinic.member());

  const [, firstAsked] = listen.mock.lastCall;

  expect(firstAsked()).toBe(true);
});

test('typing survives the lock', async () => {
  const app = await openProfile();
  await tap('Edit profile');
  await type('Preferred name', 'Noa Lee');
  await leaveAndReturn(app);

  await enter(PIN);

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
    (await clinic.bookedVisit(IN_FIVE_MINUTES)).member,
  );
  await enter(PIN);
  await tap('Join');
  await tap('Join visit');
  await screen.findByText('Waiting for Dr. Okafor');

  await leaveAndReturn(app);

  expect(screen.getByText('Waiting for Dr. Okafor')).toBeVisible();
});

test('too many wrong tries sign out', async () => {
  await openLocked(await clinic.member());

  await enter('1234'.repeat(PIN_TRIES));

  expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});

test('Forgot PIN signs out, which erases the PIN', async () => {
  const { phone } = await openLocked(await clinic.member());
  await tap('Forgot PIN');

  await tap('Sign out now');

  await screen.findByText('Email me a code');
  await waitFor(() => expect(hasPin(phone)).toBe(false));
});

test('the current PIN turns the lock off', async () => {
  const { phone } = await openProfile();
  await tap('PIN, password and devices');
  await tap(/^Lock with a PIN/, 'switch');

  await enter(PIN);

  await waitFor(() => expect(hasPin(phone)).toBe(false));
});

test('a new PIN must be entered the same way twice', async () => {
  await openProfile();
  await tap('PIN, password and devices');
  await tap('Change PIN');
  await enter(PIN);
  await enter('1618');

  await enter('1619');

  expect(await screen.findByText(/didn’t match/)).toBeOnTheScreen();
});
