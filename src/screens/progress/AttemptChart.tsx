import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import {
  Pressable,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { formatLocalDate } from '../../domain/review/localDate';
import { t } from '../../i18n';
import type { Progress } from '../../store/practiceSelectors';
import { createThemedStyles, radii, spacing } from '../../theme';

const CHART_HEIGHT = 140;
const EMPTY_BAR_HEIGHT = 4;
/** Keeps one attempt visibly taller than none, however busy the best day was. */
const MIN_BAR_HEIGHT = 10;
/** Keeps a first attempt from filling the chart. */
const MIN_SCALE_ATTEMPT_COUNT = 5;

const NoAttempts = () => {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.noAttempts}>
      <AppText variant="paragraph" color="textSecondary" align="center">
        {t('progress.chartEmpty')}
      </AppText>
      <Button
        label={t('review.openLibrary')}
        size="compact"
        onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
      />
    </View>
  );
};

/** One bar a day. The bars are too narrow to be buttons, so a tap anywhere selects the nearest. */
export const AttemptChart = ({ days }: Pick<Progress, 'days'>) => {
  const styles = useStyles();
  const todayIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(todayIndex);
  const chartWidth = useRef(1);
  const highestCount = Math.max(...days.map(day => day.attemptCount));
  const scaleCount = Math.max(MIN_SCALE_ATTEMPT_COUNT, highestCount);

  const getDayName = (dayIndex: number) => {
    const day = days[dayIndex];
    return day && dayIndex < todayIndex ? formatLocalDate(day.date, 'D MMM') : t('progress.today');
  };
  const selectedLabel = t('progress.dayAttempts', {
    day: getDayName(selectedIndex),
    count: days[selectedIndex]?.attemptCount ?? 0,
  });
  const getBarHeight = (attemptCount: number) =>
    attemptCount === 0
      ? EMPTY_BAR_HEIGHT
      : Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * attemptCount) / scaleCount);

  const selectDay = (dayIndex: number) =>
    setSelectedIndex(Math.min(todayIndex, Math.max(0, dayIndex)));
  const selectTouchedDay = ({ nativeEvent }: GestureResponderEvent) => {
    const width = chartWidth.current;
    selectDay(Math.floor((days.length * (nativeEvent.locationX ?? width)) / width));
  };
  const stepDay = ({ nativeEvent }: AccessibilityActionEvent) =>
    selectDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText role="heading" variant="subheading">
          {t('progress.chartTitle')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('progress.chartPeriod')}
        </AppText>
      </View>
      {highestCount === 0 && <NoAttempts />}
      <Pressable
        accessibilityRole="adjustable"
        aria-label={t('progress.chartTitle')}
        aria-valuetext={selectedLabel}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepDay}
        onPressIn={selectTouchedDay}
        onLayout={({ nativeEvent }) => (chartWidth.current = nativeEvent.layout.width)}
      >
        <View style={[styles.bars, highestCount > 0 && styles.fullHeight]}>
          {days.map(({ date, attemptCount }, dayIndex) => (
            <View
              key={date}
              style={[
                styles.bar,
                attemptCount === 0 && styles.emptyBar,
                dayIndex === selectedIndex && styles.selectedBar,
                { height: getBarHeight(attemptCount) },
              ]}
            />
          ))}
        </View>
      </Pressable>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary">
          {getDayName(0)}
        </AppText>
        <AppText variant="label">{selectedLabel}</AppText>
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  noAttempts: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3, pointerEvents: 'none' },
  fullHeight: { height: CHART_HEIGHT },
  bar: { flex: 1, borderRadius: radii.round, backgroundColor: colors.text },
  emptyBar: { backgroundColor: colors.border },
  selectedBar: { backgroundColor: colors.accent },
}));
