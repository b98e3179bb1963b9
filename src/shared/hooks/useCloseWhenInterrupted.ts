import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * For a Modal that can open over a Sheet. It must be gone before the PIN lock hides the Sheet:
 * iOS would dismiss only the upper one, and leave the Sheet's, unseen, to swallow every touch.
 */
export const useCloseWhenInterrupted = (close: () => void): void => {
  const onStateChange = useEffectEvent((state: string) => {
    // iOS reports `inactive` first, and the lock waits for `background`.
    if (state === 'inactive') {
      close();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      onStateChange(state),
    );
    return () => subscription.remove();
  }, []);
};
