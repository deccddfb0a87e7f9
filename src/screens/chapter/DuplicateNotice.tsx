import Copy from 'lucide-react-native/icons/copy';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { findDuplicatePages } from '../../domain/pages/duplicatePages';
import type { Vocabulary } from '../../domain/proofreading';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import type { ChapterPage } from '../../store/chapterPages';
import { spacing } from '../../theme';
import { ChapterPageThumbnail } from './ChapterPageThumbnail';
import { DeletePageDialog } from './DeletePageDialog';
import { getStatusPill } from './pagePresentation';
import { useKeptDuplicates } from './useKeptDuplicates';

interface DuplicateNoticeProps {
  chapterId: string;
  pages: ChapterPage[];
  vocabulary: Vocabulary;
}

/** Says that a page is in the chapter twice, and shows both copies so that one can be deleted. */
export const DuplicateNotice = ({ chapterId, pages, vocabulary }: DuplicateNoticeProps) => {
  const services = useUserServices();
  const { keptKeys, keepPair } = useKeptDuplicates(chapterId);
  const [comparedKey, setComparedKey] = useState<string>();
  const [pageToDelete, setPageToDelete] = useState<ChapterPage | null>(null);
  const [isDeletingAll, setIsDeletingAll] = useState(false);

  const pairs = findDuplicatePages(pages).filter(({ key }) => keptKeys && !keptKeys.includes(key));
  const [pair] = pairs;
  const description = pair && t(`chapter.${pair.reason}`, { label: pair.pages[0].displayLabel });
  // A PDF imported twice gives up to 50 pairs, too many to settle one at a time.
  const uncheckedCopies = pairs
    .filter(({ reason }) => reason === 'sameFile')
    .map(({ pages: [, copy] }) => copy)
    .filter(copy => !copy.wasApproved);

  const closeSheet = () => setComparedKey(undefined);

  const confirmDeletion = (page: ChapterPage) => {
    closeSheet();
    setPageToDelete(page);
  };

  const confirmBulkDeletion = () => {
    closeSheet();
    setIsDeletingAll(true);
  };

  const deleteUncheckedCopies = () => {
    setIsDeletingAll(false);
    uncheckedCopies.forEach(copy => services.pages.deletePage(copy.id));
  };

  return (
    <>
      {pair && description && (
        <Notice
          tone="warning"
          icon={Copy}
          message={
            pairs.length > 1 ? t('chapter.manyDuplicates', { count: pairs.length }) : description
          }
          action={{ label: t('chapter.compare'), onPress: () => setComparedKey(pair.key) }}
        />
      )}
      <BottomSheet
        isVisible={pair !== undefined && pair.key === comparedKey}
        onClose={closeSheet}
        title={t('chapter.duplicateTitle')}
        subtitle={description}
      >
        <View style={styles.copies}>
          {pair?.pages.map((page, index) => (
            <View key={page.id} style={styles.copy}>
              <AppText variant="label">
                {t(index === 0 ? 'chapter.firstCopy' : 'chapter.secondCopy')}
              </AppText>
              <ChapterPageThumbnail page={page} aspectRatio={0.75} />
              <Pill {...getStatusPill(page, vocabulary)} />
              <Button
                size="compact"
                variant="destructive"
                icon={Trash2}
                label={t('common.delete')}
                accessibilityLabel={t(
                  index === 0 ? 'chapter.deleteFirstCopy' : 'chapter.deleteSecondCopy',
                )}
                onPress={() => confirmDeletion(page)}
              />
            </View>
          ))}
        </View>
        {uncheckedCopies.length > 1 && (
          <Button
            label={t('chapter.deleteAllCopies', { count: uncheckedCopies.length })}
            onPress={confirmBulkDeletion}
          />
        )}
        {pair && (
          <Button
            variant="secondary"
            label={t('chapter.keepBoth')}
            onPress={() => keepPair(pair.key)}
          />
        )}
      </BottomSheet>
      <ConfirmDialog
        isVisible={isDeletingAll}
        onClose={() => setIsDeletingAll(false)}
        isDestructive
        icon={Trash2}
        title={t('chapter.deleteAllTitle', { count: uncheckedCopies.length })}
        message={t('chapter.deleteAllMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteUncheckedCopies}
      />
      <DeletePageDialog page={pageToDelete} onClose={() => setPageToDelete(null)} />
    </>
  );
};

const styles = StyleSheet.create({
  copies: { flexDirection: 'row', gap: spacing.md },
  copy: { flex: 1, gap: spacing.sm },
});
