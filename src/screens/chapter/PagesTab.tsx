import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Preload } from '../../components/Preload';
import { getDistinguishingFileNames } from '../../domain/pages/getDistinguishingFileNames';
import { useBookVocabulary } from '../../hooks/useBookVocabulary';
import { useChapterOutline } from '../../hooks/useOutline';
import { useUploads } from '../../hooks/useUploads';
import { t } from '../../i18n';
import type { ChapterPage } from '../../store/chapterPages';
import { spacing } from '../../theme';
import { PagePreloader } from '../pageReview/PagePreloader';
import { ChapterProgressCard } from './ChapterProgressCard';
import { DuplicateNotice } from './DuplicateNotice';
import { FailureNotice } from './FailureNotice';
import { PageMenu } from './PageMenu';
import { PageTile, TILE_PADDING } from './PageTile';
import { PdfUploadCard } from './PdfUploadCard';

/** Fits the longest status on one line, with the gap to the next tile. */
const MIN_COLUMN_WIDTH = 116;
const GRID_PADDING = spacing.lg - TILE_PADDING;
/** Enough rows to fill a phone; the list renders the rest as they come near. */
const INITIAL_ROW_COUNT = 3;

/** Changing `FlatList.numColumns` needs a remount, which would close the header's sheets on rotation. */
const splitIntoRows = (pages: ChapterPage[], columnCount: number): ChapterPage[][] =>
  Array.from({ length: Math.ceil(pages.length / columnCount) }, (_, rowIndex) =>
    pages.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );

export const PagesTab = ({ chapterId }: { chapterId: string }) => {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const outline = useChapterOutline(chapterId);
  const vocabulary = useBookVocabulary(outline?.chapter.bookId ?? '');
  const pdfUploads = useUploads()
    .filter(upload => upload.kind === 'pdf')
    .filter(upload => upload.chapterId === chapterId);
  const [menuPageId, setMenuPageId] = useState<string>();

  const pages = outline?.pages ?? [];
  const menuPage = pages.find(page => page.id === menuPageId);
  const fileNames = getDistinguishingFileNames(pages);
  const pagesToCheck = pages.filter(page => page.status === 'needs_review');
  const [firstPageToCheck] = pagesToCheck;
  const columnCount = Math.max(
    2,
    Math.floor((width - 2 * GRID_PADDING) / (MIN_COLUMN_WIDTH * fontScale)),
  );
  const openImport = () => navigation.navigate('Import', { chapterId });

  if (pages.length === 0 && pdfUploads.length === 0) {
    return (
      <EmptyState icon={Camera} title={t('chapter.emptyTitle')} message={t('chapter.emptyMessage')}>
        <Button icon={ScanText} label={t('chapter.importPages')} onPress={openImport} />
      </EmptyState>
    );
  }

  const renderTile = (page: ChapterPage) => (
    <PageTile
      key={page.id}
      columnCount={columnCount}
      page={page}
      fileName={fileNames.get(page.id)}
      vocabulary={vocabulary}
      onOpenMenu={setMenuPageId}
    />
  );

  const header = (
    <View style={styles.header}>
      {pages.length > 0 && <ChapterProgressCard chapterId={chapterId} pages={pages} />}
      {pdfUploads.map(upload => (
        <PdfUploadCard key={upload.id} upload={upload} />
      ))}
      <FailureNotice pages={pages} />
      <DuplicateNotice chapterId={chapterId} pages={pages} vocabulary={vocabulary} />
    </View>
  );

  return (
    <>
      <FlatList
        data={splitIntoRows(pages, columnCount)}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={INITIAL_ROW_COUNT}
        windowSize={5}
        keyExtractor={(_row, rowIndex) => String(rowIndex)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        contentContainerStyle={styles.grid}
        renderItem={({ item: row }) => <View style={styles.row}>{row.map(renderTile)}</View>}
      />
      <ActionBar>
        {firstPageToCheck ? (
          <>
            <Button
              variant="secondary"
              icon={Plus}
              label={t('common.import')}
              onPress={openImport}
            />
            <Button
              label={t('chapter.checkPages', { count: pagesToCheck.length })}
              onPress={() => navigation.navigate('PageReview', { pageId: firstPageToCheck.id })}
              style={styles.mainButton}
            />
          </>
        ) : (
          <Button
            icon={ScanText}
            label={t('chapter.importPages')}
            onPress={openImport}
            style={styles.mainButton}
          />
        )}
      </ActionBar>
      <Preload>{firstPageToCheck && <PagePreloader page={firstPageToCheck} />}</Preload>
      <PageMenu
        isVisible={menuPage !== undefined}
        page={menuPage}
        onClose={() => setMenuPageId(undefined)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GRID_PADDING, paddingBottom: spacing.sm },
  header: {
    gap: spacing.sm,
    paddingHorizontal: TILE_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: 14,
  },
  row: { flexDirection: 'row' },
  mainButton: { flex: 1 },
});
