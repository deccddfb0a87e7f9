import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useUserServices } from '../services/appServices';
import { selectChapterPages } from '../store/chapterPages';
import {
  selectBookOutline,
  sortBooks,
  type BookOutline,
  type ChapterOutline,
} from '../store/libraryOutline';
import type { RecordTables } from '../store/records';
import { useUploads } from './useUploads';

/**
 * Follows the records only while the screen is focused. The screens under Page review stay mounted,
 * and would otherwise render again on each keystroke.
 */
const useFocusedTables = (): RecordTables => {
  const { state } = useUserServices().records;
  const [tables, setTables] = useState(state.getState().tables);

  useFocusEffect(
    useCallback(() => {
      const readTables = () => {
        const latestTables = state.getState().tables;
        setTables(current => (shallow(current, latestTables) ? current : latestTables));
      };
      readTables();
      return state.subscribe(readTables);
    }, [state]),
  );
  return tables;
};

export const useLibraryOutline = (): BookOutline[] => {
  const tables = useFocusedTables();
  const uploads = useUploads();
  return useMemo(
    () => sortBooks(tables.books.values()).map(book => selectBookOutline(tables, uploads, book)),
    [tables, uploads],
  );
};

/** Returns `undefined` once the book is deleted. */
export const useBookOutline = (bookId: string): BookOutline | undefined => {
  const tables = useFocusedTables();
  const uploads = useUploads();
  return useMemo(() => {
    const book = tables.books.get(bookId);
    return book && selectBookOutline(tables, uploads, book);
  }, [tables, uploads, bookId]);
};

/** Returns `undefined` once the chapter is deleted. */
export const useChapterOutline = (chapterId: string): ChapterOutline | undefined => {
  const tables = useFocusedTables();
  const uploads = useUploads();
  return useMemo(() => {
    const chapter = tables.chapters.get(chapterId);
    return chapter && { chapter, pages: selectChapterPages(tables.pages, uploads, chapterId) };
  }, [tables, uploads, chapterId]);
};
