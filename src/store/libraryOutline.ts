import { selectChapterPages, type ChapterPage } from './chapterPages';
import { selectChildren, type Book, type Chapter, type RecordTables } from './records';
import type { Upload } from '../services/upload';

export interface ChapterOutline {
  chapter: Chapter;
  pages: ChapterPage[];
}

export interface BookOutline {
  book: Book;
  chapters: ChapterOutline[];
  pages: ChapterPage[];
}

/** Newest first. */
export const sortBooks = (books: Iterable<Book>): Book[] =>
  [...books].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));

export const sortChapters = (chapters: Iterable<Chapter>): Chapter[] =>
  [...chapters].sort(
    (first, second) => first.order - second.order || (first.id < second.id ? -1 : 1),
  );

/** A book with its chapters and their pages, each in reading order. */
export const selectBookOutline = (
  tables: Pick<RecordTables, 'chapters' | 'pages'>,
  uploads: readonly Upload[],
  book: Book,
): BookOutline => {
  const chapters = sortChapters(selectChildren('chapters', tables.chapters, book.id)).map(
    chapter => ({
      chapter,
      pages: selectChapterPages(tables.pages, uploads, chapter.id),
    }),
  );
  return { book, chapters, pages: chapters.flatMap(({ pages }) => pages) };
};
