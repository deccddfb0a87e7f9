import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface PillTabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Keeps part of the previous tab in view, which shows that the bar scrolls. */
const SELECTED_TAB_INSET = 96;

/** Switches between the sections of a screen; scrolls sideways when the labels do not fit. */
export const PillTabs = <Value extends string>({
  options,
  value,
  onChange,
}: PillTabsProps<Value>) => {
  const styles = useStyles();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [tabOffsets, setTabOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = tabOffsets[value] ?? 0;
  useEffect(() => {
    const x = Math.max(0, selectedOffset - SELECTED_TAB_INSET);
    scrollView.current?.scrollTo({ x, animated: false });
  }, [selectedOffset]);

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        ref={scrollView}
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
              onLayout={({ nativeEvent: { layout } }) =>
                setTabOffsets(offsets => ({ ...offsets, [option.value]: layout.x }))
              }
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
    marginHorizontal: spacing.md,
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
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
  selectedTab: { paddingHorizontal: spacing.md, backgroundColor: colors.primary },
}));
