import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, toneColors, useTheme, type Tone } from '../../theme';
import { AppText } from '../AppText';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

/** A read-only status. `Chip` is the pressable equivalent. */
export const Pill = ({
  label,
  tone = 'neutral',
  icon: Icon,
  trailingIcon: TrailingIcon,
  style,
}: PillProps) => {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, style]}>
      {Icon && <Icon size={13} strokeWidth={2.5} color={colors[foreground]} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={13} strokeWidth={2.5} color={colors[foreground]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.medium,
  },
  label: { flexShrink: 1 },
});
