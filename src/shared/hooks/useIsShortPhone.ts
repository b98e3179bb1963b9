import { useWindowDimensions } from 'react-native';

const USUAL_HEIGHT = 700;

export const useIsShortPhone = (): boolean =>
  useWindowDimensions().height < USUAL_HEIGHT;
