import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { layoutStyles } from '../../../components/layoutStyles';
import { isEmptyAnswer, isFailedAttempt } from '../../../domain/practice/practiceRules';
import type { Attempt } from '../../../hooks/usePractice';
import { t } from '../../../i18n';
import { useUserServices } from '../../../services/appServices';
import { spacing } from '../../../theme';

const OwnGradeButton = ({ attemptId, isCorrect }: { attemptId: string; isCorrect: boolean }) => {
  const { practice } = useUserServices();
  return (
    <Button
      label={t(isCorrect ? 'practice.result.wasRight' : 'practice.result.wasWrong')}
      icon={isCorrect ? Check : X}
      variant="secondary"
      size="compact"
      onPress={() => practice.setOwnGrade(attemptId, isCorrect)}
      style={styles.button}
    />
  );
};

/** For an attempt that has no score. */
export const SelfGrading = ({ attemptId }: { attemptId: string }) => (
  <>
    <AppText variant="label" align="center">
      {t('practice.result.compare')}
    </AppText>
    <View style={layoutStyles.wrappingRow}>
      <OwnGradeButton attemptId={attemptId} isCorrect={false} />
      <OwnGradeButton attemptId={attemptId} isCorrect />
    </View>
  </>
);

/** Offers the opposite of the attempt's grade. */
export const GradeOverride = ({ attempt }: { attempt: Attempt }) => {
  if (isEmptyAnswer(attempt)) {
    return null;
  }
  return (
    <View style={[layoutStyles.wrappingRow, styles.override]}>
      <AppText color="textSecondary">{t('practice.result.disagree')}</AppText>
      <View>
        <OwnGradeButton attemptId={attempt.id} isCorrect={isFailedAttempt(attempt)} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  override: { justifyContent: 'space-between', paddingLeft: spacing.xs },
});
