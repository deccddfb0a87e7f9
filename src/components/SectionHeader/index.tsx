import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';

interface SectionHeaderProps {
  title: string;
  /** A hint or an action at the end of the row. */
  children?: ReactNode;
}

export const SectionHeader = ({ title, children }: SectionHeaderProps) => (
  <View style={styles.header}>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
