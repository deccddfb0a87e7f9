import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { Pill } from '../../../components/Pill';
import { t } from '../../../i18n';
import { getScoreBand } from './scoreBands';

/** `score` is null until the attempt is graded. */
export const ScorePill = ({ score }: { score: number | null }) => {
  if (score === null) {
    return (
      <View>
        <Pill icon={Clock} label={t('practice.summary.ungraded')} />
      </View>
    );
  }
  const { tone } = getScoreBand(score);
  return (
    <View accessible aria-label={t('practice.result.score', { score })}>
      <Pill tone={tone} label={t('practice.result.shortScore', { score })} />
    </View>
  );
};
