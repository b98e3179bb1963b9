import { screen, waitFor } from '@testing-library/react-native';
import { conflict } from '../../../server/src/errors';
import { memberInCare } from '../../support/chart';
import { choose, openApp, openTab, tap, type } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';
import { openMyHealth, writeEntry } from '../myHealth/steps';

const beforeDeleting = jest.fn();
const beforeSwitching = jest.fn();

const clinic = setUpClinic({
  extend: api =>
    api.addHook('preHandler', async ({ method, routeOptions }) => {
      if (method === 'DELETE' && routeOptions.url === '/me') {
        await beforeDeleting();
      }
      if (method === 'PATCH' && routeOptions.url === '/notice-switches') {
        await beforeSwitching();
      }
    }),
});

const openProfile = async member => {
  const app = await openApp(clinic, { as: member });
  await tap('Profile and settings');
  return app;
};

const savedUser = async person => (await person.get('/me')).body;

test('a new name shows as soon as it is saved', async () => {
  await openProfile(await clinic.member());
  await tap('Edit profile');
  await type('Preferred name', 'Noa Lee');

  await tap('Save profile');

  expect(
    await screen.findByRole('heading', { name: 'Noa Lee' }),
  ).toBeOnTheScreen();
});

test('a change of state shows the virtual visit that it affects', async () => {
  await openProfile((await clinic.bookedVisit()).member);
  await tap('Edit profile');
  await choose('State', 'Texas');

  await tap('Save profile');

  expect(await screen.findByText('1 visit needs a look')).toBeOnTheScreen();
});

test('the server follows a phone into a new time zone', async () => {
  const member = await clinic.member();
  const { phone, bringBack } = await openApp(clinic, { as: member });

  phone.device.travelTo('America/Denver');
  await bringBack();

  await waitFor(async () =>
    expect((await savedUser(member)).timezone).toBe('America/Denver'),
  );
});

test('a provider edits their bio', async () => {
  const provider = await clinic.provider();
  await openApp(clinic, { as: provider });
  await openTab('Profile');
  await tap('Your bio');
  await type('About you', 'We go at your pace.');

  await tap('Save bio');

  await screen.findByText('Version 1.0.0');
  expect((await provider.get('/catalog')).body.providers).toMatchObject([
    { bio: 'We go at your pace.' },
  ]);
});

test('a member sets a password', async () => {
  await openProfile(await clinic.member());
  await tap('PIN, password and devices');
  await tap('Set a password');
  await type('New password', 'one step at a time');

  await tap('Save password');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
});

test('a member has their password always asked for', async () => {
  const member = await clinic.member();
  await member.put('/me/password', { newPassword: 'one step at a time' });
  await openProfile(member);
  await tap('PIN, password and devices');
  await tap(/^Always ask/, 'switch');
  await type('Current password', 'one step at a time');

  await tap('Always ask');

  expect(
    await screen.findByRole('switch', { name: /^Always ask/, checked: true }),
  ).toBeOnTheScreen();
});

test('another device can be signed out', async () => {
  await openProfile(await clinic.member());
  await tap('PIN, password and devices');
  await tap('Signed-in devices');
  await tap('Sign out Test phone');

  await tap('Sign out now');

  expect(await screen.findByText(/on this phone only/)).toBeOnTheScreen();
});

test('switching visit reminders off takes them off the phone', async () => {
  const { phone } = await openProfile((await clinic.bookedVisit()).member);
  await waitFor(() => expect(phone.notifications.reminders()).not.toEqual([]));

  await tap('Visit reminders', 'switch');

  await waitFor(() => expect(phone.notifications.reminders()).toEqual([]));
});

test('a switch that wasn’t saved says so, though another was tapped meanwhile', async () => {
  await openProfile(await clinic.member());
  beforeSwitching.mockImplementationOnce(async () => {
    await screen.findByRole('switch', {
      name: 'Refill updates',
      checked: false,
    });
    throw conflict('unavailable', 'That wasn’t saved.');
  });
  await tap('Chat messages', 'switch');

  await tap('Refill updates', 'switch');

  expect(await screen.findByText('That wasn’t saved.')).toBeOnTheScreen();
});

