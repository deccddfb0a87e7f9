import { useEffect, useState } from 'react';

import { showToast } from '../../components/Toast';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import type { ChapterPage } from '../../store/chapterPages';

/** The next page's Approve lies under the same thumb, so a double tap must not reach it. */
const APPROVAL_LOCK_MS = 400;

/** A page with the text that the learner read. */
export interface SeenPage {
  page: ChapterPage;
  text: string;
}

/** Approves pages, with a toast whose Undo calls `onUndone` with the first page's id. */
export const useApproval = (onUndone: (pageId: string) => void) => {
  const { pages, records } = useUserServices();
  const [approvedPageIds, setApprovedPageIds] = useState<readonly string[]>([]);
  const [isApprovalLocked, setIsApprovalLocked] = useState(false);

  useEffect(() => {
    if (!isApprovalLocked) {
      return undefined;
    }
    const timer = setTimeout(() => setIsApprovalLocked(false), APPROVAL_LOCK_MS);
    return () => clearTimeout(timer);
  }, [isApprovalLocked]);

  const saveApproval = ({ page, text }: SeenPage, approved: boolean) =>
    pages.savePageText({
      pageId: page.id,
      previousText: text,
      text,
      approved,
      flaggedWords: page.flaggedWords,
    });

  const undoApproval = (seenPages: SeenPage[]) => {
    const unchangedPages = seenPages.filter(
      ({ page, text }) =>
        records.getRecord('pages', page.id) &&
        records.getDetail('pages', page.id)?.editedText === text,
    );
    unchangedPages.forEach(seen => saveApproval(seen, false));
    if (unchangedPages[0]) {
      onUndone(unchangedPages[0].page.id);
    }
  };

  const approvePages = (seenPages: SeenPage[], message: string) => {
    seenPages.forEach(seen => saveApproval(seen, true));
    setApprovedPageIds([...approvedPageIds, ...seenPages.map(({ page }) => page.id)]);
    setIsApprovalLocked(true);
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => undoApproval(seenPages) },
    });
  };

  return { approvePages, approvedPageIds, isApprovalLocked };
};
