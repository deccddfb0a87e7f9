import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { isFailedAttempt } from '../../domain/practice/practiceRules';
import { summarizeDiff, type DiffToken } from '../../domain/recall/compareRecall';
import { t } from '../../i18n';
import { ItemSourceLink } from '../practice/parts/ItemSourceLink';
import { NotebookCard } from '../practice/result/NotebookCard';
import { GradeOverride } from '../practice/result/OwnGrade';
import { ScoreCard } from '../practice/result/ScoreCard';
import type { ResultProps } from '../practice/result/types';
import { DiffView } from './DiffView';
import { RetryRound } from './RetryRound';

const RetryNotice = ({ wrongWordCount }: { wrongWordCount: number }) =>
  wrongWordCount === 0 ? (
    <Notice tone="success" message={t('recall.retryPassed')} />
  ) : (
    <Notice icon={RotateCw} message={t('recall.retryRemaining', { count: wrongWordCount })} />
  );

export const RecallResult = ({ item, attempt, nextLabel, onNext }: ResultProps) => {
  const [retryDiff, setRetryDiff] = useState<DiffToken[]>();
  const [isRetrying, setIsRetrying] = useState(false);
  const diff = retryDiff ?? attempt.diff ?? [];
  const { matchedWordCount, passageWordCount } = summarizeDiff(diff);
  const wrongWordCount = passageWordCount - matchedWordCount;

  if (isRetrying) {
    return (
      <RetryRound
        passage={item.passageText}
        diff={diff}
        onCancel={() => setIsRetrying(false)}
        onCompare={nextDiff => {
          setRetryDiff(nextDiff);
          setIsRetrying(false);
        }}
      />
    );
  }
  return (
    <>
      <ScrollBody>
        <ScoreCard attempt={attempt} score={attempt.score ?? 0} isRetried={!!retryDiff} />
        <Card style={layoutStyles.stack}>
          {retryDiff && <RetryNotice wrongWordCount={wrongWordCount} />}
          <DiffView diff={diff} showsCounts={!retryDiff} />
          <ItemSourceLink item={item} />
        </Card>
        <NotebookCard attempt={attempt} />
        {(isFailedAttempt(attempt) || attempt.gradedBy === 'learner') && (
          <GradeOverride attempt={attempt} />
        )}
      </ScrollBody>
      <ActionBar>
        {wrongWordCount > 0 && <Button label={nextLabel} variant="secondary" onPress={onNext} />}
        <Button
          label={wrongWordCount > 0 ? t('recall.retry') : nextLabel}
          onPress={wrongWordCount > 0 ? () => setIsRetrying(true) : onNext}
          style={layoutStyles.fill}
        />
      </ActionBar>
    </>
  );
};
