import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useEffect, useRef, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useScrollOverflow } from './useScrollOverflow';

interface PillTabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Keeps the previous tab within reach. */
const SELECTED_TAB_INSET = 96;

/** Switches between the sections of a screen; scrolls sideways when the labels do not fit. */
export const PillTabs = <Value extends string>({
  options,
  value,
  onChange,
}: PillTabsProps<Value>) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const tabOffsets = useRef(new Map<Value, number>());
  const { overflowsLeft, overflowsRight, scrollViewProps } = useScrollOverflow();

  const revealTab = useCallback((tabValue: Value) => {
    const offset = tabOffsets.current.get(tabValue);
    if (offset !== undefined) {
      scrollView.current?.scrollTo({
        x: Math.max(0, offset - SELECTED_TAB_INSET),
        animated: false,
      });
    }
  }, []);
  useEffect(() => revealTab(value), [revealTab, value]);

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        ref={scrollView}
        {...scrollViewProps}
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        style={styles.viewport}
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
              onLayout={({ nativeEvent: { layout } }) => {
                tabOffsets.current.set(option.value, layout.x);
                if (isSelected) {
                  revealTab(option.value);
                }
              }}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
      {overflowsLeft && (
        <View aria-hidden style={[styles.scrollHint, styles.leftHint]}>
          <ChevronLeft size={16} color={colors.textSecondary} />
        </View>
      )}
      {overflowsRight && (
        <View aria-hidden style={[styles.scrollHint, styles.rightHint]}>
          <ChevronRight size={16} color={colors.textSecondary} />
        </View>
      )}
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
  viewport: { margin: 2 },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
  selectedTab: { paddingHorizontal: spacing.md, backgroundColor: colors.primary },
  scrollHint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    backgroundColor: colors.surface,
    // Fades the label that runs under the hint.
    boxShadow: `0 0 10px 10px ${colors.surface}`,
    pointerEvents: 'none',
  },
  leftHint: { left: 0, paddingLeft: 6 },
  rightHint: { right: 0, paddingRight: 6 },
}));
