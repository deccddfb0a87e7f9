import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { formatStrokePath, type Stroke } from '../../../domain/ink/strokes';
import { useTheme } from '../../../theme';

const PEN_WIDTH = 3;

const StrokePath = memo(({ stroke }: { stroke: Stroke }) => <Path d={formatStrokePath(stroke)} />);

/** Renders inside an `Svg`. */
export const StrokePaths = memo(({ strokes }: { strokes: readonly Stroke[] }) => {
  const { colors } = useTheme();
  return (
    <G
      fill="none"
      stroke={colors.text}
      strokeWidth={PEN_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {strokes.map((stroke, index) => (
        <StrokePath key={index} stroke={stroke} />
      ))}
    </G>
  );
});
