import { screen, waitFor } from '@testing-library/react-native';
import { queueNotice } from '../../builders/notices';
import { createFakePhone } from '../../fakes/phone/phone';
import { at, book, cancel, move } from '../../support/booking';
import { openApp, openTab, tap } from '../../support/openApp';
import { setUpClinic } from '../../support/setUpClinic';

const clinic = setUpClinic();
const SATURDAY = '2027-01-09';

const reminderTimes = phone =>
  phone.notifications.reminders().map(reminder => reminder.at.toISOString());

/** Opens the app on a phone that allows notifications, and waits until the server can push to it. */
const openWithPush = async member => {
  const phone = createFakePhone(clinic);
  phone.notifications.permission.isAllowed = true;
  const app = await openApp(clinic, { as: member, phone });

  await waitFor(() =>
    clinic.db.selectFrom('deviceTokens').selectAll().executeTakeFirstOrThrow(),
  );
  return app;
};

const bannerFor = async (member, phone, subject) => {
  await queueNotice(clinic.context, member, subject);
  await clinic.runJobs();

  await waitFor(() => expect(phone.notifications.shown()).not.toEqual([]));
  return phone.notifications.shown()[0];
};

describe('with a visit on Saturday at 10', () => {
  let member;
  let provider;
  let visit;
  let app;
  let phone;

  beforeEach(async () => {
    member = await clinic.memberWithCard();
    provider = await clinic.provider({ hours: {} });
    visit = await book(member, provider, at('10:00', SATURDAY));
    app = await openWithPush(member);
    phone = app.phone;
    await waitFor(() => expect(reminderTimes(phone)).toHaveLength(2));
  });

  test('the phone’s reminders outlive closing the app', async () => {
    await app.quit();

    expect(reminderTimes(phone)).toEqual([at('10:00'), at('09:00', SATURDAY)]);
  });

  test('the reminders follow a move', async () => {
    await move(member, visit, provider, at('15:00', SATURDAY));

    await waitFor(() =>
      expect(reminderTimes(phone)).toEqual([
        at('15:00'),
        at('14:00', SATURDAY),
      ]),
    );
  });

  test('cancelled on a tablet, it has no reminder once the phone opens the next day', async () => {
    await app.quit();
    await cancel(member, visit);
    clinic.clock.advance({ days: 1 });

    await openApp(clinic, { phone });

    await waitFor(() => expect(reminderTimes(phone)).toEqual([]));
  });

  test('switching reminders off on another device removes them here', async () => {
    await member.patch('/notice-switches', {
      name: 'visit_reminder',
      isOn: false,
    });

    await waitFor(() => expect(reminderTimes(phone)).toEqual([]));
  });

  test('the reminders are erased when the sign-in ends', async () => {
    await clinic.visitor.post(
      '/auth/logout',
      JSON.parse(phone.keychain.items.get('tokens')),
    );

    await waitFor(() => expect(reminderTimes(phone)).toEqual([]));
  });

  test('the server’s reminder is not shown on top of the phone’s own', async () => {
    clinic.clock.set(at('10:00'));
    await clinic.runJobs();
    await waitFor(() => expect(phone.push.received).toHaveLength(1));

    await phone.push.deliver(phone.push.received[0]);

    expect(phone.notifications.shown()).toEqual([]);
  });

  test('a tapped reminder opens the visit from a cold start', async () => {
    await app.quit();
    phone.notifications.tap(phone.notifications.reminders()[0]);

    await openApp(clinic, { phone });

    expect(
      await screen.findByRole('button', { name: 'Reschedule' }),
    ).toBeOnTheScreen();
  });

  test('a tapped banner opens the visit that changed', async () => {
    const banner = await bannerFor(member, phone, {
      kind: 'visit_changed',
      visitId: visit.id,
    });

    phone.notifications.tap(banner);

    expect(
      await screen.findByRole('button', { name: 'Reschedule' }),
    ).toBeOnTheScreen();
  });

  test('opening the visit in the app takes its banner away', async () => {
    await bannerFor(member, phone, {
      kind: 'visit_changed',
      visitId: visit.id,
    });
    await openTab('Visits');

    await tap(/^Birth control, /);

    await waitFor(() => expect(phone.notifications.shown()).toEqual([]));
  });
});

test('two notices at once each get a banner', async () => {
  const member = await clinic.member();
  const { phone } = await openWithPush(member);
  await queueNotice(clinic.context, member, { kind: 'chat_message' });
  await queueNotice(clinic.context, member, { kind: 'action_item' });

  await clinic.runJobs();

  await waitFor(() => expect(phone.notifications.shown()).toHaveLength(2));
});

describe('on a phone that has not allowed notifications', () => {
  const openWithOpening = async () => {
    const member = await clinic.memberWithCard();
    const provider = await clinic.provider({ hours: {} });
    await queueNotice(clinic.context, member, {
      kind: 'opening',
      serviceId: 'birth-control',
      state: 'NY',
      movingVisitId: null,
      opening: {
        providerId: provider.id,
        mode: 'virtual',
        locationId: null,
        start: at('10:00', SATURDAY),
      },
    });

    const { phone } = await openApp(clinic, { as: member });
    await tap(/^A time has opened/);
    await screen.findByRole('button', { name: /^Confirm and pay/ });
    return phone;
  };

  test('a notice still shows as a badge', async () => {
    const member = await clinic.member();
    await openApp(clinic, { as: member });

    await queueNotice(clinic.context, member, { kind: 'action_item' });
    await clinic.runJobs();

    expect(
      await screen.findByRole('tab', { name: 'My Health, 1 new' }),
    ).toBeOnTheScreen();
  });

  test('nothing is asked before the first booking', async () => {
    const phone = await openWithOpening();

    expect(phone.notifications.permission.timesAsked).toBe(0);
  });

  test('the first booking asks, and sets its reminders', async () => {
    await openWithOpening();

    await tap(/^Confirm and pay/);

    expect(
      await screen.findByText('Reminders set: 24 hours and 1 hour before'),
    ).toBeOnTheScreen();
  });

  test('a member who declines is offered Settings', async () => {
    const phone = await openWithOpening();
    phone.notifications.permission.answer = false;
    await tap(/^Confirm and pay/);

    await tap('Open Settings');

    expect(phone.permissions.openSettings).toHaveBeenCalled();
  });
});

describe('in Profile, after declining the phone’s question', () => {
  const OFF = /^Notifications are off on this phone/;
  let app;

  beforeEach(async () => {
    app = await openApp(clinic, { as: await clinic.member() });
    app.phone.notifications.permission.answer = false;
    await tap('Profile and settings');
    await tap('Turn on notifications');
  });

  test('a link opens the phone’s settings', async () => {
    await tap('Open Settings');

    expect(app.phone.permissions.openSettings).toHaveBeenCalled();
  });

  test('allowing notifications there takes the warning away', async () => {
    await tap('Open Settings');
    await screen.findByText(OFF);
    await app.putAway();
    app.phone.notifications.permission.isAllowed = true;

    await app.bringBack();

    await waitFor(() => expect(screen.queryAllByText(OFF).length).toBe(0));
  });
});
