import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsCovered } from '../shared/hooks/useIsCovered';

/**
 * Has the screen reader say the words when they appear or change, if their screen is in view.
 * `aria-live` can't: iOS ignores it, and so does Android on a Text or a View that draws nothing.
 */
export const useAnnouncement = (words: string | null | undefined): void => {
  const isCovered = useIsCovered();
  const isInView = useEffectEvent(() => !isCovered);

  useEffect(() => {
    if (words && isInView()) {
      AccessibilityInfo.announceForAccessibilityWithOptions(words, {
        queue: true,
      });
    }
  }, [words]);
};
