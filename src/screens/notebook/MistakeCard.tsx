import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { formatLocalDate } from '../../domain/review/localDate';
import { usePracticeItem } from '../../hooks/usePractice';
import { useRecordDetail } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { createThemedStyles, radii, spacing, type ColorName } from '../../theme';
import { ItemRow } from '../practice/parts/ItemRow';
import { ScorePill } from '../practice/parts/ScorePill';
import type { MistakeGroup } from './groupMistakes';
import { MistakeActions } from './MistakeActions';

interface ExcerptProps {
  label: string;
  text: string | undefined;
  color: ColorName;
}

const Excerpt = ({ label, text, color }: ExcerptProps) => {
  const styles = useStyles();
  return text ? (
    <View style={styles.excerpt}>
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
      <AppText variant="excerpt" numberOfLines={3}>
        {text}
      </AppText>
    </View>
  ) : null;
};

export const MistakeCard = memo(({ group }: { group: MistakeGroup }) => {
  const navigation = useNavigation();
  const styles = useStyles();
  const { itemId, mistakes } = group;
  const [{ attempt, entry }] = mistakes;
  const item = usePracticeItem(itemId);
  const answer = useRecordDetail('attempts', attempt.id)?.confirmedText;
  const note = useRecordDetail('errorEntries', entry.id)?.note;
  const details = [
    t(mistakes.length === 2 ? 'notebook.twoMistakes' : 'notebook.mistakeCount', {
      count: mistakes.length,
    }),
    formatLocalDate(attempt.localDate, 'D MMM'),
  ];
  const footer = (
    <AppText variant="caption" color="textSecondary">
      {details.join(' · ')}
    </AppText>
  );

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Mistakes', { itemId })} style={styles.summary}>
        <ItemRow itemId={itemId} mode={attempt.mode} footer={footer}>
          <ScorePill score={attempt.score} />
        </ItemRow>
        <Excerpt label={t('practice.answer.label')} text={answer} color="error" />
        <Excerpt
          label={t(item?.passageText ? 'practice.result.source' : 'practice.result.expectedAnswer')}
          text={item?.passageText || item?.answerKey}
          color="success"
        />
        <Excerpt label={t('practice.result.note')} text={note} color="textSecondary" />
      </Touchable>
      <View style={styles.actions}>
        <MistakeActions group={group} size="compact" />
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.md, paddingTop: spacing.sm },
  summary: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  excerpt: {
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: colors.surfaceSubtle,
  },
}));
