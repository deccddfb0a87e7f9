import { useMemo } from 'react';
import { selectChapterPages, type ChapterPage } from '../store/chapterPages';
import type { Book, Chapter } from '../store/records';
import { useChildRecords, useRecords } from './useRecords';
import { useUploads } from './useUploads';

/** Newest first. */
export const useBooks = (): Book[] => {
  const books = useRecords('books');
  return useMemo(
    () =>
      [...books.values()].sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    [books],
  );
};

export const useChapters = (bookId: string): Chapter[] => {
  const chapters = useChildRecords('chapters', bookId);
  return useMemo(
    () =>
      [...chapters].sort(
        (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1),
      ),
    [chapters],
  );
};

export const useChapterPages = (chapterId: string): ChapterPage[] => {
  const pages = useRecords('pages');
  const uploads = useUploads();
  return useMemo(() => selectChapterPages(pages, uploads, chapterId), [pages, uploads, chapterId]);
};
