import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Distance from the bottom safe area. The default clears the tab bar and an `ActionBar`. */
  bottomOffset?: number;
}

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
const DEFAULT_BOTTOM_OFFSET = 92;

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short message, replacing the current one. */
export const showToast = (toast: Toast): void => useToastStore.setState({ toast });

export const hideToast = (): void => useToastStore.setState({ toast: null });

export const ToastHost = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => hideToast, []);

  if (!toast) {
    return null;
  }
  const { message, action, bottomOffset = DEFAULT_BOTTOM_OFFSET } = toast;
  return (
    <KeyboardStickyView style={[styles.host, { bottom: insets.bottom + bottomOffset }]}>
      <View style={styles.toast}>
        <AppText color="onInverse" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="subheading" color="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
};

const useStyles = createThemedStyles(colors => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 6px 16px ${colors.shadowStrong}`,
  },
  message: { flex: 1, padding: spacing.lg },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
