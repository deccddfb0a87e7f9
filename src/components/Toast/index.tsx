import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useMaxToastClearance } from './useToastClearance';

export { useToastClearance } from './useToastClearance';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short message, replacing the current one. */
export const showToast = (toast: Toast): void => useToastStore.setState({ toast });

export const hideToast = (): void => useToastStore.setState({ toast: null });

/** A toast's action belongs to the screen that showed it, so it must not outlast that screen. */
export const hideToastWithAction = (): void => {
  if (useToastStore.getState().toast?.action) {
    hideToast();
  }
};

const ToastView = ({ message, action }: Toast) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(useMaxToastClearance(), insets.bottom) + spacing.sm;

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.host, { bottom }]}>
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

export const ToastHost = () => {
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

  return toast && <ToastView {...toast} />;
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
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
