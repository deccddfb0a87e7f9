import { useCallback, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../domain/proofreading';
import { MOTION_DURATION_MS } from '../../theme';
import type { Size } from './pageGeometry';
import { anchorViewport, getOffsetRange, locateOnCanvas, type Viewport } from './viewport';

const DOUBLE_TAP_ZOOM = 2.5;
const MAX_TAP_DISTANCE = 12;

/** Pinch, pan, tap and double-tap, on the UI thread. `onTap` receives a canvas point. */
export const useZoomGestures = (
  canvas: Size,
  frame: Size,
  initial: Viewport,
  onTap: (point: Point) => void,
) => {
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const scale = useSharedValue(initial.scale);

  const getViewport = useCallback((): Viewport => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }, [x, y, scale]);

  const setViewport = useCallback(
    (viewport: Viewport, isAnimated: boolean) => {
      'worklet';
      const timing = { duration: MOTION_DURATION_MS };
      x.set(isAnimated ? withTiming(viewport.x, timing) : viewport.x);
      y.set(isAnimated ? withTiming(viewport.y, timing) : viewport.y);
      scale.set(isAnimated ? withTiming(viewport.scale, timing) : viewport.scale);
    },
    [x, y, scale],
  );

  const gesture = useMemo(() => {
    const moveAndZoom = (from: Point, to: Point, nextScale: number, isAnimated: boolean) => {
      'worklet';
      const anchor = locateOnCanvas(from, getViewport());
      setViewport(anchorViewport(anchor, to, nextScale, canvas, frame), isAnimated);
    };

    const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
      const focus = { x: focalX, y: focalY };
      moveAndZoom(focus, focus, scale.get() * scaleChange, false);
    });

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        moveAndZoom({ x: 0, y: 0 }, { x: changeX, y: changeY }, scale.get(), false);
      })
      .onEnd(({ velocityX, velocityY }) => {
        const rangeX = getOffsetRange(canvas.width * scale.get(), frame.width);
        const rangeY = getOffsetRange(canvas.height * scale.get(), frame.height);
        x.set(withDecay({ velocity: velocityX, clamp: rangeX }));
        y.set(withDecay({ velocity: velocityY, clamp: rangeY }));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(2 * MAX_TAP_DISTANCE)
      .onEnd(event => {
        const pageWidthScale = frame.width / canvas.width;
        const isZoomedIn = scale.get() > pageWidthScale * DOUBLE_TAP_ZOOM * 0.8;
        const point = { x: event.x, y: event.y };
        moveAndZoom(point, point, pageWidthScale * (isZoomedIn ? 1 : DOUBLE_TAP_ZOOM), true);
      });

    const tap = Gesture.Tap()
      .withTestId('page-tap')
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd(event => {
        scheduleOnRN(onTap, locateOnCanvas({ x: event.x, y: event.y }, getViewport()));
      });

    // A tap does not wait for the double-tap to fail, which would delay every selection.
    return Gesture.Simultaneous(pinch, pan, doubleTap, tap);
  }, [canvas, frame, getViewport, onTap, scale, setViewport, x, y]);

  const canvasStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return { gesture, canvasStyle, getViewport, setViewport };
};
