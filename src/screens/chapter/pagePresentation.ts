import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { countWordsToCheck, type Vocabulary } from '../../domain/proofreading';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { ChapterPage } from '../../store/chapterPages';
import type { Tone } from '../../theme';

interface PageStatusPill {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export const isPageRead = (page: ChapterPage): boolean =>
  page.status === 'needs_review' || page.status === 'approved';

/** A page's printed number is unknown until the page has been read. */
export const hasPageNumber = (page: ChapterPage): boolean =>
  Boolean(page.pageLabel) || isPageRead(page);

export const getPageTitle = (page: ChapterPage): string =>
  hasPageNumber(page) ? t('chapter.pageTitle', { label: page.displayLabel }) : t('chapter.newPage');

export const getFailureCause = (page: ChapterPage): string =>
  getErrorMessage(page.upload?.failureCode ?? page.failureCode);

const getReviewLabel = (page: ChapterPage, vocabulary: Vocabulary): string => {
  if (page.notices.includes('blurred')) {
    return t('chapter.statusBlurred');
  }
  if (page.notices.includes('blank') && !page.hasText) {
    return t('chapter.statusBlank');
  }
  const wordCount = countWordsToCheck(page.flaggedWords, vocabulary);
  return wordCount > 0
    ? t('chapter.statusCheckWords', { count: wordCount })
    : t('chapter.statusNeedsReview');
};

export const getStatusPill = (
  page: ChapterPage,
  vocabulary: Vocabulary,
  isBeingSent = false,
): PageStatusPill => {
  switch (page.status) {
    case 'uploading':
      return isBeingSent
        ? { label: t('chapter.statusUploading'), tone: 'info', icon: CloudUpload }
        : { label: t('chapter.statusWaiting'), tone: 'neutral', icon: Clock };
    case 'extracting':
      return { label: t('chapter.statusReading'), tone: 'info', icon: LoaderCircle };
    case 'needs_review':
      return { label: getReviewLabel(page, vocabulary), tone: 'warning' };
    case 'approved':
      return { label: t('chapter.statusApproved'), tone: 'success', icon: Check };
    case 'failed':
      return { label: t('common.retry'), tone: 'error', icon: RotateCw };
  }
};
