import { act, screen, waitFor } from '@testing-library/react-native';
import { userRoom } from '../../server/src/realtime/rooms';
import { openChart, openMyHealth } from '../screens/myHealth/steps';
import { memberInCare } from '../support/chart';
import { openApp, tap, type } from '../support/openApp';
import { setUpClinic } from '../support/setUpClinic';

const clinic = setUpClinic();

const createItemAs = async provider => {
  const staffApp = await openChart(clinic, provider, 'Plan');

  await tap('Add an action item');
  await type('What to do', 'Keep a pain diary');
  await type('Goal name', 'Easier periods');
  await tap('Gynecology', 'radio');
  await tap('Save action item');
  await screen.findByText(/0 of 1 done/);
  await staffApp.quit();
};

const notificationFor = async member => {
  const { phone } = await openApp(clinic, { as: member });
  phone.notifications.permission.isAllowed = true;

  await waitFor(async () => {
    const sockets = await clinic.context.io.local
      .in(userRoom(member.id))
      .fetchSockets();
    expect(sockets).toHaveLength(1);
    await clinic.db
      .selectFrom('deviceTokens')
      .selectAll()
      .where('userId', '=', member.id)
      .executeTakeFirstOrThrow();
  });
  await clinic.runJobs();
  await waitFor(() => expect(phone.notifications.shown()).toHaveLength(1));

  const [banner] = phone.notifications.shown();
  return { tap: () => act(async () => phone.notifications.tap(banner)) };
};

test('an item that a provider creates sends a notification, which opens the plan', async () => {
  const { member, provider } = await memberInCare(clinic);
  await createItemAs(provider);
  const notification = await notificationFor(member);

  await notification.tap();

  expect(
    await screen.findByRole('checkbox', { name: 'Keep a pain diary' }),
  ).not.toBeChecked();
});

test('an item that the member ticks shows in the chart with the day it was done', async () => {
  const { member, provider, add, itemsSeenBy } = await memberInCare(clinic);
  await add.item(await add.goal(), { text: 'Keep a pain diary' });
  const memberApp = await openMyHealth(clinic, member);

  await tap('Keep a pain diary', 'checkbox');
  await waitFor(async () =>
    expect(await itemsSeenBy(member)).not.toMatchObject([{ doneAt: null }]),
  );
  await memberApp.quit();

  await openChart(clinic, provider, 'Plan');
  expect(await screen.findByText('Done Jan 7')).toBeOnTheScreen();
});
