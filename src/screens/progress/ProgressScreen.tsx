import Flame from 'lucide-react-native/icons/flame';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useTabBarInset } from '../../navigation/FloatingTabBar';
import { spacing } from '../../theme';
import { EmptyAttemptChart } from './EmptyAttemptChart';
import { StatisticCard } from './StatisticCard';

/** The zero state. Progress counts only practice attempts, and the app records none. */
export const ProgressScreen = () => {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();

  return (
    <Screen header={<TitleBar size="large" title={t('tabs.Progress')} />}>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: tabBarInset + spacing.lg }]}
      >
        <EmptyAttemptChart />
        <View style={styles.statistics}>
          <StatisticCard
            icon={Flame}
            label={t('progress.streak')}
            value={t('progress.dayCount', { count: 0 })}
          />
          <StatisticCard icon={Target} label={t('progress.averageScore')} value={0} />
          <StatisticCard icon={Repeat2} label={t('progress.reviewCount')} value={0} />
          <StatisticCard icon={PenLine} label={t('progress.attemptCount')} value={0} />
        </View>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
