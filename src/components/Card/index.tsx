import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Touchable } from '../Touchable';

interface CardProps {
  /** `inverse` is the dark call-out; its text uses the `onInverse` colours. */
  variant?: 'surface' | 'inverse';
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const Card = ({
  variant = 'surface',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps) => {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];

  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View
      aria-label={accessibilityLabel}
      accessible={accessibilityLabel !== undefined}
      style={cardStyle}
    >
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { padding: spacing.lg, borderRadius: radii.card },
  surface: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  inverse: {
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 16px ${colors.shadowStrong}`,
  },
}));
