import { useMemo } from 'react';

import { useChapterOutline } from '../../hooks/useOutline';
import type { ChapterPage } from '../../store/chapterPages';
import { useConversation } from './useConversation';

export interface TutorPages {
  all: ChapterPage[];
  /** The pages that can ground an answer. */
  approved: ChapterPage[];
  chosen: ChapterPage[];
  /** For a request: empty when every approved page is chosen. */
  chosenIds: string[];
}

/** A choice none of whose pages is still approved falls back to all the approved pages. */
export const useTutorPages = (chapterId: string): TutorPages => {
  const pages = useChapterOutline(chapterId)?.pages;
  const pageIds = useConversation(chapterId, conversation => conversation.pageIds);
  return useMemo(() => {
    const all = pages ?? [];
    const approved = all.filter(page => page.status === 'approved' && page.hasText);
    const picked = approved.filter(page => pageIds.includes(page.id));
    const chosen = picked.length > 0 ? picked : approved;
    return { all, approved, chosen, chosenIds: picked.map(page => page.id) };
  }, [pages, pageIds]);
};
