import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layoutStyles } from '../../../components/layoutStyles';
import { foldText } from '../../../domain/text/foldText';
import type { Attempt, PracticeItem } from '../../../hooks/usePractice';
import { t } from '../../../i18n';
import { createThemedStyles } from '../../../theme';
import { ANSWER_INPUTS } from '../inputs/answerInputs';
import { ItemSourceLink } from '../parts/ItemSourceLink';
import { LabelledText } from '../parts/LabelledText';
import { QuizAnswers } from './QuizAnswers';

interface ComparisonProps {
  item: PracticeItem;
  attempt: Attempt;
}

const OpenAnswers = ({ item, attempt }: ComparisonProps) => {
  const styles = useStyles();
  const { Attachment } = ANSWER_INPUTS[attempt.mode];
  const { answerKey = '', passageText } = item;
  const isKeyInPassage = foldText(passageText).includes(foldText(answerKey).replace(/\.$/, ''));
  return (
    <>
      {Attachment && <Attachment item={item} attempt={attempt} />}
      {attempt.confirmedText ? (
        <LabelledText label={t('practice.answer.label')} text={attempt.confirmedText} />
      ) : null}
      <View style={styles.separator} />
      {!isKeyInPassage && (
        <LabelledText label={t('practice.result.expectedAnswer')} text={answerKey} />
      )}
    </>
  );
};

/** The question and the learner's answer, above the expected answer and its source. */
export const ComparisonCard = ({
  item,
  attempt,
  heading,
}: ComparisonProps & { heading?: ReactNode }) => (
  <Card style={layoutStyles.stack}>
    {heading}
    <AppText variant="readingBold">{item.prompt}</AppText>
    {item.mode === 'quiz' ? (
      <QuizAnswers item={item} answer={attempt.confirmedText} />
    ) : (
      <OpenAnswers item={item} attempt={attempt} />
    )}
    {item.passageText ? (
      <LabelledText label={t('practice.result.source')} text={item.passageText} />
    ) : null}
    <ItemSourceLink item={item} />
  </Card>
);

const useStyles = createThemedStyles(colors => ({
  separator: { height: 1, backgroundColor: colors.border },
}));
