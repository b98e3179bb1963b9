import type {
  Banner,
  NotificationsService,
  TapTarget,
  TimedBanner,
} from '../../../src/shared/services/notifications.service';

/** Starts as a new install does: not allowed until asked, and then `answer` decides. */
export const createFakeNotifications = () => {
  const permission = { isAllowed: false, answer: true, timesAsked: 0 };
  const shown = new Map<string, Banner>();
  let reminders: TimedBanner[] = [];
  let app: ((target: TapTarget) => void) | null = null;
  const earlyTaps: TapTarget[] = [];

  const notifications: NotificationsService = {
    isAllowed: async () => permission.isAllowed,
    ask: async () => {
      permission.timesAsked += 1;
      permission.isAllowed = permission.answer;
      return permission.isAllowed;
    },
    show: async banner => {
      if (permission.isAllowed) {
        shown.set(banner.id, banner);
      }
    },
    dismiss: async id => {
      shown.delete(id);
    },
    setReminders: async wanted => {
      reminders = wanted;
    },
    erase: async () => {
      reminders = [];
      shown.clear();
    },
    onTap: listener => {
      app = listener;
      earlyTaps.splice(0).forEach(target => listener(target));
      return () => {
        app = null;
      };
    },
  };

  return {
    ...notifications,
    permission,
    shown: () => [...shown.values()],
    reminders: () => reminders,
    /** With the app closed, the tap waits for it to open. */
    tap: ({ target }: Pick<Banner, 'target'>) => {
      if (app) {
        app(target);
      } else {
        earlyTaps.push(target);
      }
    },
  };
};
