import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { memo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../../theme';

const SYMBOL_GROUPS = {
  common: '²⁺⁻₂₃Δ°±−×→⇌μ“”‘’–—½¼¾⅓⅔≤≥≈≠√∞·÷',
  superscripts: '⁺⁻¹²³⁴⁵⁶⁷⁸⁹⁰ⁿ⁽⁾',
  subscripts: '₁₂₃₄₅₆₇₈₉₀₊₋ₙₓ₍₎',
  greek: 'αβγδΔεζηθκλμνξπρσΣτφχψωΩΓΘΛΠΦΨ',
};

/** Their keys show a base letter, without which ⁺ looks like +. */
const SCRIPT_SYMBOLS = SYMBOL_GROUPS.superscripts + SYMBOL_GROUPS.subscripts;

type GroupName = keyof typeof SYMBOL_GROUPS;

const NEXT_GROUP_NAMES: Record<GroupName, GroupName> = {
  common: 'superscripts',
  superscripts: 'subscripts',
  subscripts: 'greek',
  greek: 'common',
};

const SWITCH_KEY_WIDTH = 64;
const KEY_GAP = spacing.xs;

/** Returns the width at which the last visible key is cut in half, to show that the row scrolls. */
const getKeyWidth = (windowWidth: number): number => {
  const visibleWidth = windowWidth - 2 * spacing.lg - SWITCH_KEY_WIDTH - KEY_GAP;
  const wholeKeyCount = Math.floor(visibleWidth / (sizes.touchTarget + KEY_GAP) - 0.5);
  return visibleWidth / (wholeKeyCount + 0.5) - KEY_GAP;
};

/** Characters that phone keyboards lack. The first key switches to the next group of them. */
export const SymbolRow = memo(({ onInsert }: { onInsert: (symbol: string) => void }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const [groupName, setGroupName] = useState<GroupName>('common');
  const nextGroupName = NEXT_GROUP_NAMES[groupName];
  const keyStyle = [styles.key, { minWidth: getKeyWidth(useWindowDimensions().width) }];

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('pageReview.symbols.switchTo', {
          group: t(`pageReview.symbols.${nextGroupName}`),
        })}
        onPress={() => setGroupName(nextGroupName)}
        style={[styles.key, styles.switchKey]}
      >
        <AppText variant="label">{t('pageReview.symbols.more')}</AppText>
        <ChevronsUpDown size={13} color={colors.text} />
      </Touchable>
      <ScrollView
        key={groupName}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {Array.from(SYMBOL_GROUPS[groupName], symbol => (
          <Touchable
            key={symbol}
            aria-label={symbol}
            onPress={() => onInsert(symbol)}
            style={keyStyle}
          >
            <AppText variant="reading" style={styles.symbol}>
              {SCRIPT_SYMBOLS.includes(symbol) && (
                <AppText variant="reading" color="textSecondary">
                  x
                </AppText>
              )}
              {symbol}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceSubtle,
  },
  switchKey: {
    minWidth: SWITCH_KEY_WIDTH,
    flexDirection: 'row',
    gap: 2,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.highlight,
  },
  symbol: { fontSize: 21 },
}));
