import { useState } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import type { Size } from './pageGeometry';

/** The size of the view that shows the canvas; null until it is laid out. */
export const useFrameSize = () => {
  const [frame, setFrame] = useState<Size | null>(null);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is covered by another can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) {
      setFrame({ width: layout.width, height: layout.height });
    }
  };
  return { frame, onLayout };
};

export const useFrameStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceSubtle },
  // Drawn over the image, so that a white page has an edge on the light theme.
  border: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
  canvas: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
}));
