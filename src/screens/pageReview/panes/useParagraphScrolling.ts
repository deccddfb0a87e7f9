import { useEffect, useRef, useState } from 'react';
import {
  Dimensions,
  type LayoutRectangle,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Range } from '../../../domain/proofreading';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { typography } from '../../../theme';
import type { Selection, SelectionStore } from '../selection';
import { getOffsetAtY, getOffsetY } from './paragraphLayouts';

const LINE_HEIGHT = typography.reading.lineHeight;
/** The learner's eye is taken to be this far down the pane. */
const READING_LINE_FRACTION = 0.35;
/** Square points of the window per character that the pane shows, at its default size. */
const WINDOW_AREA_PER_CHARACTER = 600;
/** Text within this many points of the pane must be in the nearby range. */
const NEARBY_MARGIN = 6 * LINE_HEIGHT;

/** The initial `nearbyRange`, used until the paragraphs are laid out. */
const estimateVisibleRange = (): Range => {
  const { width, height } = Dimensions.get('window');
  return { start: 0, end: Math.ceil((width * height) / WINDOW_AREA_PER_CHARACTER) };
};

/**
 * Scrolls a selection into view, and reports the offset being read while it is out of view.
 * `nearbyRange` covers the text in and around the pane.
 */
export const useParagraphScrolling = (
  paragraphs: readonly Range[],
  selectionStore: SelectionStore,
  onScrollToOffset: (offset: number) => void,
) => {
  const scrollView = useRef<ScrollView>(null);
  const metrics = useRef({ scrollY: 0, height: 0 });
  const [layouts] = useState(() => new Map<number, LayoutRectangle>());
  const [nearbyRange, setNearbyRange] = useState(estimateVisibleRange);
  const pendingOffset = useRef<number | null>(null);
  const isRevealing = useRef(false);
  const isAnimated = !useReducedMotion();

  const getRangeAroundPane = (margin: number): Range => {
    const { scrollY, height } = metrics.current;
    return {
      start: getOffsetAtY(scrollY - margin, paragraphs, layouts),
      end: getOffsetAtY(scrollY + height + margin, paragraphs, layouts),
    };
  };

  /** A new range has twice the margin, so that most scroll events render nothing. */
  const updateNearbyRange = () => {
    const { start, end } = getRangeAroundPane(NEARBY_MARGIN);
    const isLaidOut = layouts.size >= paragraphs.length;
    if (isLaidOut && (start < nearbyRange.start || end > nearbyRange.end)) {
      setNearbyRange(getRangeAroundPane(2 * NEARBY_MARGIN));
    }
  };

  const revealPendingOffset = () => {
    const { scrollY, height } = metrics.current;
    const offset = pendingOffset.current;
    const y = offset === null ? undefined : getOffsetY(offset, paragraphs, layouts);
    if (y === undefined || height === 0) {
      return;
    }
    pendingOffset.current = null;
    if (y < scrollY + LINE_HEIGHT || y > scrollY + height - 3 * LINE_HEIGHT) {
      isRevealing.current = true;
      const top = Math.max(y - height * READING_LINE_FRACTION, 0);
      scrollView.current?.scrollTo({ y: top, animated: isAnimated });
    }
  };

  const revealSelection = useStableCallback((selection: Selection | null) => {
    isRevealing.current = false;
    pendingOffset.current = selection && selection.origin !== 'text' ? selection.start : null;
    revealPendingOffset();
  });

  useEffect(() => {
    revealSelection(selectionStore.getState().selection);
    return selectionStore.subscribe(({ selection }, previous) => {
      if (selection !== previous.selection) {
        revealSelection(selection);
      }
    });
  }, [selectionStore, revealSelection]);

  // An edit moves offsets, and may change no layout.
  useEffect(updateNearbyRange);

  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const scrollY = nativeEvent.contentOffset.y;
    const { height } = metrics.current;
    metrics.current.scrollY = scrollY;
    updateNearbyRange();
    const { selection } = selectionStore.getState();
    const selectionY = (selection && getOffsetY(selection.start, paragraphs, layouts)) ?? NaN;
    if (selectionY >= scrollY && selectionY <= scrollY + height) {
      isRevealing.current = false;
    } else if (!isRevealing.current) {
      onScrollToOffset(getOffsetAtY(scrollY + height * READING_LINE_FRACTION, paragraphs, layouts));
    }
  };

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll: handleScroll,
    // Throttling can drop the last scroll event.
    onMomentumScrollEnd: handleScroll,
    onLayout: ({ nativeEvent }) => {
      metrics.current.height = nativeEvent.layout.height;
      updateNearbyRange();
      revealPendingOffset();
    },
  };

  const recordParagraphLayout = (index: number, layout: LayoutRectangle) => {
    layouts.set(index, layout);
    updateNearbyRange();
    revealPendingOffset();
  };

  return {
    scrollViewProps: { ...scrollViewProps, ref: scrollView },
    nearbyRange,
    recordParagraphLayout,
  };
};
