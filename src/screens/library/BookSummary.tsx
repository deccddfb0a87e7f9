import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ApprovalProgress } from '../../components/ApprovalProgress';
import { BookCover } from '../../components/BookCover';
import { DuePill } from '../../components/DuePill';
import { countPages } from '../../domain/pages/pageCounts';
import { useMediaUri } from '../../hooks/queries/useMediaUri';
import { t } from '../../i18n';
import { spacing, useIsNarrowWindow } from '../../theme';
import type { BookOutline } from '../../store/libraryOutline';

const COVER_WIDTHS = { compact: 48, regular: 62, large: 84 };

interface BookSummaryProps {
  outline: BookOutline;
  size?: 'regular' | 'large';
}

export const BookSummary = ({
  outline: { book, chapters, pages },
  size = 'regular',
}: BookSummaryProps) => {
  const coverUri = useMediaUri(book.coverUrl).data;
  const isCompact = useIsNarrowWindow();
  const isLarge = size === 'large';
  const details = [book.author, t('library.chapterCount', { count: chapters.length })];

  return (
    <View style={styles.summary}>
      <BookCover
        title={book.title}
        bookId={book.id}
        uri={coverUri}
        width={COVER_WIDTHS[isCompact ? 'compact' : size]}
      />
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText
            role={isLarge ? 'heading' : undefined}
            variant={isLarge && !isCompact ? 'heading' : 'subheading'}
            numberOfLines={isLarge ? 4 : 2}
          >
            {book.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {chapters.length > 0 && (
          <ApprovalProgress counts={countPages(pages)}>
            <DuePill chapterIds={chapters.map(({ chapter }) => chapter.id)} />
          </ApprovalProgress>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: spacing.sm },
  titles: { gap: 2 },
});
