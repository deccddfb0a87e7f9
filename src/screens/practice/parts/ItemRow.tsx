import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { layoutStyles } from '../../../components/layoutStyles';
import { Skeleton } from '../../../components/Skeleton';
import type { PracticeMode } from '../../../domain/practice/practiceRules';
import { usePracticeItem } from '../../../hooks/usePractice';
import { spacing } from '../../../theme';
import { ModeIcon } from './ModeIcon';

interface ItemRowProps {
  itemId: string;
  /** Defaults to the item's own mode. */
  mode?: PracticeMode;
  /** Shown below the prompt. */
  footer?: ReactNode;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export const ItemRow = ({ itemId, mode, footer, children }: ItemRowProps) => {
  const item = usePracticeItem(itemId);
  if (!item) {
    return <Skeleton height={56} />;
  }
  return (
    <View style={[layoutStyles.row, styles.row]}>
      <ModeIcon mode={mode ?? item.mode} size={36} />
      <View style={layoutStyles.texts}>
        <AppText variant="excerpt" numberOfLines={3}>
          {item.prompt}
        </AppText>
        {footer}
      </View>
      {children && <View>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
