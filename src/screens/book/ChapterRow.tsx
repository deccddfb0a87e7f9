import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getApprovalLabel } from '../../components/ApprovalProgress';
import { Card } from '../../components/Card';
import { DuePill } from '../../components/DuePill';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import type { ReorderableRow } from '../../components/ReorderableList';
import { Ellipsis } from '../../components/singlePathIcons';
import { Touchable } from '../../components/Touchable';
import { countPages } from '../../domain/pages/pageCounts';
import { t } from '../../i18n';
import type { ChapterOutline } from '../../store/libraryOutline';
import { spacing } from '../../theme';
import { ChapterMenu } from './ChapterMenu';

export const ChapterRow = ({
  item: { chapter, pages },
  dragHandle,
  moveActions,
}: ReorderableRow<ChapterOutline>) => {
  const navigation = useNavigation();
  const counts = countPages(pages);
  const approvalLabel = getApprovalLabel(counts);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <Card style={styles.card}>
      {dragHandle}
      <Touchable
        onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id })}
        style={styles.content}
      >
        <AppText variant="subheading" numberOfLines={2}>
          {chapter.title}
        </AppText>
        <View style={styles.status}>
          <AppText variant="caption" color="textSecondary">
            {approvalLabel}
          </AppText>
          {counts.needsReviewCount > 0 && (
            <Pill tone="warning" label={t('library.toCheck', { count: counts.needsReviewCount })} />
          )}
          <DuePill chapterIds={[chapter.id]} />
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        label={t('library.optionsFor', { title: chapter.title })}
        onPress={() => setIsMenuVisible(true)}
      />
      <ChapterMenu
        chapter={chapter}
        pageCount={counts.pageCount}
        extraActions={moveActions}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs },

  content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.lg },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
