import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';
import { useToastClearance } from '../Toast';

interface ActionBarProps {
  /** A row above the buttons, such as a status or a toolbar. */
  accessory?: ReactNode;
  /** Laid out in a row; give the main button `flex: 1`. */
  children: ReactNode;
}

/** The bottom bar of a `Screen`; as the last child it stays above the keyboard. */
export const ActionBar = ({ accessory, children }: ActionBarProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {accessory}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
