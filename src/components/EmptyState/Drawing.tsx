import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { createThemedStyles, radii, useIsShortWindow, useTheme, type Palette } from '../../theme';

export type DrawingName = 'pages' | 'book' | 'cards';

const WIDTH = 200;
const HEIGHT = 196;
const COMPACT_SCALE = 0.68;

interface TextLinesProps {
  x: number;
  y: number;
  widths: number[];
  highlightIndex?: number;
  colors: Palette;
}

const TextLines = ({ x, y, widths, highlightIndex, colors }: TextLinesProps) =>
  widths.map((width, index) => (
    <Rect
      key={index}
      x={x}
      y={y + index * 18}
      width={width}
      height={7}
      rx={3.5}
      fill={index === highlightIndex ? colors.accent : colors.border}
    />
  ));

const drawings: Record<DrawingName, (colors: Palette) => ReactElement> = {
  pages: colors => (
    <>
      <Rect
        x={16}
        y={16}
        width={120}
        height={158}
        rx={18}
        fill={colors.highlight}
        transform="rotate(-9 76 95)"
      />
      <G transform="rotate(6 114 90)">
        <Path
          d="M70 8h76l30 30v116a18 18 0 0 1-18 18H70a18 18 0 0 1-18-18V26A18 18 0 0 1 70 8z"
          fill={colors.surfaceRaised}
          stroke={colors.border}
        />
        <Path d="M146 8l30 30h-20a10 10 0 0 1-10-10z" fill={colors.accent} />
        <TextLines
          x={69}
          y={36}
          widths={[54, 90, 90, 90, 90, 50]}
          highlightIndex={2}
          colors={colors}
        />
      </G>
    </>
  ),
  book: colors => (
    <G transform="rotate(-4 100 95)">
      <Rect x={6} y={38} width={188} height={124} rx={16} fill={colors.highlight} />
      <Path
        d="M100 40C78 24 46 22 16 28v118c30-6 62-4 84 10 22-14 54-16 84-10V28c-30-6-62-4-84 12zv116"
        fill={colors.surfaceRaised}
        stroke={colors.border}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <TextLines x={29} y={52} widths={[36, 58, 58, 58, 40]} highlightIndex={2} colors={colors} />
      <TextLines x={113} y={52} widths={[58, 58, 58, 30]} colors={colors} />
    </G>
  ),
  cards: colors => (
    <>
      <Rect
        x={16}
        y={30}
        width={160}
        height={112}
        rx={18}
        fill={colors.highlight}
        transform="rotate(-10 96 86)"
      />
      <G transform="rotate(4 100 104)">
        <Rect
          x={18}
          y={48}
          width={164}
          height={112}
          rx={18}
          fill={colors.surfaceRaised}
          stroke={colors.border}
        />
        <TextLines x={38} y={73} widths={[64, 124, 124, 72]} highlightIndex={1} colors={colors} />
      </G>
    </>
  ),
};

interface DrawingProps {
  name: DrawingName;
  badgeIcon: LucideIcon;
}

export const Drawing = ({ name, badgeIcon: BadgeIcon }: DrawingProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const scale = useIsShortWindow() ? COMPACT_SCALE : 1;
  return (
    <View aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {drawings[name](colors)}
      </Svg>
      <View style={[styles.badge, { width: 56 * scale, height: 56 * scale }]}>
        <BadgeIcon size={26 * scale} color={colors.iconOnPrimary} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    right: 2,
    bottom: 6,

    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
