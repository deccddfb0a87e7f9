import { useMemo } from 'react';

import { selectChapterPages } from '../store/chapterPages';
import {
  selectBookOutline,
  sortBooks,
  type BookOutline,
  type ChapterOutline,
} from '../store/libraryOutline';
import { useFocusedTables } from './useFocusedTables';
import { useUploads } from './useUploads';

const OUTLINE_TYPES = ['books', 'chapters', 'pages'] as const;

export const useLibraryOutline = (): BookOutline[] => {
  const tables = useFocusedTables(OUTLINE_TYPES);
  const uploads = useUploads();
  return useMemo(
    () => sortBooks(tables.books.values()).map(book => selectBookOutline(tables, uploads, book)),
    [tables, uploads],
  );
};

/** Returns `undefined` once the book is deleted. */
export const useBookOutline = (bookId: string): BookOutline | undefined => {
  const tables = useFocusedTables(OUTLINE_TYPES);
  const uploads = useUploads();
  return useMemo(() => {
    const book = tables.books.get(bookId);
    return book && selectBookOutline(tables, uploads, book);
  }, [tables, uploads, bookId]);
};

/** Returns `undefined` once the chapter is deleted. */
export const useChapterOutline = (chapterId: string): ChapterOutline | undefined => {
  const tables = useFocusedTables(OUTLINE_TYPES);
  const uploads = useUploads();
  return useMemo(() => {
    const chapter = tables.chapters.get(chapterId);
    return chapter && { chapter, pages: selectChapterPages(tables.pages, uploads, chapterId) };
  }, [tables, uploads, chapterId]);
};
