import { useChildRecords, useLoadDetails } from '../../../hooks/useRecords';
import type { ChapterPage } from '../../../store/chapterPages';

interface PracticePreloaderProps {
  chapterId: string;
  pages: ChapterPage[];
}

/** Loads what the modes show first: the chapter's items, and the text of `pages`. */
export const PracticePreloader = ({ chapterId, pages }: PracticePreloaderProps) => {
  const itemIds = useChildRecords('practiceItems', chapterId).map(item => item.id);
  const pageIds = pages.map(page => page.id);
  useLoadDetails('practiceItems', itemIds);
  useLoadDetails('pages', pageIds);
  return null;
};
