import { useNavigation, StackActions } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { t } from '../../i18n';
import type { SignedInParamList } from '../../navigation/routes';
import { hasApprovedText, type ChapterPage } from '../../store/chapterPages';
import type { Chapter } from '../../store/records';

interface ReviewSummaryProps {
  chapter: Chapter;
  chapterPages: readonly ChapterPage[];
  onOpenPage: (pageId: string) => void;
}

/** Ends a run of approvals. It offers a page that finishes reading while it is shown. */
export const ReviewSummary = ({ chapter, chapterPages, onOpenPage }: ReviewSummaryProps) => {
  const navigation = useNavigation();
  const countPages = (...statuses: ChapterPage['status'][]) =>
    chapterPages.filter(page => statuses.includes(page.status)).length;
  const approvedCount = countPages('approved');
  const readingCount = countPages('uploading', 'extracting');
  const failedCount = countPages('failed');
  const nextPage = chapterPages.find(page => page.status === 'needs_review');
  const canStudy = chapterPages.some(hasApprovedText);
  const isComplete = approvedCount === chapterPages.length;

  const sentences = [
    t(`pageReview.summary.${isComplete ? 'allApproved' : 'approved'}`, {
      approvedCount,
      count: chapterPages.length,
    }),
    readingCount > 0 && t('pageReview.summary.reading', { count: readingCount }),
    failedCount > 0 && t('pageReview.summary.failed', { count: failedCount }),
    isComplete && canStudy && t('pageReview.summary.ready'),
  ];

  const openChapter = (tab: SignedInParamList['Chapter']['tab']) =>
    navigation.dispatch(StackActions.popTo('Chapter', { chapterId: chapter.id, tab }));

  const backButton = (
    <Button
      label={t('pageReview.summary.backToChapter')}
      variant={canStudy || nextPage ? 'plain' : 'primary'}
      size={canStudy || nextPage ? 'compact' : 'regular'}
      onPress={() => openChapter('pages')}
    />
  );

  return (
    <Screen header={<TitleBar title={chapter.title} />}>
      <EmptyState
        icon={Check}
        title={t(isComplete ? 'pageReview.summary.title' : 'pageReview.summary.unfinishedTitle')}
        message={sentences.filter(Boolean).join(' ')}
      />
      <ActionBar accessory={backButton}>
        {nextPage && (
          <Button
            label={t('pageReview.actions.nextPage')}
            onPress={() => onOpenPage(nextPage.id)}
            style={styles.fill}
          />
        )}
        {!nextPage && canStudy && (
          <Button
            label={t('pageReview.summary.study')}
            onPress={() => openChapter('explain')}
            style={styles.fill}
          />
        )}
      </ActionBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
