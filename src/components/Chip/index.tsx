import type { LucideIcon } from 'lucide-react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme, type TextVariant } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isSelected?: boolean;
  disabled?: boolean;
  textVariant?: TextVariant;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export const Chip = ({
  label,
  onPress,
  icon: Icon,
  isSelected,
  disabled,
  textVariant = 'label',
  accessibilityLabel = label,
  style,
}: ChipProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {Icon && <Icon size={16} color={colors.text} />}
      <AppText variant={textVariant} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderMedium,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.highlight },
  label: { flexShrink: 1 },
}));
