import { useMemo } from 'react';

import { useChapterOutline } from '../../hooks/useOutline';
import { getPageSelection, type PageSelection } from '../../store/chapterPages';
import { useConversation } from './useConversation';

export const useTutorPages = (chapterId: string): PageSelection => {
  const pages = useChapterOutline(chapterId)?.pages;
  const pageIds = useConversation(chapterId, conversation => conversation.pageIds);
  return useMemo(() => getPageSelection(pages ?? [], pageIds), [pages, pageIds]);
};
