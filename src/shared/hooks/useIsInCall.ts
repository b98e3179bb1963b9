import { useEffect, useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let openCalls = 0;

const countCalls = (change: number) => {
  openCalls += change;
  listeners.forEach(listener => listener());
};

const subscribe = (listener: () => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** Whether this phone is in a waiting room or a call. It needs no provider above it. */
export const useIsInCall = (): boolean =>
  useSyncExternalStore(subscribe, () => openCalls > 0);

/** Counts as being in a call for as long as the component is mounted. */
export const useCountAsInCall = (): void =>
  useEffect(() => {
    countCalls(1);
    return () => countCalls(-1);
  }, []);
