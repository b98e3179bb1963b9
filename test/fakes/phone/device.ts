import { randomBytes } from 'node:crypto';
import type { DeviceService } from '../../../src/shared/services/device.service';

export const createFakeDevice = () => {
  const listeners = new Set<(isInFront: boolean) => void>();
  const openedUrls: string[] = [];
  const temporaryFiles = new Set<string>();
  let isInFront = true;
  let zone = 'America/New_York';

  const device: DeviceService = {
    model: 'Test phone',
    platform: 'iOS',
    appVersion: '1.0.0',
    windowMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, bottom: 34, left: 0, right: 0 },
    },
    timeZone: () => zone,
    randomBytes: length => Uint8Array.from(randomBytes(length)),
    isInFront: () => isInFront,
    onFrontChange: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl: async url => {
      openedUrls.push(url);
    },
    eraseTemporaryFiles: () => temporaryFiles.clear(),
  };

  return {
    ...device,
    openedUrls,
    temporaryFiles,
    travelTo: (newZone: string) => {
      zone = newZone;
    },
    setInFront: (value: boolean) => {
      isInFront = value;
      [...listeners].forEach(listener => listener(value));
    },
  };
};
