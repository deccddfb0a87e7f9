import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { StyleSheet, View } from 'react-native';

import { AiWarning } from '../../../components/AiWarning';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { layoutStyles } from '../../../components/layoutStyles';
import { Pill } from '../../../components/Pill';
import type { Attempt } from '../../../hooks/usePractice';
import { t } from '../../../i18n';
import { spacing, useTheme } from '../../../theme';

const KeyPointList = ({ attempt, isCovered }: { attempt: Attempt; isCovered: boolean }) => {
  const { colors } = useTheme();
  const points = attempt.keyPoints?.filter(point => point.isCovered === isCovered) ?? [];
  const Icon = isCovered ? CircleCheck : CircleDashed;
  const color = isCovered ? 'success' : 'error';
  if (points.length === 0) {
    return null;
  }
  return (
    <View style={styles.points}>
      <AppText variant="label" color={color}>
        {t(isCovered ? 'practice.result.covered' : 'practice.result.missed')}
      </AppText>
      {points.map(({ text }, index) => (
        <View key={index} style={styles.point}>
          <View style={styles.icon}>
            <Icon size={18} color={colors[color]} />
          </View>
          <AppText variant="excerpt" style={layoutStyles.fill}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
};

/** What the server's grader said, which stays when the learner overrules the score. */
export const FeedbackCard = ({ attempt }: { attempt: Attempt }) => {
  const { feedback, gradedBy, keyPoints } = attempt;
  const hasEngine = gradedBy === 'built_in' || gradedBy === 'language_model';
  if (!hasEngine && !feedback && !keyPoints?.length) {
    return null;
  }
  return (
    <Card style={layoutStyles.stack}>
      <View style={[layoutStyles.wrappingRow, styles.header]}>
        <AppText role="heading" variant="subheading">
          {t('practice.result.feedback')}
        </AppText>
        {hasEngine && <Pill label={t(`practice.result.engines.${gradedBy}`)} />}
      </View>
      {feedback ? <AppText variant="paragraph">{feedback}</AppText> : null}
      <KeyPointList attempt={attempt} isCovered />
      <KeyPointList attempt={attempt} isCovered={false} />
      <AiWarning />
    </Card>
  );
};

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  points: { gap: 6 },
  point: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 3 },
});
