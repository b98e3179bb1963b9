import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { createPhoneNotifications } from './notifications.service';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const library = jest.mocked(notifee);
const BANNER = {
  id: 'one',
  title: 'Andante',
  body: 'Hello',
  target: { visitId: 'visit' },
};
const TAPPED = { id: 'one', data: { noticeId: 'notice' } };

const reminderIn = (minutes: number, id = 'one') => ({
  ...BANNER,
  id,
  at: new Date(Date.now() + minutes * 60_000),
});

const settingsWith = (alarm: AndroidNotificationSetting) =>
  library.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    android: { alarm },
  });

const tapInBackground = () =>
  library.onBackgroundEvent.mock.calls[0][0]({
    type: EventType.PRESS,
    detail: { notification: TAPPED },
  });

const tapsReportedBy = async service => {
  const listener = jest.fn();
  service.onTap(listener);
  await library.getInitialNotification.mock.results[0].value;
  return listener.mock.calls.flat();
};

beforeEach(() => {
  jest.clearAllMocks();
  settingsWith(AndroidNotificationSetting.ENABLED);
  library.getTriggerNotificationIds.mockResolvedValue([]);
  library.getInitialNotification.mockResolvedValue(null);
});

test('a banner stays off Android’s lock screen and can be tapped', async () => {
  await createPhoneNotifications().show(BANNER);

  expect(library.displayNotification.mock.calls[0][0].android).toMatchObject({
    channelId: library.createChannel.mock.calls[0][0].id,
    visibility: AndroidVisibility.SECRET,
    pressAction: { id: 'default' },
  });
});

test('a blocked channel counts as not allowed', async () => {
  library.isChannelBlocked.mockResolvedValueOnce(true);

  expect(await createPhoneNotifications().isAllowed()).toBe(false);
});

test('a reminder whose time has passed is skipped', async () => {
  await createPhoneNotifications().setReminders([
    reminderIn(-1, 'past'),
    reminderIn(60, 'coming'),
  ]);

  expect(
    library.createTriggerNotification.mock.calls.map(([{ id }]) => id),
  ).toEqual(['coming']);
});

test('only reminders that are no longer wanted are cancelled', async () => {
  library.getTriggerNotificationIds.mockResolvedValue(['kept', 'stale']);

  await createPhoneNotifications().setReminders([reminderIn(60, 'kept')]);

  expect(library.cancelTriggerNotification.mock.calls).toEqual([['stale']]);
});

test.each([
  [
    'exact where Android allows it',
    AndroidNotificationSetting.ENABLED,
    AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
  ],
  [
    'inexact where it doesn’t',
    AndroidNotificationSetting.DISABLED,
    AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  ],
])('the alarm is %s', async (_name, setting, type) => {
  settingsWith(setting);

  await createPhoneNotifications().setReminders([reminderIn(60)]);

  expect(library.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    alarmManager: { type },
  });
});

test('erasing waits for a rebuild that is under way', async () => {
  const service = createPhoneNotifications();
  service.setReminders([reminderIn(60)]);

  await service.erase();

  expect(
    library.cancelAllNotifications.mock.invocationCallOrder[0],
  ).toBeGreaterThan(
    library.createTriggerNotification.mock.invocationCallOrder[0],
  );
});

test('a reminder that fails is logged, not thrown', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  library.createTriggerNotification.mockRejectedValueOnce(new Error('No'));

  await createPhoneNotifications().setReminders([reminderIn(60)]);

  expect(warn).toHaveBeenCalledTimes(1);
});

test('a tap in the background waits for the app to listen', async () => {
  const service = createPhoneNotifications();

  await tapInBackground();

  expect(await tapsReportedBy(service)).toEqual([TAPPED.data]);
});

test('the tap that started the app is reported', async () => {
  library.getInitialNotification.mockResolvedValue({ notification: TAPPED });

  expect(await tapsReportedBy(createPhoneNotifications())).toEqual([
    TAPPED.data,
  ]);
});

test('a tap that arrives both ways is reported once', async () => {
  library.getInitialNotification.mockResolvedValue({ notification: TAPPED });
  const service = createPhoneNotifications();

  await tapInBackground();

  expect(await tapsReportedBy(service)).toEqual([TAPPED.data]);
});
