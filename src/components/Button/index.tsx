import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export type ButtonVariant = 'primary' | 'accent' | 'secondary' | 'plain' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  content: ColorName;
  fill?: ColorName;
  outline?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  accent: { content: 'onAccent', fill: 'accent' },
  secondary: { content: 'text', fill: 'surface', outline: 'borderMedium' },
  plain: { content: 'text' },
  destructive: { content: 'error', fill: 'errorTint' },
};

/** Replaces reduced opacity, at which the label of a primary button is illegible. */
const DISABLED_PRIMARY_COLORS: ButtonColors = { content: 'textSecondary', fill: 'borderMedium' };

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  disabled,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) => {
  const { colors } = useTheme();
  const isDisabledPrimary = disabled && variant === 'primary';
  const { content, fill, outline } = isDisabledPrimary
    ? DISABLED_PRIMARY_COLORS
    : VARIANT_COLORS[variant];
  const isCompact = size === 'compact';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={() => {
        if (!isLoading) {
          onPress();
        }
      }}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabledPrimary && styles.opaque,
        fill && { backgroundColor: colors[fill] },
        outline && [styles.outlined, { borderColor: colors[outline] }],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {Icon && !isLoading && <Icon size={isCompact ? 17 : 20} color={colors[content]} />}
      <AppText
        variant={isCompact ? 'label' : 'subheading'}
        color={content}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: 14 },
  opaque: { opacity: 1 },
  outlined: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
});
