import {
  memo,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Point, Quadrilateral } from '../../domain/proofreading';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useFrameSize, useFrameStyles } from './frame';
import { Marks, RotatedImage } from './PageCanvas';
import {
  getCanvasBounds,
  getCanvasRectangle,
  getCanvasSize,
  toImagePoint,
  type PageImage,
  type Size,
} from './pageGeometry';
import { useZoomGestures } from './useZoomGestures';
import {
  fitBoundsWidth,
  followBounds,
  resizeViewport,
  revealBounds,
  type Viewport,
} from './viewport';

export { PageCrop } from './PageCrop';
export type { PageImage };

const NO_BOXES: readonly Quadrilateral[] = [];
const WHOLE_IMAGE: readonly Quadrilateral[] = [[0, 0, 1, 0, 1, 1, 0, 1]];

export interface PageViewerHandle {
  /** Pans to `box` without zooming, to keep up with text that is being scrolled. */
  followBox: (box: Quadrilateral) => void;
}

export interface PageViewerProps {
  /** Memoise it, and each list of boxes. */
  image: PageImage;
  accessibilityLabel: string;
  /** Tinted, like a highlighter stroke. */
  highlightedBoxes?: readonly Quadrilateral[];
  /** Tinted and outlined. */
  selectedBoxes?: readonly Quadrilateral[];
  /** Brought into view at a readable size whenever this list or the viewer's size changes. */
  revealedBoxes?: readonly Quadrilateral[];
  /** The boxes of all the page's words; the viewer opens on them and leaves the margins out. */
  textBoxes?: readonly Quadrilateral[];
  onPressPoint?: (point: Point) => void;
  ref?: Ref<PageViewerHandle>;
  style?: StyleProp<ViewStyle>;
  /** Controls drawn over the image. */
  children?: ReactNode;
}

const revealBoxes = (
  viewport: Viewport,
  boxes: readonly Quadrilateral[],
  image: PageImage,
  frame: Size,
): Viewport => {
  const [firstBox] = boxes;
  if (!firstBox) {
    return viewport;
  }
  const lineHeight = Math.max(getCanvasRectangle(firstBox, image).height, 1);
  const bounds = getCanvasBounds(boxes, image);
  return revealBounds(viewport, bounds, lineHeight, getCanvasSize(image), frame);
};

/** A sibling of the canvas, so that a new mark does not make the detector update its gestures. */
const GestureLayer = memo(({ gesture, label }: { gesture: ComposedGesture; label: string }) => (
  <GestureDetector gesture={gesture}>
    <View
      accessible
      role="img"
      aria-label={label}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    />
  </GestureDetector>
));

const ZoomableCanvas = ({
  image,
  frame,
  accessibilityLabel,
  highlightedBoxes = NO_BOXES,
  selectedBoxes = NO_BOXES,
  revealedBoxes = NO_BOXES,
  textBoxes = NO_BOXES,
  onPressPoint,
  ref,
}: PageViewerProps & { frame: Size }) => {
  const styles = useFrameStyles();
  const canvas = useMemo(() => getCanvasSize(image), [image]);
  const [initialViewport] = useState(() => {
    const bounds = getCanvasBounds(textBoxes.length > 0 ? textBoxes : WHOLE_IMAGE, image);
    return revealBoxes(fitBoundsWidth(bounds, canvas, frame), revealedBoxes, image, frame);
  });

  const handleTap = useStableCallback((point: Point) => onPressPoint?.(toImagePoint(point, image)));
  const { gesture, canvasStyle, getViewport, setViewport } = useZoomGestures(
    canvas,
    frame,
    initialViewport,
    handleTap,
  );

  const previousFrame = useRef(frame);
  useEffect(() => {
    const isResized = previousFrame.current !== frame;
    if (isResized || revealedBoxes.length > 0) {
      const resized = resizeViewport(getViewport(), canvas, previousFrame.current, frame);
      setViewport(
        revealBoxes(isResized ? resized : getViewport(), revealedBoxes, image, frame),
        !isResized,
      );
    }
    previousFrame.current = frame;
  }, [canvas, frame, getViewport, image, revealedBoxes, setViewport]);

  useImperativeHandle(ref, () => ({
    followBox: box =>
      setViewport(followBounds(getViewport(), getCanvasBounds([box], image), canvas, frame), true),
  }));

  return (
    <>
      <Animated.View testID="page-canvas" style={[styles.canvas, canvas, canvasStyle]}>
        <RotatedImage image={image} />
        <Marks image={image} boxes={highlightedBoxes} />
        <Marks image={image} boxes={selectedBoxes} isOutlined />
      </Animated.View>
      <GestureLayer gesture={gesture} label={accessibilityLabel} />
    </>
  );
};

/** A page image with marked words that can be pinched, panned and double-tapped. */
export const PageViewer = ({ style, children, ...canvasProps }: PageViewerProps) => {
  const styles = useFrameStyles();
  const { frame, onLayout } = useFrameSize();
  const { uri, rotation } = canvasProps.image;
  return (
    <View testID="page-viewer" style={[styles.frame, style]} onLayout={onLayout}>
      {frame && <ZoomableCanvas key={`${uri} ${rotation}`} frame={frame} {...canvasProps} />}
      <View style={styles.border} />
      {children}
    </View>
  );
};
