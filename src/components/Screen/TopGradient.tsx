import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';

const GRADIENT_HEIGHT = 330;
const MIDDLE_STOP_Y = 150;

/** The yellow gradient at the top of a screen. */
export const TopGradient = memo(() => {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg width="100%" height={GRADIENT_HEIGHT} style={styles.gradient} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.gradientTop} />
          <Stop offset={MIDDLE_STOP_Y / GRADIENT_HEIGHT} stopColor={colors.gradientMiddle} />
          <Stop offset={1} stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0 },
});
