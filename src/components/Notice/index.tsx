import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fonts, radii, sizes, spacing, toneColors, useTheme, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

const DEFAULT_ICONS: Partial<Record<Tone, LucideIcon>> = {
  error: TriangleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

/** An inline message with an optional action. */
export const Notice = ({
  message,
  tone = 'neutral',
  icon: Icon = DEFAULT_ICONS[tone] ?? Info,
  action,
  style,
}: NoticeProps) => {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[background], borderColor: colors.shadow },
        style,
      ]}
    >
      <Icon size={16} color={colors[foreground]} />
      <AppText
        variant="caption"
        color={foreground}
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={foreground} align="right" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  message: { flex: 1, paddingVertical: spacing.md, fontFamily: fonts.medium },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
