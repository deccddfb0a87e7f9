import Files from 'lucide-react-native/icons/files';
import Languages from 'lucide-react-native/icons/languages';

import { Notice } from '../../components/Notice';
import { isCleanPdfPage, type Vocabulary } from '../../domain/proofreading';
import { t } from '../../i18n';
import type { ChapterPage } from '../../store/chapterPages';
import { NoTextMessage } from './NoTextMessage';

interface PageNoticesProps {
  page: ChapterPage;
  chapterPages: readonly ChapterPage[];
  vocabulary: Vocabulary;
  onRetake: () => void;
  onOpenCleanPages: () => void;
}

/** What to know before reading the page. It scrolls away with the text. */
export const PageNotices = ({ page, chapterPages, vocabulary, ...props }: PageNoticesProps) => {
  const { status, hasText, notices } = page;

  if (!hasText && (status === 'approved' || status === 'needs_review')) {
    return <NoTextMessage page={page} />;
  }
  if (status !== 'needs_review') {
    return null;
  }

  const cleanPageCount = isCleanPdfPage(page, vocabulary)
    ? chapterPages.filter(other => isCleanPdfPage(other, vocabulary)).length
    : 0;
  return (
    <>
      {notices.includes('blurred') && (
        <Notice
          tone="warning"
          message={t('pageReview.notices.blurred')}
          action={{ label: t('pageReview.actions.retake'), onPress: props.onRetake }}
        />
      )}
      {notices.includes('not_english') && (
        <Notice tone="info" icon={Languages} message={t('pageReview.notices.not_english')} />
      )}
      {cleanPageCount > 1 && (
        <Notice
          tone="success"
          icon={Files}
          message={t('pageReview.notices.cleanPages', { count: cleanPageCount })}
          action={{ label: t('pageReview.notices.readTogether'), onPress: props.onOpenCleanPages }}
        />
      )}
    </>
  );
};
