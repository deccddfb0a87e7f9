import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { Attempt, PracticeItem } from '../../../hooks/usePractice';
import { createThemedStyles } from '../../../theme';
import { answerInputs } from '../inputs/answerInputs';
import { layoutStyles } from '../layoutStyles';
import { ItemSourceLink } from '../parts/ItemSourceLink';
import { LabelledText } from '../parts/LabelledText';

/** The question and the learner's answer, above the expected answer and its source. */
export const ComparisonCard = ({ item, attempt }: { item: PracticeItem; attempt: Attempt }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const Attachment = answerInputs[attempt.mode]?.Attachment;
  const { answerKey, passageText } = item;
  const repeatsOtherText = answerKey === passageText || answerKey === attempt.confirmedText;
  return (
    <Card style={layoutStyles.stack}>
      <AppText variant="readingBold">{item.prompt}</AppText>
      {Attachment && <Attachment item={item} attempt={attempt} />}
      {attempt.confirmedText ? (
        <LabelledText label={t('practice.answer.label')} text={attempt.confirmedText} />
      ) : null}
      <View style={styles.separator} />
      {answerKey && !repeatsOtherText ? (
        <LabelledText label={t('practice.result.expectedAnswer')} text={answerKey} />
      ) : null}
      {passageText ? <LabelledText label={t('practice.result.source')} text={passageText} /> : null}
      <ItemSourceLink item={item} />
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  separator: { height: 1, backgroundColor: colors.border },
}));
