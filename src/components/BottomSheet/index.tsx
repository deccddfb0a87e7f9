import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedFieldScrolling } from '../../hooks/useFocusedFieldScrolling';
import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ModalLayer, type ModalProps } from '../ModalLayer';
import { deferUntilVisible } from '../ModalLayer/deferUntilVisible';

interface BottomSheetProps extends ModalProps {
  title: string;
  subtitle?: string;
  /** Icon buttons shown before the close button. */
  actions?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Mounted anew each time the sheet opens. */
  children: ReactNode;
}

const SheetBody = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const { viewportRef, recordScrollOffset } = useFocusedFieldScrolling(y =>
    scrollViewRef.current?.scrollTo({ y }),
  );

  return (
    <View ref={viewportRef} collapsable={false} style={styles.body}>
      <ScrollView
        ref={scrollViewRef}
        onScroll={({ nativeEvent }) => recordScrollOffset(nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
};

export const BottomSheet = deferUntilVisible(
  ({ title, subtitle, actions, footer, children, ...modalProps }: BottomSheetProps) => {
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
      <ModalLayer position="bottom" {...modalProps}>
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText role="heading" variant="heading" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="textSecondary">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {actions}
            <IconButton icon={X} label={t('common.close')} onPress={modalProps.onClose} />
          </View>
          <SheetBody>{children}</SheetBody>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </ModalLayer>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: { flex: 1, gap: 2, paddingVertical: spacing.sm },
  body: { flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
