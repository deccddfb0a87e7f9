import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Preload } from '../../components/Preload';
import { countWordsToCheck } from '../../domain/proofreading';
import { useBookVocabulary } from '../../hooks/useBookVocabulary';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import type { BookOutline, ChapterOutline } from '../../store/libraryOutline';
import { PagePreloader } from '../pageReview/PagePreloader';

/** Finds the chapter that was worked on last among those with a page to check. */
const findChapterToCheck = (outlines: BookOutline[]): ChapterOutline | undefined => {
  const getLastUpdateMs = ({ pages }: ChapterOutline) =>
    Math.max(...pages.map(page => Date.parse(page.updatedAt) || 0));
  return outlines
    .flatMap(outline => outline.chapters)
    .filter(({ pages }) => pages.some(page => page.status === 'needs_review'))
    .map(outline => ({ outline, lastUpdateMs: getLastUpdateMs(outline) }))
    .sort((first, second) => second.lastUpdateMs - first.lastUpdateMs)[0]?.outline;
};

export const ContinueCheckingCard = ({ outlines }: { outlines: BookOutline[] }) => {
  const navigation = useNavigation();
  const outline = findChapterToCheck(outlines);
  const vocabulary = useBookVocabulary(outline?.chapter.bookId ?? '');
  const pagesToCheck = outline?.pages.filter(page => page.status === 'needs_review') ?? [];
  const [nextPage] = pagesToCheck;

  if (!outline || !nextPage) {
    return null;
  }
  const flaggedWordCount = countWordsToCheck(
    pagesToCheck.flatMap(page => page.flaggedWords),
    vocabulary,
  );
  const details = [
    outline.chapter.title,
    flaggedWordCount > 0 && t('library.wordCount', { count: flaggedWordCount }),
  ];

  return (
    <Card variant="inverse" style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="subheading" color="onInverse">
          {t('library.pagesToCheck', { count: pagesToCheck.length })}
        </AppText>
        <AppText variant="caption" color="onInverseSecondary" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Button
        variant="accent"
        size="compact"
        label={t('common.continue')}
        accessibilityLabel={t('library.continueChecking')}
        onPress={() => navigation.navigate('PageReview', { pageId: nextPage.id })}
      />
      <Preload>
        <PagePreloader page={nextPage} />
      </Preload>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
