import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { ModalLayer, type ModalProps } from '../ModalLayer';
import { deferUntilVisible } from '../ModalLayer/deferUntilVisible';

interface ConfirmDialogProps extends ModalProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  confirmLabel: string;
  /** The caller hides the dialog. */
  onConfirm: () => void;
  cancelLabel?: string;
  /** Defaults to `onClose`; set it where declining differs from dismissing. */
  onCancel?: () => void;
  isDestructive?: boolean;
  /** Shown below `message`. */
  children?: ReactNode;
}

export const ConfirmDialog = deferUntilVisible(
  ({
    title,
    message,
    icon,
    confirmLabel,
    onConfirm,
    cancelLabel,
    onCancel,
    isDestructive,
    children,
    ...modalProps
  }: ConfirmDialogProps) => {
    const styles = useStyles();

    return (
      <ModalLayer position="center" {...modalProps}>
        <View style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {icon && (
              <IconTile icon={icon} size={56} tone={isDestructive ? 'error' : 'highlight'} />
            )}
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            <AppText variant="paragraph" color="textSecondary" align="center">
              {message}
            </AppText>
            {children}
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="plain"
            onPress={onCancel ?? modalProps.onClose}
          />
        </View>
      </ModalLayer>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 360,
    alignSelf: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xxl,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderMedium,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.lg },
}));
