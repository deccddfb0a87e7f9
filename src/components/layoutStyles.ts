import { StyleSheet } from 'react-native';

import { spacing } from '../theme';

export const layoutStyles = StyleSheet.create({
  /** The content of a scroll view of cards. */
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
  fill: { flex: 1 },
});
