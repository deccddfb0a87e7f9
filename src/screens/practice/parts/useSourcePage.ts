import { useChapterPages } from '../../../hooks/useLibrary';
import type { ChapterPage } from '../../../store/chapterPages';
import type { ItemSummary } from '../../../store/records';

/** The page that holds the item's passage, unless it was deleted. */
export const useSourcePage = (item: ItemSummary | undefined): ChapterPage | undefined =>
  useChapterPages(item?.chapterId ?? '').find(page => page.id === item?.sourcePageIds[0]);
