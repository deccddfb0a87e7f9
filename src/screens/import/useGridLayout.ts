import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { createGridLayout } from './gridLayout';

export const PAGE_ASPECT_RATIO = 0.76;

/** The layout of a grid of pages that spans the screen, within its side padding. */
export const useGridLayout = () => {
  const { left, right } = useSafeAreaInsets();
  const width = useSafeAreaFrame().width - left - right - 2 * spacing.lg;
  return useMemo(() => createGridLayout(width, PAGE_ASPECT_RATIO), [width]);
};
