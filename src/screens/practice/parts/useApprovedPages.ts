import { useMemo } from 'react';

import { useChapterPages } from '../../../hooks/useLibrary';
import { hasApprovedText, type ChapterPage } from '../../../store/chapterPages';

/** The pages that items can come from, in reading order. */
export const useApprovedPages = (chapterId: string): ChapterPage[] => {
  const pages = useChapterPages(chapterId);
  return useMemo(() => pages.filter(hasApprovedText), [pages]);
};
