import Flame from 'lucide-react-native/icons/flame';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Target from 'lucide-react-native/icons/target';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useProgress } from '../../hooks/useReview';
import { t } from '../../i18n';
import { useTabBarInset } from '../../navigation/FloatingTabBar';
import { spacing } from '../../theme';
import { AttemptChart } from './AttemptChart';
import { StatisticCard } from './StatisticCard';

export const ProgressScreen = () => {
  const tabBarInset = useTabBarInset();
  const { days, streakDayCount, averageScore = 0, reviewCount, attemptCount } = useProgress();

  return (
    <Screen header={<TitleBar size="large" title={t('tabs.Progress')} />}>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: tabBarInset + spacing.lg }]}
      >
        <AttemptChart days={days} />
        <View style={styles.statistics}>
          <StatisticCard
            icon={Flame}
            label={t('progress.streak')}
            value={t('progress.dayCount', { count: streakDayCount })}
          />
          <StatisticCard icon={Target} label={t('progress.averageScore')} value={averageScore} />
          <StatisticCard icon={Repeat2} label={t('progress.reviewCount')} value={reviewCount} />
          <StatisticCard icon={PenLine} label={t('progress.attemptCount')} value={attemptCount} />
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
