import type { Schemas } from '../../services/api';

type ImportedPage = Pick<Schemas['Page'], 'importId' | 'status' | 'extractionId'>;

export interface ImportProgress {
  importId: string;
  pageCount: number;
  uploadingCount: number;
  /** Pages that are uploading or wait for their first reading. */
  unreadCount: number;
  /** Pages that are neither unread nor failed. */
  readCount: number;
  /** From 0 to 1; uploading and reading each count for half of a page, and a failure for all of it. */
  fraction: number;
}

/** Returns the progress of each import that still has a page to upload or read. */
export const listActiveImports = (pages: readonly ImportedPage[]): ImportProgress[] => {
  const unreadPages = pages.filter(
    page => page.status === 'uploading' || (page.status === 'extracting' && !page.extractionId),
  );

  return [...new Set(unreadPages.map(page => page.importId))].map(importId => {
    const isInImport = (page: ImportedPage) => page.importId === importId;
    const pageCount = pages.filter(isInImport).length;
    const unreadCount = unreadPages.filter(isInImport).length;
    const uploadingCount = unreadPages
      .filter(isInImport)
      .filter(page => page.status === 'uploading').length;
    const failedCount = pages.filter(isInImport).filter(page => page.status === 'failed').length;
    const readCount = pageCount - unreadCount - failedCount;
    const fraction = (readCount + failedCount + (unreadCount - uploadingCount) / 2) / pageCount;
    return { importId, pageCount, uploadingCount, unreadCount, readCount, fraction };
  });
};
