import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../../theme';
import { findNearestCell, getCellOrigin, type GridLayout, type Point } from '../gridLayout';

/** Holding starts a drag, which leaves a plain swipe to scroll the screen. */
export const DRAG_HOLD_MS = 250;
const DRAGGED_SCALE = 1.06;
const TIMING = { duration: MOTION_DURATION_MS };

interface DraggableCellProps {
  layout: GridLayout;
  /** The cell to rest in. */
  index: number;
  cellCount: number;
  onDragOver: (index: number) => void;
  /** Receives null when the system cancels the gesture. */
  onDrop: (index: number | null) => void;
  children: ReactNode;
}

export const DraggableCell = ({
  layout,
  index,
  cellCount,
  onDragOver,
  onDrop,
  children,
}: DraggableCellProps) => {
  const { x, y } = getCellOrigin(layout, index);
  const startOrigin = useSharedValue<Point>({ x, y });
  const dragOrigin = useSharedValue<Point | null>(null);
  const targetIndex = useSharedValue(index);

  const drag = Gesture.Pan()
    .activateAfterLongPress(DRAG_HOLD_MS)
    .onStart(() => {
      startOrigin.set({ x, y });
      dragOrigin.set({ x, y });
      targetIndex.set(index);
    })
    .onUpdate(({ translationX, translationY }) => {
      const start = startOrigin.get();
      const origin = { x: start.x + translationX, y: start.y + translationY };
      const nearestIndex = findNearestCell(layout, origin, cellCount);
      dragOrigin.set(origin);
      if (nearestIndex !== targetIndex.get()) {
        targetIndex.set(nearestIndex);
        scheduleOnRN(onDragOver, nearestIndex);
      }
    })
    .onEnd((_event, isCompleted) => {
      dragOrigin.set(null);
      scheduleOnRN(onDrop, isCompleted ? targetIndex.get() : null);
    });

  const motionStyle = useAnimatedStyle(() => {
    const dragged = dragOrigin.get();
    return {
      zIndex: dragged ? 1 : 0,
      transform: [
        { translateX: dragged ? dragged.x : withTiming(x, TIMING) },
        { translateY: dragged ? dragged.y : withTiming(y, TIMING) },
        { scale: withTiming(dragged ? DRAGGED_SCALE : 1, TIMING) },
      ],
    };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={[styles.cell, { width: layout.cellWidth }, motionStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ cell: { position: 'absolute', top: 0, left: 0 } });
