import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { layoutStyles } from '../../../components/layoutStyles';
import { ScrollBody } from '../../../components/ScrollBody';
import { SkeletonList } from '../../../components/Skeleton';
import { useAttempt, type PracticeItem } from '../../../hooks/usePractice';
import { RecallResult } from '../../recall/RecallResult';
import { ComparisonCard } from './ComparisonCard';
import { FeedbackCard } from './FeedbackCard';
import { NotebookCard } from './NotebookCard';
import { GradeOverride, SelfGrading } from './OwnGrade';
import { ScoreCard } from './ScoreCard';
import type { ResultProps } from './types';
import { UngradedCard } from './UngradedCard';
import { useGrading } from './useGrading';

const AnswerResult = ({ item, attempt, nextLabel, onNext }: ResultProps) => {
  const grading = useGrading(attempt);
  const { score } = attempt;
  return (
    <>
      {/* The key scrolls back to the top when the score arrives. */}
      <ScrollBody key={score}>
        {score === null ? (
          <>
            <UngradedCard {...grading} />
            <ComparisonCard item={item} attempt={attempt} />
            {grading.status !== 'grading' && <SelfGrading attemptId={attempt.id} />}
          </>
        ) : (
          <>
            <ScoreCard attempt={attempt} score={score} />
            <FeedbackCard attempt={attempt} />
            <ComparisonCard item={item} attempt={attempt} />
            <NotebookCard attempt={attempt} />
            <GradeOverride attempt={attempt} />
          </>
        )}
      </ScrollBody>
      <ActionBar>
        <Button label={nextLabel} onPress={onNext} style={layoutStyles.fill} />
      </ActionBar>
    </>
  );
};

interface AttemptResultProps extends Pick<ResultProps, 'nextLabel' | 'onNext'> {
  item: PracticeItem;
  attemptId: string;
}

export const AttemptResult = ({ attemptId, ...props }: AttemptResultProps) => {
  const attempt = useAttempt(attemptId);
  const Result = props.item.mode === 'exact' ? RecallResult : AnswerResult;
  return attempt ? <Result attempt={attempt} {...props} /> : <SkeletonList rowCount={2} />;
};
