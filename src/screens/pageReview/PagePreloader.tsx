import { usePageImage } from '../../hooks/usePageImage';
import { usePageText } from '../../hooks/usePageText';
import type { ChapterPage } from '../../store/chapterPages';

/** Loads a page ahead of its review. */
export const PagePreloader = ({ page }: { page: ChapterPage }) => {
  usePageImage(page);
  usePageText(page.id);
  return null;
};
