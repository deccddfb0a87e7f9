import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';

export const layoutStyles = StyleSheet.create({
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  fill: { flex: 1 },
  pinnedNotice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
