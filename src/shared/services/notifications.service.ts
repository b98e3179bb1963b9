import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { z } from 'zod';
import { lightColors } from '../../styles/colors';

const tapTarget = z.union([
  z.object({ noticeId: z.string() }),
  z.object({ visitId: z.string() }),
]);

/** What a tap opens: a notice from the server, or the visit of a reminder set on this phone. */
export type TapTarget = z.infer<typeof tapTarget>;

export interface Banner {
  id: string;
  title: string;
  body: string;
  target: TapTarget;
}

export interface TimedBanner extends Banner {
  at: Date;
}

export interface NotificationsService {
  isAllowed(): Promise<boolean>;
  /** Shows the phone's own question, unless it has been answered for good. */
  ask(): Promise<boolean>;
  show(banner: Banner): Promise<void>;
  dismiss(bannerId: string): Promise<void>;
  /** Replaces every reminder that is waiting on this phone. */
  setReminders(reminders: TimedBanner[]): Promise<void>;
  /** Removes everything, waiting or shown. */
  erase(): Promise<void>;
  /** Also reports a tap made before anyone listened, such as the one that started the app. */
  onTap(listener: (target: TapTarget) => void): () => void;
}

// Android freezes a channel's behavior once it exists. To change it, raise the version.
const CHANNEL = {
  id: 'updates-v1',
  name: 'Reminders and updates',
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.SECRET,
  sound: 'default',
};

const toNotification = ({ id, title, body, target }: Banner): Notification => ({
  id,
  title,
  body,
  data: target,
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    color: lightColors.primary,
    visibility: AndroidVisibility.SECRET,
    onlyAlertOnce: true,
    // Without one, a tap does nothing.
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
});

const isGranted = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const replaceReminders = async (reminders: TimedBanner[]) => {
  const { android } = await notifee.getNotificationSettings();
  // Android 14 withholds exact alarms from new installs, and Notifee would then schedule nothing.
  const type =
    android.alarm === AndroidNotificationSetting.ENABLED
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  for (const id of await notifee.getTriggerNotificationIds()) {
    if (!reminders.some(reminder => reminder.id === id)) {
      await notifee.cancelTriggerNotification(id);
    }
  }

  // Notifee throws at a time that has passed. One that Android is late with is left to fire.
  for (const reminder of reminders) {
    const timestamp = reminder.at.getTime();
    if (timestamp > Date.now()) {
      await notifee.createTriggerNotification(toNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type },
      });
    }
  }
};

/** Notifee drops a tap made in the background unless its handler was set outside React. */
const listenForTaps = (): NotificationsService['onTap'] => {
  const reportedIds = new Set<string | undefined>();
  let waiting: TapTarget | null = null;
  let app: ((target: TapTarget) => void) | null = null;

  const passOn = () => {
    if (app && waiting) {
      app(waiting);
      waiting = null;
    }
  };

  // The tap that starts the app can come both as an event and as the initial notification.
  const report = (notification?: Notification) => {
    const target = tapTarget.safeParse(notification?.data);
    if (target.success && !reportedIds.has(notification?.id)) {
      reportedIds.add(notification?.id);
      waiting = target.data;
      passOn();
    }
  };

  const onEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) {
      report(detail.notification);
    }
  };
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  return listener => {
    app = listener;
    passOn();
    notifee
      .getInitialNotification()
      .then(initial => report(initial?.notification));

    return () => {
      app = null;
    };
  };
};

export const createPhoneNotifications = (): NotificationsService => {
  let latest = Promise.resolve();

  // In turn, so that a slow rebuild can't bring reminders back after signing out. A failure fails nothing else.
  const inTurn = (work: () => Promise<unknown>) => {
    latest = latest.then(work).then(
      () => undefined,
      error => console.warn('Could not update notifications', error),
    );
    return latest;
  };

  inTurn(() => notifee.createChannel(CHANNEL));
  return {
    isAllowed: async () =>
      isGranted(await notifee.getNotificationSettings()) &&
      !(await notifee.isChannelBlocked(CHANNEL.id)),
    ask: async () => isGranted(await notifee.requestPermission()),
    show: banner =>
      inTurn(() => notifee.displayNotification(toNotification(banner))),
    dismiss: id => inTurn(() => notifee.cancelDisplayedNotification(id)),
    setReminders: reminders => inTurn(() => replaceReminders(reminders)),
    erase: () => inTurn(() => notifee.cancelAllNotifications()),
    onTap: listenForTaps(),
  };
};
