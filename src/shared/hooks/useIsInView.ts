import { useIsFocused } from '@react-navigation/native';
import { useIsAppInFront } from './useDevice';
import { useIsCovered } from './useIsCovered';

/** Whether someone can be looking at this screen. Nothing counts as read unless they can. */
export const useIsInView = (): boolean => {
  const isFocused = useIsFocused();
  const isAppInFront = useIsAppInFront();
  const isCovered = useIsCovered();

  return isFocused && isAppInFront && !isCovered;
};
