import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Hiding no more than this hides only a tab's padding. */
const MIN_OVERFLOW_WIDTH = 8;

/** Tracks whether a horizontal scroll view, given `scrollViewProps`, hides content at each end. */
export const useScrollOverflow = () => {
  const metrics = useRef({ offset: 0, viewportWidth: Infinity, contentWidth: 0 });
  const [overflowsLeft, setOverflowsLeft] = useState(false);
  const [overflowsRight, setOverflowsRight] = useState(false);

  const updateMetrics = (changes: Partial<typeof metrics.current>) => {
    const { offset, viewportWidth, contentWidth } = Object.assign(metrics.current, changes);
    setOverflowsLeft(offset > MIN_OVERFLOW_WIDTH);
    setOverflowsRight(contentWidth - viewportWidth - offset > MIN_OVERFLOW_WIDTH);
  };

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.x }),
    onLayout: ({ nativeEvent }) => updateMetrics({ viewportWidth: nativeEvent.layout.width }),
    onContentSizeChange: contentWidth => updateMetrics({ contentWidth }),
  };
  return { overflowsLeft, overflowsRight, scrollViewProps };
};
