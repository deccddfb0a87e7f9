import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, useTheme, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers; not displayed. */
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export const ProgressBar = ({ fraction, label, color = 'primary', style }: ProgressBarProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.borderMedium,
  },
  fill: { height: '100%', borderRadius: radii.round },
}));
