import { useIsAppInFront } from './useDevice';
import { useIsCovered } from './useIsCovered';

/** Whether someone can be looking at this screen. Nothing counts as read unless they can. */
export const useIsInView = (): boolean => {
  const isAppInFront = useIsAppInFront();
  const isCovered = useIsCovered();

  return isAppInFront && !isCovered;
};
