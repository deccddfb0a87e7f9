import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Drawing, type DrawingName } from './Drawing';

interface EmptyStateProps {
  drawing?: DrawingName;
  /** Shown in the drawing's badge. */
  icon: LucideIcon;
  title: string;
  message: string;
  /** Height of anything that floats over the bottom of the screen, such as the tab bar. */
  bottomInset?: number;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills its parent and scrolls when it does not fit. */
export const EmptyState = ({
  drawing = 'pages',
  icon,
  title,
  message,
  bottomInset = 0,
  children,
}: EmptyStateProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    alwaysBounceVertical={false}
    contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }]}
  >
    <Drawing name={drawing} badgeIcon={icon} />
    <AppText role="heading" variant="heading" align="center" style={styles.title}>
      {title}
    </AppText>
    <AppText variant="paragraph" color="textSecondary" align="center" style={styles.message}>
      {message}
    </AppText>
    {children && <View style={styles.actions}>{children}</View>}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  title: { marginTop: spacing.lg, fontSize: 22, lineHeight: 28 },
  message: { maxWidth: 320, marginTop: spacing.sm },
  actions: { minWidth: 220, gap: spacing.xs, marginTop: spacing.xl },
});
