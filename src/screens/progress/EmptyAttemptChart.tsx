import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createThemedStyles, radii, spacing } from '../../theme';

const DAY_COUNT = 30;

export const EmptyAttemptChart = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const firstDay = moment().subtract(DAY_COUNT - 1, 'days');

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
      <AppText variant="paragraph" color="textSecondary" align="center" style={styles.message}>
        {t('progress.chartEmpty')}
      </AppText>
      <View style={styles.bars}>
        {Array.from({ length: DAY_COUNT }, (_, dayIndex) => (
          <View
            key={dayIndex}
            style={[styles.bar, dayIndex === DAY_COUNT - 1 && styles.todayBar]}
          />
        ))}
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary">
          {firstDay.format('D MMM')}
        </AppText>
        <AppText variant="label">{t('progress.today', { count: 0 })}</AppText>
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
  message: { paddingHorizontal: spacing.xl, paddingVertical: 40 },
  bars: { flexDirection: 'row', gap: 3 },
  bar: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.border },
  todayBar: { backgroundColor: colors.accent },
}));
