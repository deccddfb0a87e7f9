import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../services/api';
import { selectChildren, type RecordStore } from '../records';

/** Changes to books, chapters and a book's word corrections. All of them work offline. */
export const createLibraryActions = (records: RecordStore) => ({
  /** `coverUrl` is the catalogue's, shown until the server has stored the book. */
  createBook({ coverUrl, ...book }: Schemas['NewBook'] & { coverUrl?: string }): string {
    const bookId = createUuid();
    records.createRecord('books', bookId, book, { coverUrl, createdAt: new Date().toISOString() });
    return bookId;
  },

  updateBook: (bookId: string, update: Schemas['BookUpdate']) =>
    records.updateRecord('books', bookId, update),

  deleteBook: (bookId: string) => records.deleteRecord('books', bookId),

  createChapter(bookId: string, title: string): string {
    const chapterId = createUuid();
    const chapters = selectChildren('chapters', records.getTable('chapters'), bookId);
    const order = Math.max(-1, ...chapters.map(chapter => chapter.order)) + 1;
    records.createRecord('chapters', chapterId, { bookId, title, order });
    return chapterId;
  },

  renameChapter: (chapterId: string, title: string) =>
    records.updateRecord('chapters', chapterId, { title }),

  /** `chapterIds` is the whole book, in its new order. */
  reorderChapters: (chapterIds: readonly string[]) =>
    chapterIds.forEach((chapterId, order) => {
      if (records.getRecord('chapters', chapterId)?.order !== order) {
        records.updateRecord('chapters', chapterId, { order });
      }
    }),

  deleteChapter: (chapterId: string) => records.deleteRecord('chapters', chapterId),

  addWordCorrection(correction: Omit<Schemas['NewWordCorrection'], 'createdAt'>): string {
    const correctionId = createUuid();
    const createdAt = new Date().toISOString();
    records.createRecord('wordCorrections', correctionId, { ...correction, createdAt });
    return correctionId;
  },

  removeWordCorrection: (correctionId: string) =>
    records.deleteRecord('wordCorrections', correctionId),
});
