import { useWindowDimensions } from 'react-native';

const MIN_FULL_SIZE_WINDOW_WIDTH = 360;

/** True on small phones, where decoration shrinks so that a label fits one line. */
export const useIsNarrowWindow = (): boolean =>
  useWindowDimensions().width < MIN_FULL_SIZE_WINDOW_WIDTH;
