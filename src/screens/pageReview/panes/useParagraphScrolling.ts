import { useEffect, useRef } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { findSpanAtOffset, type Range } from '../../../domain/proofreading';
import { typography } from '../../../theme';
import type { Selection } from '../selection';

const LINE_HEIGHT = typography.reading.lineHeight;
/** The selection comes to rest this far down the pane. */
const RESTING_SHARE = 0.35;

/**
 * Scrolls a selection into view. A phone cannot measure a span inside a `Text`, so the position is
 * interpolated from the offset within the paragraph, which is accurate to about a line.
 */
export const useParagraphScrolling = (
  paragraphs: readonly Range[],
  selection: Selection | null,
) => {
  const scrollView = useRef<ScrollView>(null);
  const metrics = useRef({ scrollY: 0, height: 0, layouts: new Map<number, LayoutRectangle>() });
  const pendingOffset = useRef<number | null>(null);
  const isAnimated = !useReducedMotion();

  /** Does nothing until both the pane and the paragraph have been laid out. */
  const revealPendingOffset = () => {
    const offset = pendingOffset.current;
    const { scrollY, height, layouts } = metrics.current;
    const paragraph = offset === null ? undefined : findSpanAtOffset(paragraphs, offset);
    const layout = paragraph && layouts.get(paragraphs.indexOf(paragraph));
    if (offset === null || !paragraph || !layout || height === 0) {
      return;
    }
    pendingOffset.current = null;
    const fraction = (offset - paragraph.start) / (paragraph.end - paragraph.start);
    const y = layout.y + fraction * layout.height;
    if (y < scrollY + LINE_HEIGHT || y > scrollY + height - 3 * LINE_HEIGHT) {
      scrollView.current?.scrollTo({
        y: Math.max(y - height * RESTING_SHARE, 0),
        animated: isAnimated,
      });
    }
  };

  const revealedSelection = useRef<Selection | null>(null);
  useEffect(() => {
    if (selection !== revealedSelection.current) {
      revealedSelection.current = selection;
      pendingOffset.current = selection && selection.origin !== 'text' ? selection.start : null;
      revealPendingOffset();
    }
  });

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => {
      metrics.current.scrollY = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      metrics.current.height = nativeEvent.layout.height;
      revealPendingOffset();
    },
  };

  const recordParagraphLayout = (index: number, layout: LayoutRectangle) => {
    metrics.current.layouts.set(index, layout);
    revealPendingOffset();
  };

  return { scrollViewProps: { ...scrollViewProps, ref: scrollView }, recordParagraphLayout };
};
