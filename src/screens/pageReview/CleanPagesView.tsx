import Check from 'lucide-react-native/icons/check';
import { memo, useCallback, useMemo, useState } from 'react';
import { FlatList, View, type ViewToken } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { TitleBar } from '../../components/TitleBar';
import { alignWords, isCleanPdfPage, splitAlignedParagraphs } from '../../domain/proofreading';
import { useExtraction } from '../../hooks/queries/useExtraction';
import { useBookVocabulary } from '../../hooks/useBookVocabulary';
import { usePageTexts } from '../../hooks/usePageText';
import { t } from '../../i18n';
import type { ChapterPage } from '../../store/chapterPages';
import { createThemedStyles, spacing } from '../../theme';
import { getPageTitle } from '../chapter/pagePresentation';
import type { SeenPage } from './useApproval';

/** A page is two rows, so that the list reports when its end has been on screen. */
interface PageRow extends SeenPage {
  kind: 'text' | 'end';
}

const VIEWABILITY = { itemVisiblePercentThreshold: 1 };

const PageParagraphs = memo(({ extractionId, text }: { extractionId?: string; text: string }) => {
  const extraction = useExtraction(extractionId).data ?? null;
  return splitAlignedParagraphs(text, alignWords(text, extraction), extraction).map(paragraph => (
    <AppText key={paragraph.start} variant={paragraph.isHeading ? 'readingBold' : 'reading'}>
      {paragraph.text}
    </AppText>
  ));
});

interface CleanPagesViewProps {
  bookId: string;
  chapterPages: readonly ChapterPage[];
  onOpenPage: (pageId: string) => void;
  onApprove: (seenPages: SeenPage[], message: string) => void;
}

/** A chapter's clean PDF pages in one scroll. Approve covers those that were scrolled through. */
export const CleanPagesView = ({ bookId, chapterPages, ...props }: CleanPagesViewProps) => {
  const styles = useStyles();
  const vocabulary = useBookVocabulary(bookId);
  const cleanPages = useMemo(
    () => chapterPages.filter(page => isCleanPdfPage(page, vocabulary)),
    [chapterPages, vocabulary],
  );
  const texts = usePageTexts(useMemo(() => cleanPages.map(page => page.id), [cleanPages]));
  const loadedPages = cleanPages.map(page => ({ page, text: texts.get(page.id) ?? '' }));
  const rows = loadedPages.flatMap((loaded): PageRow[] => [
    { ...loaded, kind: 'text' },
    { ...loaded, kind: 'end' },
  ]);

  const [seenTexts, setSeenTexts] = useState<ReadonlyMap<string, string>>(new Map());
  const recordSeenRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<PageRow>[] }) => {
      const ends = viewableItems.map(({ item }) => item).filter(row => row.kind === 'end');
      setSeenTexts(
        seen => new Map([...seen, ...ends.map(row => [row.page.id, row.text] as const)]),
      );
    },
    [],
  );
  // A page whose text has changed since it was scrolled past is not approved.
  const seenPages = loadedPages.filter(({ page, text }) => seenTexts.get(page.id) === text);

  const renderRow = ({ item: { kind, page, text } }: { item: PageRow }) =>
    kind === 'end' ? (
      <View style={styles.pageEnd} />
    ) : (
      <View style={styles.page}>
        <View style={styles.pageHeader}>
          <AppText role="heading" variant="subheading" style={styles.fill}>
            {getPageTitle(page)}
          </AppText>
          <Button
            label={t('pageReview.cleanPages.open')}
            accessibilityLabel={t('pageReview.cleanPages.openPage', { label: page.displayLabel })}
            variant="secondary"
            size="compact"
            onPress={() => props.onOpenPage(page.id)}
          />
        </View>
        <PageParagraphs extractionId={page.extractionId} text={text} />
      </View>
    );

  const count = seenPages.length;
  const total = cleanPages.length;
  const progressLabel =
    count === 0
      ? t('pageReview.cleanPages.hint')
      : t('pageReview.cleanPages.progress', { readCount: count, total });

  return (
    <Screen
      background="flat"
      header={
        <TitleBar
          title={t('pageReview.cleanPages.title')}
          subtitle={t('pageReview.cleanPages.subtitle', { count: total })}
        />
      }
    >
      {texts.size < total ? (
        <View style={styles.fill}>
          <SkeletonList />
        </View>
      ) : (
        <FlatList
          testID="clean-pages"
          data={rows}
          keyExtractor={row => `${row.page.id} ${row.kind}`}
          renderItem={renderRow}
          initialNumToRender={4}
          viewabilityConfig={VIEWABILITY}
          onViewableItemsChanged={recordSeenRows}
        />
      )}
      <ActionBar
        accessory={
          <>
            <ProgressBar fraction={count / Math.max(total, 1)} label={progressLabel} />
            <AppText variant="caption" color="textSecondary">
              {progressLabel}
            </AppText>
          </>
        }
      >
        <Button
          label={t('pageReview.cleanPages.approve', { count })}
          icon={Check}
          disabled={count === 0}
          onPress={() => props.onApprove(seenPages, t('pageReview.approval.pages', { count }))}
          style={styles.fill}
        />
      </ActionBar>
    </Screen>
  );
};

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  page: { gap: spacing.md, padding: spacing.lg },
  pageHeader: { flexDirection: 'row', alignItems: 'center' },
  pageEnd: { height: spacing.md, backgroundColor: colors.surfaceSubtle },
}));
