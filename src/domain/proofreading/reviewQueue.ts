import type { components } from '../../services/api/schema';
import { countWordsToCheck, type Vocabulary } from './vocabulary';

type ReviewPage = Omit<components['schemas']['Page'], 'editedText' | 'revision'>;

/** Returns the first page after `pageId` that needs review, wrapping to the chapter's start. */
export const findNextPageToReview = <Page extends Pick<ReviewPage, 'id' | 'status'>>(
  chapterPages: readonly Page[],
  pageId: string,
): Page | undefined => {
  const index = chapterPages.findIndex(page => page.id === pageId);
  return [...chapterPages.slice(index + 1), ...chapterPages.slice(0, Math.max(index, 0))].find(
    page => page.status === 'needs_review',
  );
};

/** Whether a page's text is a PDF's own and has nothing to check, so it needs no image beside it. */
export const isCleanPdfPage = (page: ReviewPage, vocabulary: Vocabulary): boolean =>
  page.status === 'needs_review' &&
  page.isTextLayer &&
  page.hasText &&
  page.notices.length === 0 &&
  countWordsToCheck(page.flaggedWords, vocabulary) === 0;

/** Returns the id of the page's latest extraction until the learner accepts or dismisses it. */
export const getUnsettledExtractionId = (page: ReviewPage): string | undefined =>
  [page.extractionId, page.dismissedExtractionId].includes(page.latestExtractionId)
    ? undefined
    : page.latestExtractionId;
