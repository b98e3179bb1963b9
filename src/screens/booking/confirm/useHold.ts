import type { HoldInput } from '@andante/contract/booking';
import { useCallback, useEffect, useRef, useState } from 'react';
import {
  type Hold,
  useHoldSlot,
  useReleaseHold,
} from '../../../network/booking';
import { useNewId } from '../../../shared/hooks/useNewId';

export type WantedTime = Omit<HoldInput, 'clientKey'>;

/** Holds a time as the screen opens, and releases it as the screen closes, even before the answer is in. */
export const useHold = (time: WantedTime) => {
  const [wanted] = useState(time);
  const newId = useNewId();
  const { mutateAsync: requestHold, data, error } = useHoldSlot();
  const { mutate: release } = useReleaseHold();
  const latest = useRef<Promise<Hold | null>>(null);

  /** Gives null when it fails, and `error` then says why. */
  const take = useCallback(() => {
    latest.current = requestHold({ ...wanted, clientKey: newId() }).catch(
      () => null,
    );
    return latest.current;
  }, [requestHold, wanted, newId]);

  useEffect(() => {
    take();
    // The server leaves a hold alone once its payment has begun.
    return () => {
      latest.current?.then(hold => hold && release(hold.visit.id));
    };
  }, [take, release]);

  return { current: data, error, take };
};
