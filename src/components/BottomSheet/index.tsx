import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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

export const BottomSheet = deferUntilVisible(
  ({ title, subtitle, actions, footer, children, ...modalProps }: BottomSheetProps) => {
    const { t } = useTranslation();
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
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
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
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
