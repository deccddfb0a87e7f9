import { useEffect, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { t } from '../../i18n';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Card } from '../Card';

/** A read from the device ends sooner, and setting up an animation would only delay it. */
const PULSE_DELAY_MS = 300;
const PULSE_DURATION_MS = 800;
const TEXT_LINE_WIDTHS = ['55%', '100%', '94%', '98%', '90%', '96%', '62%'] as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** Reanimated skips the animation under Reduce Motion. */
const PulsingView = ({ style, ...viewProps }: ViewProps) => {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true);
  }, [opacity]);

  return <Animated.View {...viewProps} style={[style, pulseStyle]} />;
};

/** A placeholder, which pulses if it stays. */
export const Skeleton = ({
  width = '100%',
  height = 14,
  radius = radii.small,
  style,
}: SkeletonProps) => {
  const { colors } = useTheme();
  const [isPulsing, setIsPulsing] = useState(false);
  const Shape = isPulsing ? PulsingView : View;

  useEffect(() => {
    const timer = setTimeout(() => setIsPulsing(true), PULSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Shape
      testID="skeleton"
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.borderMedium }, style]}
    />
  );
};

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Presents its skeletons to screen readers as one "Loading" element. */
export const SkeletonGroup = ({ style, children }: SkeletonGroupProps) => (
  <View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
    {children}
  </View>
);

interface SkeletonListProps {
  rowCount?: number;
  /** Reserves the height of a `SectionHeader` above the cards. */
  hasHeader?: boolean;
}

/** The loading state of a list of cards. */
export const SkeletonList = ({ rowCount = 3, hasHeader }: SkeletonListProps) => (
  <SkeletonGroup style={styles.list}>
    {hasHeader && (
      <View style={styles.header}>
        <Skeleton width={104} height={20} />
      </View>
    )}
    {Array.from({ length: rowCount }, (_, index) => (
      <Card key={index} style={styles.row}>
        <Skeleton width={62} height={86} />
        <View style={styles.lines}>
          <Skeleton width="70%" height={16} />
          <Skeleton width="45%" />
          <Skeleton height={6} />
        </View>
      </Card>
    ))}
  </SkeletonGroup>
);

/** The loading state of a text: a heading and a paragraph. */
export const SkeletonText = () => (
  <SkeletonGroup style={styles.text}>
    {TEXT_LINE_WIDTHS.map(width => (
      <Skeleton key={width} width={width} />
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  header: { height: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  lines: { flex: 1, gap: spacing.md },
  text: { gap: 14, paddingVertical: spacing.sm },
});
