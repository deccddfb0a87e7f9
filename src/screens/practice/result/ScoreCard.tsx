import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layoutStyles } from '../../../components/layoutStyles';
import { Pill } from '../../../components/Pill';
import { isEmptyAnswer } from '../../../domain/practice/practiceRules';
import { summarizeDiff } from '../../../domain/recall/compareRecall';
import { countDaysBetween } from '../../../domain/review/localDate';
import { useLocalTime } from '../../../hooks/useLocalTime';
import type { Attempt } from '../../../hooks/usePractice';
import { useRecordState } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { selectItemHistory } from '../../../store/practiceSelectors';
import { spacing } from '../../../theme';
import { getScoreBand } from '../parts/scoreBands';
import { ScoreRing } from '../parts/ScoreRing';

const describeScore = (attempt: Attempt) => {
  const { gradedBy, diff, keyPoints = [], mode, score } = attempt;
  if (isEmptyAnswer(attempt)) {
    return t('practice.result.noAnswer');
  }
  if (gradedBy === 'learner') {
    return t('practice.result.ownGrade');
  }
  if (mode === 'exact') {
    const { matchedWordCount, passageWordCount } = summarizeDiff(diff ?? []);
    return t(matchedWordCount === passageWordCount ? 'recall.allRecalled' : 'recall.recalled', {
      matchedCount: matchedWordCount,
      count: passageWordCount,
    });
  }
  if (mode === 'quiz') {
    return t(score === 100 ? 'practice.result.correct' : 'practice.result.incorrect');
  }
  const coveredCount = keyPoints.filter(point => point.isCovered).length;
  const count = keyPoints.length;
  const key = coveredCount === count ? 'allPoints' : 'pointCount';
  return count > 0 ? t(`practice.result.${key}`, { coveredCount, count }) : undefined;
};

const describeNextReview = (dayCount: number): string =>
  dayCount > 1
    ? t('practice.result.reviewInDays', { count: dayCount })
    : t(dayCount === 1 ? 'practice.result.reviewTomorrow' : 'practice.result.reviewDue');

interface ScoreCardProps {
  attempt: Attempt;
  score: number;
  /** An exact recall's gaps were retried, so the words below the card are not the scored ones. */
  isRetried?: boolean;
}

export const ScoreCard = ({ attempt, score, isRetried }: ScoreCardProps) => {
  const today = useLocalTime().localDate;
  const dueAt = useRecordState(
    ({ tables }) => selectItemHistory(tables.attempts, attempt.itemId).schedule?.dueAt,
  );
  const description =
    isRetried && attempt.gradedBy !== 'learner'
      ? t('recall.firstTryScore')
      : describeScore(attempt);
  return (
    <Card style={[layoutStyles.row, styles.card]}>
      <ScoreRing score={score} />
      <View aria-live="polite" style={layoutStyles.texts}>
        <AppText role="heading" variant="heading">
          {t(`practice.result.verdicts.${getScoreBand(score).verdict}`)}
        </AppText>
        {description && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
        {dueAt && (
          <Pill
            icon={Calendar}
            label={describeNextReview(countDaysBetween(today, dueAt))}
            style={styles.nextReview}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 14 },
  nextReview: { marginTop: spacing.xs },
});
