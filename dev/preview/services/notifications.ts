import type {
  Banner,
  NotificationsService,
  TapTarget,
} from '../../../src/shared/services/notifications.service';
import { browserClock } from './device';

const SHOWN_FOR_MS = 6000;
// setTimeout fires at once past 24 days.
const LONGEST_WAIT_MS = 2 ** 31 - 1;
const PERMISSION = 'notifications-allowed';

const BANNER_STYLE = `
  position: fixed; z-index: 10000; top: 8px; left: 56px; right: 56px; padding: 10px 14px;
  border: 0; border-radius: 16px; background: #15292bf2; color: #fff; box-shadow: 0 6px 20px #0005;
  font: 14px/19px Roboto-Regular; text-align: left; white-space: pre-line; cursor: pointer`;

/** Draws the phone's banners over the page. Asking for permission always gets a yes. */
export const createBrowserNotifications = (): NotificationsService => {
  const shown = new Map<string, HTMLElement>();
  let timers: number[] = [];
  let app: ((target: TapTarget) => void) | null = null;

  const isAllowed = async () => sessionStorage.getItem(PERMISSION) !== null;
  const dismiss = async (id: string) => shown.get(id)?.remove();

  const show = async ({ id, title, body, target }: Banner) => {
    if (!(await isAllowed()) || shown.has(id)) {
      return;
    }

    const banner = document.createElement('button');
    banner.textContent = `${title}\n${body}`;
    banner.style.cssText = BANNER_STYLE;
    banner.onclick = () => {
      banner.remove();
      app?.(target);
    };
    shown.set(id, document.body.appendChild(banner));
    setTimeout(() => banner.remove(), SHOWN_FOR_MS);
  };

  return {
    isAllowed,
    ask: async () => {
      sessionStorage.setItem(PERMISSION, 'yes');
      return true;
    },
    show,
    dismiss,
    setReminders: async reminders => {
      timers.forEach(timer => clearTimeout(timer));
      timers = reminders.flatMap(reminder => {
        const wait = reminder.at.getTime() - browserClock.now().getTime();
        return wait > 0 && wait < LONGEST_WAIT_MS
          ? [window.setTimeout(() => show(reminder), wait)]
          : [];
      });
    },
    erase: async () => {
      timers.forEach(timer => clearTimeout(timer));
      shown.forEach(banner => banner.remove());
    },
    onTap: listener => {
      app = listener;
      return () => {
        app = null;
      };
    },
  };
};
