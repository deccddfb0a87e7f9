import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { SkeletonList } from '../../../components/Skeleton';
import { TitleBar } from '../../../components/TitleBar';
import type { PracticeMode } from '../../../domain/practice/practiceRules';
import { usePracticeItem } from '../../../hooks/usePractice';
import { useRecord } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { AttemptResult } from '../result/AttemptResult';
import { Question } from './Question';
import type { Outcome } from './useRounds';

interface ItemStepProps {
  itemId: string;
  preferredInput?: PracticeMode;
  title: string;
  /** The item's index in its round of `itemCount`. */
  index: number;
  itemCount: number;
  onFinish: (outcome: Outcome) => void;
}

/** One item of a round: its question, then its result. */
export const ItemStep = (props: ItemStepProps) => {
  const { itemId, preferredInput, title, index, itemCount, onFinish } = props;
  const item = usePracticeItem(itemId);
  const [attemptId, setAttemptId] = useState<string>();
  const hasOtherItems = itemCount > 1;
  const position = t('practice.session.position', { position: index + 1, count: itemCount });
  const chapter = useRecord('chapters', item?.chapterId);
  const lastLabel = t(hasOtherItems ? 'practice.session.finish' : 'common.done');

  const skipButton = hasOtherItems && !attemptId && (
    <Button
      label={t('practice.session.skip')}
      variant="plain"
      size="compact"
      onPress={() => onFinish({ kind: 'skipped' })}
    />
  );

  return (
    <Screen
      background={attemptId ? 'gradient' : 'flat'}
      header={
        <TitleBar
          title={title}
          subtitle={hasOtherItems ? position : chapter?.title}
          actions={skipButton}
        />
      }
    >
      {hasOtherItems && (
        <ProgressBar
          label={t('practice.session.progress')}
          fraction={(attemptId ? index + 1 : index) / itemCount}
          style={styles.progress}
        />
      )}
      {!item && <SkeletonList rowCount={2} />}
      {item && !attemptId && (
        <Question
          item={item}
          sessionTitle={title}
          preferredInput={preferredInput}
          onAnswer={id => {
            Keyboard.dismiss();
            setAttemptId(id);
          }}
          onDefer={() => onFinish({ kind: 'deferred' })}
        />
      )}
      {item && attemptId && (
        <AttemptResult
          item={item}
          attemptId={attemptId}
          nextLabel={index + 1 < itemCount ? t('practice.session.next') : lastLabel}
          onNext={() => onFinish({ kind: 'answered', attemptId })}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
