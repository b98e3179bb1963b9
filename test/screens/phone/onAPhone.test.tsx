import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { openPinLock } from '../../../src/shared/pin/pinLock';
import { createFakePhone } from '../../fakes/phone/phone';
import { requestRefill } from '../../support/chat';
import { openApp, openTab, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const PIN = '2718';

const enterPin = async () => {
  for (const digit of PIN) {
    await tap(digit);
  }
};

const spoken = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(
    ([words]) => words,
  );

const interrupt = () =>
  AppState.addEventListener.mock.calls.forEach(([, report]) =>
    report('inactive'),
  );

beforeEach(() => jest.clearAllMocks());

test('a screen reader says a field’s mistake', async () => {
  await openApp(clinic);

  await tap('Email me a code');

  await waitFor(() => expect(spoken()).toEqual(['Enter your email.']));
});

test('a screen reader says “Offline” once, however many tabs have been opened', async () => {
  const app = await openApp(clinic, { as: await clinic.member() });
  await openTab('Visits');

  await app.goOffline();

  expect(spoken()).toEqual(['Offline']);
});

test('an open list closes when iOS interrupts the app, ahead of any sheet under it', async () => {
  await openApp(clinic, { as: await clinic.member() });
  await tap('Profile and settings');
  await tap('Edit profile');
  await tap('Pronouns', 'combobox');
  await screen.findAllByRole('menuitem');

  interrupt();

  await waitFor(() => expect(screen.queryAllByRole('menuitem').length).toBe(0));
});

test('typing in a sheet survives the PIN lock', async () => {
  const member = await clinic.member();
  const phone = createFakePhone(clinic);
  await clinic.provider();
  await requestRefill(member);
  await (await openPinLock(phone, member.id)).choose(PIN);
  const app = await openApp(clinic, { as: member, phone });
  await enterPin();
  await openTab('Chat');
  await screen.findByLabelText('Refill status: Received');
  await tap('Prescription refill');
  await type('Pharmacy', 'Corner Drugs');
  await app.putAway();
  await app.bringBack();

  await enterPin();

  expect(await screen.findByLabelText('Pharmacy')).toHaveDisplayValue(
    'Corner Drugs',
  );
});

test('signing out erases what the photo picker and the share sheet left behind', async () => {
  const { phone } = await openApp(clinic, { as: await clinic.member() });
  phone.device.temporaryFiles.add('label.jpg');
  await tap('Profile and settings');
  await tap('Sign out');

  await tap('Sign out now');

  await screen.findByText('Email me a code');
  expect(phone.device.temporaryFiles.size).toBe(0);
});
