import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';

const WASH_HEIGHT = 330;
const MIDDLE_STOP_Y = 150;

/** The yellow gradient at the top of a screen. */
export const Wash = () => {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg width="100%" height={WASH_HEIGHT} style={styles.wash} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.washTop} />
          <Stop offset={MIDDLE_STOP_Y / WASH_HEIGHT} stopColor={colors.washMiddle} />
          <Stop offset={1} stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
};

const styles = StyleSheet.create({
  wash: { position: 'absolute', top: 0, left: 0 },
});
