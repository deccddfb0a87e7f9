import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';

interface RowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
}

export const Row = ({
  label,
  description,
  icon,
  trailing,
  onPress,
  isDestructive,
  disabled,
}: RowProps) => {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconTile icon={icon} size={40} tone={isDestructive ? 'error' : 'neutral'} />}
      <View style={styles.texts}>
        <AppText variant="subheading" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a separator between them. */
export const RowGroup = ({ title, children }: RowGroupProps) => {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={[styles.cell, index > 0 && styles.separated]}>{row}</View>
        ))}
      </Card>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  group: { gap: spacing.sm },
  title: { marginLeft: spacing.xs },
  card: { paddingVertical: spacing.xs },
  cell: { paddingVertical: spacing.xs },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
