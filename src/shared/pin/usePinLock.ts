import { createContext, useSyncExternalStore } from 'react';
import { useProvided } from '../../utils/useProvided';
import type { PinLock } from './pinLock';

export const PinLockContext = createContext<PinLock | null>(null);

export const usePinLock = () => useProvided(PinLockContext);

/** Null without a PIN. */
export const usePinSettings = () => {
  const lock = usePinLock();
  return useSyncExternalStore(lock.subscribe, lock.settings);
};
