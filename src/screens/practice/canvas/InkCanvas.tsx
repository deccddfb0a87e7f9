import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G } from 'react-native-svg';

import {
  ERASER_RADIUS,
  eraseStrokes,
  extendStroke,
  type InkPoint,
  type Stroke,
} from '../../../domain/ink/strokes';
import { useTheme } from '../../../theme';
import { StrokePaths } from './StrokePaths';

export type InkTool = 'pen' | 'eraser';

interface InkCanvasProps {
  label: string;
  strokes: readonly Stroke[];
  tool: InkTool;
  /** How far the paper has moved up. */
  scrollY: number;
  isEnabled: boolean;
  /** Called when the finger lifts, so that one touch is one step of undo. */
  onChange: (strokes: readonly Stroke[]) => void;
}

interface Touch {
  path: Stroke;
  /** The strokes that the eraser has left so far. */
  remainingStrokes: readonly Stroke[];
}

/** Fills its parent, and is transparent. */
export const InkCanvas = (props: InkCanvasProps) => {
  const { label, strokes, tool, scrollY, isEnabled, onChange } = props;
  const { colors } = useTheme();
  const [touch, setTouch] = useState<Touch>();
  // Several events can arrive between two renders.
  const touchRef = useRef<Touch>(undefined);

  const moveTouch = ({ x, y }: { x: number; y: number }) => {
    const point: InkPoint = [Math.max(x, 0), Math.max(y, 0) + scrollY];
    const { path, remainingStrokes } = touchRef.current ?? { path: [], remainingStrokes: strokes };
    touchRef.current = {
      path: extendStroke(path, point),
      remainingStrokes:
        tool === 'eraser'
          ? eraseStrokes(remainingStrokes, path.at(-1) ?? point, point)
          : remainingStrokes,
    };
    setTouch(touchRef.current);
  };

  const endTouch = () => {
    const ended = touchRef.current;
    touchRef.current = undefined;
    setTouch(undefined);
    if (ended && tool === 'pen') {
      onChange([...strokes, ended.path]);
    } else if (ended && ended.remainingStrokes.length < strokes.length) {
      onChange(ended.remainingStrokes);
    }
  };

  const gesture = Gesture.Pan()
    .withTestId('ink')
    .runOnJS(true)
    .enabled(isEnabled)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(moveTouch)
    .onUpdate(moveTouch)
    .onFinalize(endTouch);

  const eraserPoint = tool === 'eraser' ? touch?.path.at(-1) : undefined;
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" pointerEvents="none">
          <G transform={`translate(0 ${-scrollY})`}>
            <StrokePaths strokes={touch?.remainingStrokes ?? strokes} />
            {touch && tool === 'pen' && <StrokePaths strokes={[touch.path]} />}
            {eraserPoint && (
              <Circle
                cx={eraserPoint[0]}
                cy={eraserPoint[1]}
                r={ERASER_RADIUS}
                fill={colors.surfaceSubtle}
                stroke={colors.borderStrong}
              />
            )}
          </G>
        </Svg>
      </View>
    </GestureDetector>
  );
};
