import { useMemo } from 'react';
import { selectChapterPages, type ChapterPage } from '../store/chapterPages';
import { sortBooks, sortChapters } from '../store/libraryOutline';
import type { Book, Chapter } from '../store/records';
import { useChildRecords, useRecords } from './useRecords';
import { useUploads } from './useUploads';

/** Newest first. */
export const useBooks = (): Book[] => {
  const books = useRecords('books');
  return useMemo(() => sortBooks(books.values()), [books]);
};

export const useChapters = (bookId: string): Chapter[] => {
  const chapters = useChildRecords('chapters', bookId);
  return useMemo(() => sortChapters(chapters), [chapters]);
};

export const useChapterPages = (chapterId: string): ChapterPage[] => {
  const pages = useRecords('pages');
  const uploads = useUploads();
  return useMemo(() => selectChapterPages(pages, uploads, chapterId), [pages, uploads, chapterId]);
};
