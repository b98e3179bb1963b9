import { onlineManager } from '@tanstack/react-query';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { uuidFrom } from '../../utils/uuid';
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

/** Makes the ids that let the server recognize a repeated request. */
export const useNewId = () => {
  const { device } = useServices();
  return useCallback(() => uuidFrom(device.randomBytes(16)), [device]);
};

/** One new id for as long as the component is mounted, so that saving again adds nothing. */
export const useFormId = (): string => {
  const newId = useNewId();
  const [id] = useState(() => newId());
  return id;
};