test('the terms show the day that they were agreed to, in the phone’s zone', async () => {
  const lateOnAugust9InNewYork = new Date('2026-08-10T02:00:00Z');
  await openProfile(await clinic.member({ consentAt: lateOnAugust9InNewYork }));

  await tap('Privacy and consent');

  expect(await screen.findAllByText('Agreed on Aug 9, 2026')).toHaveLength(2);
});

test('a provider who opened the chart is listed', async () => {
  const { member, provider, chart } = await memberInCare(clinic);
  await provider.get(`${chart}/records`);
  await openProfile(member);
  await tap('Privacy and consent');

  await tap(/^Who opened my chart/);

  expect(await screen.findByText('Opened your records')).toBeOnTheScreen();
});

test('a copy of the member’s data goes to the share sheet', async () => {
  const member = await clinic.member();
  const { phone } = await openProfile(member);
  await tap('Privacy and consent');
  await tap(/^Get a copy/);

  await tap('Save or share my copy');

  await waitFor(() =>
    expect(phone.sharing.sharedFiles).toMatchObject([
      { text: expect.stringContaining(member.email) },
    ]),
  );
});

test('a member under 18 is told that a parent may see their records', async () => {
  await openProfile(await clinic.member({ dateOfBirth: '2009-01-08' }));

  await tap('Under 18: what stays private');

  expect(
    await screen.findByText(/may have a right to see your records/),
  ).toBeOnTheScreen();
});

test('signing out warns of an entry that hasn’t been sent', async () => {
  const { goOffline } = await openMyHealth(clinic, await clinic.member());
  await goOffline();
  await writeEntry('Written on the subway.');
  await openTab('Home');
  await tap('Profile and settings');

  await tap('Sign out');

  expect(
    await screen.findByText('1 change hasn’t been sent'),
  ).toBeOnTheScreen();
});

describe('deleting the account', () => {
  const askToDelete = async member => {
    await openProfile(member);
    await tap('Delete account');
    await tap('Delete my account');
  };

  afterEach(() => jest.restoreAllMocks());

  test('ends by saying that it worked', async () => {
    await askToDelete(await clinic.member());

    await tap('Delete for good');

    expect(
      await screen.findByText('Your account is deleted'),
    ).toBeOnTheScreen();
  });

  test('says so too when the sign-in ends before a slow refund is answered', async () => {
    jest
      .spyOn(clinic.gateway, 'refund')
      .mockImplementation(() => screen.findByText('Email me a code'));
    await askToDelete((await clinic.bookedVisit()).member);

    await tap('Delete for good');

    expect(
      await screen.findByText('Your account is deleted'),
    ).toBeOnTheScreen();
  });

  test('is not claimed when the phone is signed out and the deletion fails', async () => {
    const member = await clinic.member();
    beforeDeleting.mockImplementationOnce(async () => {
      await member.delete('/me/sessions');
      await screen.findByText('Email me a code');
      throw conflict('no_refund', 'Nothing was deleted.');
    });
    await askToDelete(member);

    await tap('Delete for good');

    expect(await screen.findByText(/^Your sign-in ended/)).toBeOnTheScreen();
    const deletion = beforeDeleting.mock.results.at(-1).value;
    await expect(deletion).rejects.toThrow('Nothing was deleted.');
    expect(screen.queryByText('Your account is deleted')).toBeNull();
  });

  test('asks again, with the cost, if the refund lapsed meanwhile', async () => {
    await askToDelete((await clinic.bookedVisit({ startsInHours: 24 })).member);
    clinic.clock.advance({ minutes: 1 });

    await tap('Delete for good');

    expect(
      await screen.findByRole('button', { name: /^Delete and give up \$/ }),
    ).toBeOnTheScreen();
  });
});
