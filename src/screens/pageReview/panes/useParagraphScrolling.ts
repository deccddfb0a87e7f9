import { useEffect, useRef } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { findSpanAtOffset, type Range } from '../../../domain/proofreading';
import { typography } from '../../../theme';
import type { Selection } from '../selection';

const LINE_HEIGHT = typography.reading.lineHeight;
/** The learner's eye is taken to be this far down the pane. */
const READING_LINE_SHARE = 0.35;

/**
 * Scrolls a selection into view, and reports the offset being read while it is out of view.
 * A phone cannot measure a span inside a `Text`, so positions are interpolated within the
 * paragraph, which is accurate to about a line.
 */
export const useParagraphScrolling = (
  paragraphs: readonly Range[],
  selection: Selection | null,
  onScrollToOffset: (offset: number) => void,
) => {
  const scrollView = useRef<ScrollView>(null);
  const metrics = useRef({ scrollY: 0, height: 0, layouts: new Map<number, LayoutRectangle>() });
  const pendingOffset = useRef<number | null>(null);
  const isRevealing = useRef(false);
  const isAnimated = !useReducedMotion();

  /** Returns undefined until the paragraph has been laid out. */
  const getOffsetY = (offset: number): number | undefined => {
    const paragraph = findSpanAtOffset(paragraphs, offset);
    const layout = paragraph && metrics.current.layouts.get(paragraphs.indexOf(paragraph));
    return (
      layout &&
      layout.y + ((offset - paragraph.start) / (paragraph.end - paragraph.start)) * layout.height
    );
  };

  const getOffsetAtY = (y: number): number => {
    for (const [index, { start, end }] of paragraphs.entries()) {
      const layout = metrics.current.layouts.get(index);
      if (layout && y < layout.y + layout.height) {
        return Math.round(start + (Math.max(y - layout.y, 0) / layout.height) * (end - start));
      }
    }
    return paragraphs.at(-1)?.end ?? 0;
  };

  const revealPendingOffset = () => {
    const { scrollY, height } = metrics.current;
    const y = pendingOffset.current === null ? undefined : getOffsetY(pendingOffset.current);
    if (y === undefined || height === 0) {
      return;
    }
    pendingOffset.current = null;
    if (y < scrollY + LINE_HEIGHT || y > scrollY + height - 3 * LINE_HEIGHT) {
      isRevealing.current = true;
      const top = Math.max(y - height * READING_LINE_SHARE, 0);
      scrollView.current?.scrollTo({ y: top, animated: isAnimated });
    }
  };

  const revealedSelection = useRef<Selection | null>(null);
  useEffect(() => {
    if (selection !== revealedSelection.current) {
      revealedSelection.current = selection;
      isRevealing.current = false;
      pendingOffset.current = selection && selection.origin !== 'text' ? selection.start : null;
      revealPendingOffset();
    }
  });

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => {
      const scrollY = nativeEvent.contentOffset.y;
      const { height } = metrics.current;
      metrics.current.scrollY = scrollY;
      const selectionY = (selection && getOffsetY(selection.start)) ?? NaN;
      if (selectionY >= scrollY && selectionY <= scrollY + height) {
        isRevealing.current = false;
      } else if (!isRevealing.current) {
        onScrollToOffset(getOffsetAtY(scrollY + height * READING_LINE_SHARE));
      }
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
