import { useStore } from 'zustand';
import { useUserServices } from '../services/appServices';
import { useChildRecords } from './useRecords';

/** How many of a chapter's pages that need review can be checked without a connection. */
export const useOfflineReadiness = (chapterId: string) => {
  const pages = useChildRecords('pages', chapterId).filter(page => page.status === 'needs_review');
  const readyPageCount = useStore(
    useUserServices().pageCache.state,
    ({ readyExtractionIds }) =>
      pages.filter(({ extractionId }) => !extractionId || readyExtractionIds.has(extractionId))
        .length,
  );
  return { pageCount: pages.length, readyPageCount, isReady: readyPageCount === pages.length };
};
