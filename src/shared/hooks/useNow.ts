import { dayIn } from '@andante/contract/time';
import {
  useCallback,
  useEffect,
  useReducer,
  useSyncExternalStore,
} from 'react';
import type { DeviceService } from '../services/device.service';
import { useServices } from '../services/services';

// Timers stop while the app is put away, so coming back counts as a tick.
const onTick = (
  device: DeviceService,
  seconds: number,
  listener: () => void,
) => {
  const timer = setInterval(listener, seconds * 1000);
  const stopListening = device.onFrontChange(() => listener());

  return () => {
    clearInterval(timer);
    stopListening();
  };
};

/** The time, with a redraw every few seconds. Use it in the smallest component that needs it. */
export const useNow = (everySeconds = 5): Date => {
  const { clock, device } = useServices();
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  useEffect(() => onTick(device, everySeconds, redraw), [device, everySeconds]);
  return clock.now();
};

/** Today's date in a zone, the phone's by default. Redraws only when the day changes. */
export const useToday = (zone?: string): string => {
  const { clock, device } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => onTick(device, 60, listener),
    [device],
  );

  return useSyncExternalStore(subscribe, () =>
    dayIn(clock.now(), zone ?? device.timeZone()),
  );
};
