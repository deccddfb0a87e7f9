import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useRecord } from '../../hooks/useRecords';
import { t } from '../../i18n';
import type { ScheduledItem } from '../../store/practiceSelectors';
import { spacing } from '../../theme';
import { ItemRow } from '../practice/parts/ItemRow';
import { MAX_LISTED_ITEM_COUNT } from './dueListLimits';
import { useStartReview } from './useStartReview';

interface DueChapterCardProps {
  chapterId: string;
  items: ScheduledItem[];
}

export const DueChapterCard = memo(({ chapterId, items }: DueChapterCardProps) => {
  const chapter = useRecord('chapters', chapterId);
  const book = useRecord('books', chapter?.bookId);
  const startReview = useStartReview();

  const renderItem = (scheduled: ScheduledItem) => {
    const { mode, score } = scheduled.lastAttempt;
    const footer = (
      <AppText variant="caption" color="textSecondary">
        {t('review.lastScore', { mode: t(`practice.modes.${mode}.name`), score })}
      </AppText>
    );
    return (
      <Touchable key={scheduled.item.id} onPress={() => startReview([scheduled])}>
        <ItemRow itemId={scheduled.item.id} mode={mode} footer={footer} />
      </Touchable>
    );
  };

  return (
    <Card style={styles.card}>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <AppText role="heading" variant="subheading" numberOfLines={2}>
            {chapter?.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {book?.title}
          </AppText>
        </View>
        <Pill tone="warning" label={t('review.dueCount', { count: items.length })} />
      </View>
      <View>{items.slice(0, MAX_LISTED_ITEM_COUNT).map(renderItem)}</View>
      {items.length > MAX_LISTED_ITEM_COUNT && (
        <Button
          variant="secondary"
          size="compact"
          label={t('review.reviewAll', { count: items.length })}
          onPress={() => startReview(items)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
