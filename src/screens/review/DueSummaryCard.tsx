import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MAX_ROUND_SIZE } from '../../domain/practice/practiceRules';
import { t } from '../../i18n';
import type { DueItems } from '../../store/dueItems';
import { spacing } from '../../theme';
import { useStartReview } from './useStartReview';

export const DueSummaryCard = memo(({ items, itemsByChapterId }: DueItems) => {
  const startReview = useStartReview();
  const details = [
    t('review.chapterCount', { count: itemsByChapterId.size }),
    items.length > MAX_ROUND_SIZE && t('review.roundSize', { count: MAX_ROUND_SIZE }),
  ];
  return (
    <Card variant="inverse" style={styles.card}>
      <View style={styles.texts}>
        <AppText role="heading" variant="display" color="onInverse">
          {items.length}{' '}
          <AppText variant="heading" color="onInverse">
            {t('review.dueToday')}
          </AppText>
        </AppText>
        <AppText variant="caption" color="onInverseSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Button variant="accent" label={t('review.start')} onPress={() => startReview(items)} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: 20 },
  texts: { gap: spacing.xs },
});
