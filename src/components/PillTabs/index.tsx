import { ScrollView, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface PillTabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the sections of a screen; scrolls sideways when the labels do not fit. */
export const PillTabs = <Value extends string>({
  options,
  value,
  onChange,
}: PillTabsProps<Value>) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  tabs: { flexGrow: 1, padding: 2 },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
  selectedTab: { backgroundColor: colors.primary },
}));
