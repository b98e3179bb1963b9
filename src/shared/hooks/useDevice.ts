import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useServices } from '../services/services';

export const useIsOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

export const useIsAppInFront = (): boolean => {
  const { device } = useServices();
  return useSyncExternalStore(device.onFrontChange, device.isInFront);
};

/** The phone's time zone, read again each time the app comes back. */
export const useDeviceZone = (): string => {
  const { device } = useServices();
  return useSyncExternalStore(device.onFrontChange, device.timeZone);
};
