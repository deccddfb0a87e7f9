import Svg from 'react-native-svg';

import { Card } from '../../../components/Card';
import { measureInkBounds, type Stroke } from '../../../domain/ink/strokes';
import { StrokePaths } from './StrokePaths';

const MARGIN = 4;
const MAX_HEIGHT = 160;
const MAX_SCALE = 0.8;

export const InkPreview = ({ strokes, label }: { strokes: readonly Stroke[]; label: string }) => {
  const { left, top, right, bottom } = measureInkBounds(strokes);
  const [width, height] = [right - left + 2 * MARGIN, bottom - top + 2 * MARGIN];
  return (
    <Card accessibilityLabel={label}>
      <Svg
        width="100%"
        height={Math.min(height * MAX_SCALE, MAX_HEIGHT)}
        viewBox={`${left - MARGIN} ${top - MARGIN} ${width} ${height}`}
      >
        <StrokePaths strokes={strokes} />
      </Svg>
    </Card>
  );
};
