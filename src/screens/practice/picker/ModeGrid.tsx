import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { getItemMode, type PracticeMode } from '../../../domain/practice/practiceRules';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { t } from '../../../i18n';
import type { ItemSummary } from '../../../store/records';
import { spacing, useTheme } from '../../../theme';
import { isInputAvailable } from '../inputs/answerInputs';
import { PRACTICE_MODES } from '../modes';
import { ModeIcon } from '../parts/ModeIcon';

interface ModeGridProps {
  /** When set, each tile counts its errors, and a mode with none is disabled. */
  errorItems?: ItemSummary[];
  startingMode?: PracticeMode;
  onStart: (mode: PracticeMode) => void;
}

const ModeTile = ({
  mode,
  errorItems,
  startingMode,
  onStart,
}: ModeGridProps & { mode: PracticeMode }) => {
  const { colors } = useTheme();
  const isAvailable = isInputAvailable(mode, useIsOnline());
  const count = errorItems?.filter(item => item.mode === getItemMode(mode)).length;

  const isDisabled = !isAvailable || count === 0;

  const describeMode = () => {
    if (!isAvailable) {
      return t('common.needsConnection');
    }
    if (count === undefined) {
      return t(`practice.modes.${mode}.description`);
    }
    return count > 0
      ? t('practice.picker.errorCount', { count })
      : t('practice.picker.noModeErrors');
  };

  return (
    <Touchable
      disabled={isDisabled}
      aria-busy={mode === startingMode}
      onPress={() => !startingMode && onStart(mode)}
      style={[styles.cell, isDisabled && styles.disabledCell]}
    >
      <Card style={styles.tile}>
        <View style={[styles.iconRow, isDisabled && styles.disabledIcon]}>
          <ModeIcon mode={mode} />
          {mode === startingMode && <ActivityIndicator aria-hidden color={colors.primary} />}
        </View>
        <AppText
          variant="subheading"
          color={isDisabled ? 'textSecondary' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {t(`practice.modes.${mode}.name`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeMode()}
        </AppText>
      </Card>
    </Touchable>
  );
};

export const ModeGrid = (props: ModeGridProps) => (
  <View style={styles.grid}>
    {PRACTICE_MODES.map(mode => (
      <ModeTile key={mode} mode={mode} {...props} />
    ))}
  </View>
);

const CELL_PADDING = 5;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  // Only the icon fades, because the caption gives the reason and must stay readable.
  disabledCell: { opacity: 1 },
  disabledIcon: { opacity: 0.35 },
  tile: { flexGrow: 1, padding: 14 },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
});
