import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { layoutStyles } from '../../../components/layoutStyles';
import { gradeQuizAnswer } from '../../../domain/recall/gradeQuizAnswer';
import type { PracticeItem } from '../../../hooks/usePractice';
import { t } from '../../../i18n';
import { radii, spacing, toneColors, useTheme } from '../../../theme';

const MarkedAnswer = ({
  label,
  text,
  isCorrect,
}: {
  label: string;
  text: string;
  isCorrect: boolean;
}) => {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[isCorrect ? 'success' : 'error'];
  const Icon = isCorrect ? CircleCheck : CircleX;
  return (
    <View style={[layoutStyles.row, styles.answer, { backgroundColor: colors[background] }]}>
      <Icon size={22} color={colors[foreground]} />
      <View style={layoutStyles.fill}>
        <AppText variant="badge" color={foreground}>
          {label}
        </AppText>
        <AppText variant="reading">{text}</AppText>
      </View>
    </View>
  );
};

/** The learner's answer to a quiz and, if it was wrong, the right one. */
export const QuizAnswers = ({ item, answer }: { item: PracticeItem; answer: string }) => {
  const isCorrect = gradeQuizAnswer(item, answer) > 0;
  return (
    <View style={styles.answers}>
      {answer !== '' && (
        <MarkedAnswer label={t('practice.answer.label')} text={answer} isCorrect={isCorrect} />
      )}
      {!isCorrect && (
        <MarkedAnswer
          label={t('practice.editor.quizAnswer')}
          text={item.answerKey ?? ''}
          isCorrect
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  answers: { gap: spacing.sm },
  answer: { padding: spacing.md, paddingBottom: spacing.sm, borderRadius: radii.button },
});
