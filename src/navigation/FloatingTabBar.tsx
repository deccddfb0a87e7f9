import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { useToastClearance } from '../components/Toast';
import { Touchable } from '../components/Touchable';
import { t } from '../i18n';
import { createThemedStyles, radii, spacing, useTheme } from '../theme';
import type { TabParamList } from './routes';

const BAR_HEIGHT = 70;
/** The bar has a fixed height, so its labels grow less than body text. */
const MAX_FONT_SCALE = 1.3;

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Library: LibraryBig,
  Review: Repeat2,
  Progress: ChartNoAxesColumn,
};

/** Returns the height that the tab bar covers at the bottom of a tab's screen. */
export const useTabBarInset = (): number =>
  BAR_HEIGHT + Math.max(useSafeAreaInsets().bottom, spacing.md);

export const FloatingTabBar = ({ state, navigation }: BottomTabBarProps) => {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const bottom = useTabBarInset() - BAR_HEIGHT;
  useToastClearance(bottom + BAR_HEIGHT);

  return (
    <>
      <View style={[styles.underlay, { height: bottom + BAR_HEIGHT / 2 }]} />
      <View role="tablist" style={[styles.bar, isDark && styles.darkBar, { bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const Icon = TAB_ICONS[name];
          const isSelected = index === state.index;
          const selectTab = () => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(name);
          };

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <View style={[styles.icon, isSelected && styles.selectedIcon]}>
                <Icon size={21} color={isSelected ? colors.iconOnPrimary : colors.textSecondary} />
              </View>
              <AppText
                variant="badge"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  // Hides the content that scrolls under the bar from the home indicator's area.
  underlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 24,
    backgroundColor: colors.surface,
    boxShadow: `0 6px 20px ${colors.shadowStrong}`,
  },
  // The shadow is invisible on a dark background, so a lighter fill separates the bar from cards.
  darkBar: { borderColor: colors.surfaceRaised, backgroundColor: colors.surfaceSubtle },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: {
    width: 54,
    height: 33,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  selectedIcon: { backgroundColor: colors.primary },
}));
