import type { Clock } from '@andante/contract/time';
import moment from 'moment-timezone';
import { version } from '../../../package.json';
import type { ConnectivityService } from '../../../src/shared/services/connectivity.service';
import type { DeviceService } from '../../../src/shared/services/device.service';

const listen = (target: EventTarget, names: string[], listener: () => void) => {
  names.forEach(name => target.addEventListener(name, listener));
  return () =>
    names.forEach(name => target.removeEventListener(name, listener));
};

// `?now=` starts the clock at another time, to match a server whose clock is set.
const startsAt = new URLSearchParams(window.location.search).get('now');
const offsetMs = startsAt ? Date.parse(startsAt) - Date.now() : 0;

export const browserClock: Clock = {
  now: () => new Date(Date.now() + offsetMs),
};

export const browserDevice: DeviceService = {
  model: 'Browser preview',
  platform: 'Browser',
  appVersion: version,
  windowMetrics: null,
  timeZone: () => moment.tz.guess(),
  randomBytes: length => window.crypto.getRandomValues(new Uint8Array(length)),
  isInFront: () => !document.hidden,
  onFrontChange: listener =>
    listen(document, ['visibilitychange'], () => listener(!document.hidden)),
  openUrl: async url => {
    window.open(url, '_blank', 'noopener');
  },
  // The preview writes none.
  eraseTemporaryFiles: () => {},
};

export const browserConnectivity: ConnectivityService = {
  subscribe: listener => {
    listener(navigator.onLine);
    return listen(window, ['online', 'offline'], () =>
      listener(navigator.onLine),
    );
  },
};
