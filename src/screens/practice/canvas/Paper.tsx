import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Line, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '../../../theme';

export type PaperKind = 'writing' | 'drawing';

/** High enough to write in with a finger. */
export const RULE_SPACING = 64;
const DOT_SPACING = 24;

/** Rules for writing, or dots for drawing. It fills its parent. */
export const Paper = ({ kind }: { kind: PaperKind }) => {
  const { colors } = useTheme();
  const tileSize = kind === 'writing' ? RULE_SPACING : DOT_SPACING;
  const ruleY = RULE_SPACING - 8;
  return (
    <Svg width="100%" height="100%" opacity={0.45} style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={kind} width={tileSize} height={tileSize} patternUnits="userSpaceOnUse">
          {kind === 'writing' ? (
            <Line x1={0} x2={tileSize} y1={ruleY} y2={ruleY} stroke={colors.borderStrong} />
          ) : (
            <Circle cx={tileSize / 2} cy={tileSize / 2} r={1.2} fill={colors.borderStrong} />
          )}
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${kind})`} />
    </Svg>
  );
};
