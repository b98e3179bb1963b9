import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { IN_FIVE_MINUTES } from '../../support/calls';
import { memberInCare } from '../../support/chart';
import { requestRefill } from '../../support/chat';
import {
  openApp,
  openTab,
  tap,
  type,
  untilConnected,
} from '../../support/openApp';
import { enterPin, openLocked } from '../../support/pin';
import { phoneInAirplaneMode } from '../../support/savedPhone';
import { setUpClinic } from '../../support/setUpClinic';

const beforeAnswering = jest.fn();
const clinic = setUpClinic({
  extend: api => api.addHook('onRequest', async () => beforeAnswering()),
});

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
  await clinic.provider();
  await requestRefill(member);
  const app = await openLocked(clinic, member);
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

describe('a tapped notice', () => {
  const tapNoticeOf = ({ phone }, visit) =>
    act(async () => phone.notifications.tap({ target: { visitId: visit.id } }));

  const isVisitOpen = () =>
    screen.queryByText('Your visit', { includeHiddenElements: true }) !== null;

  describe('behind the PIN', () => {
    beforeEach(async () => {
      const { member, visit } = await clinic.bookedVisit();
      await tapNoticeOf(await openLocked(clinic, member), visit);
    });

    test('opens nothing under the lock', () => {
      expect(isVisitOpen()).toBe(false);
    });

    test('opens once the PIN is entered', async () => {
      await enterPin();

      expect(await screen.findByText('Your visit')).toBeOnTheScreen();
    });
  });

  describe('during a call', () => {
    beforeEach(async () => {
      const { member, visit } = await clinic.bookedVisit(IN_FIVE_MINUTES);
      const app = await openApp(clinic, { as: member });
      await untilConnected(clinic);
      await tap('Join');
      await tap('Join visit');
      await screen.findByText('Waiting for Dr. Okafor');
      await tapNoticeOf(app, visit);
    });

    test('opens nothing over the call', () => {
      expect(isVisitOpen()).toBe(false);
    });

    test('opens once the call is left', async () => {
      await tap('Leave');
      await tap('Leave for now');

      expect(await screen.findByText('Your visit')).toBeOnTheScreen();
    });
  });

  test('leaves no sheet above the screen that it opens', async () => {
    const { member, visit } = await clinic.bookedVisit();
    const app = await openApp(clinic, { as: member });
    await openTab('Chat');
    await tap('Which visit do I need?');
    await screen.findByText('Ask a person');

    await tapNoticeOf(app, visit);

    expect(
      screen.queryAllByText('Ask a person', { includeHiddenElements: true })
        .length,
    ).toBe(0);
  });

  test('doesn’t carry a question about one visit over to another', async () => {
    const { visit, ...people } = await clinic.bookedVisit();
    const later = await clinic.bookedVisit({ ...people, startsInHours: 72 });
    const app = await openApp(clinic, { as: people.member });
    await tapNoticeOf(app, visit);
    await tap('Cancel visit');
    await screen.findByText('Cancel this visit?');

    await tapNoticeOf(app, later.visit);

    await screen.findByText('Reschedule');
    expect(screen.queryAllByText('Cancel this visit?').length).toBe(0);
  });
});

describe('before a slow server has answered', () => {
  beforeEach(async () => {
    const care = await memberInCare(clinic);
    await care.add.record({ title: 'Painful periods' });
    await care.add.item(await care.add.goal(), { text: 'Keep a pain diary' });
    const phone = await phoneInAirplaneMode(clinic, care.member);

    beforeAnswering.mockReturnValue(new Promise(() => {}));
    phone.connectivity.setOnline(true);
    await openApp(clinic, { phone });
  });

  afterEach(() => beforeAnswering.mockReset());

  test('the saved visits show', async () => {
    await openTab('Visits');

    expect(await screen.findByText('Birth control')).toBeOnTheScreen();
  });

  test('the saved plan shows', async () => {
    await openTab('My Health');

    expect(await screen.findByText('Keep a pain diary')).toBeOnTheScreen();
  });

  test('the saved records show', async () => {
    await openTab('My Health');
    await tap('Records', 'tab');

    expect(await screen.findByText('Painful periods')).toBeOnTheScreen();
  });
});
