import { useWindowDimensions } from 'react-native';

const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

/** True on small phones, where decoration gives way to content and actions. */
export const useIsShortWindow = (): boolean =>
  useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
