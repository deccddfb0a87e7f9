import { v4 as createUuid } from 'uuid';
import { normalizeText } from '../../domain/text/normalizeText';
import type { ApiClient, Schemas } from '../../services/api';
import type { SyncEngine } from '../../services/sync';
import type { PhotoUpload, UploadService } from '../../services/upload';
import type { RecordStore } from '../records';

interface PageActionOptions {
  api: ApiClient;
  records: RecordStore;
  sync: SyncEngine;
  uploads: UploadService;
}

export interface PageTextEdit extends Omit<Schemas['PageTextWrite'], 'baseRevision'> {
  pageId: string;
  /** The text that the learner saw before this edit or approval. */
  previousText: string;
}

/** Changes to pages, including photos that are still uploading. Only OCR needs a connection. */
export const createPageActions = ({ api, records, sync, uploads }: PageActionOptions) => {
  const rerunOcr = async (pageId: string): Promise<void> => {
    await sync.waitForOutbox();
    const params = { path: { id: pageId } };
    await api.POST('/pages/{id}/ocr', { params, body: { extractionId: createUuid() } });
    await sync.syncNow();
  };

  const deletePage = (pageId: string): void => {
    // The server may already have an upload whose response has not arrived.
    records.deleteRecord('pages', pageId);
    uploads.queue
      .getUploads()
      .filter(upload => (upload.kind === 'retake' ? upload.pageId : upload.id) === pageId)
      .forEach(upload => uploads.removeUpload(upload.id));
  };

  return {
    rerunOcr,
    deletePage,

    /** The page's text must be loaded, as `usePageText` does. */
    savePageText: ({ pageId, previousText, text, ...write }: PageTextEdit) =>
      records.saveText(
        'pages',
        pageId,
        { ...write, text: normalizeText(text) },
        normalizeText(previousText),
      ),

    resolveTextConflict: (pageId: string, choice: 'local' | 'server') =>
      records.resolveTextConflict('pages', pageId, choice),

    updatePage: (pageId: string, update: Omit<Schemas['PageUpdate'], 'chapterId' | 'sortOrder'>) =>
      records.updateRecord('pages', pageId, update),

    movePage: (pageId: string, chapterId: string) =>
      records.updateRecord('pages', pageId, {
        chapterId,
        sortOrder: uploads.getNextSortOrder(chapterId),
      }),

    /** `pageIds` is the whole chapter, in its new order. */
    reorderPages: (pageIds: readonly string[]) =>
      pageIds.forEach((pageId, sortOrder) => {
        const page = records.getRecord('pages', pageId);
        if (!page) {
          uploads.queue.updateUpload<PhotoUpload>(pageId, { sortOrder });
        } else if (page.sortOrder !== sortOrder) {
          records.updateRecord('pages', pageId, { sortOrder });
        }
      }),

    /** Repeats whichever failed: the upload or the extraction. */
    async retryPage(pageId: string): Promise<void> {
      if (uploads.queue.findUpload(pageId)) {
        uploads.retryUpload(pageId);
      } else {
        await rerunOcr(pageId);
      }
    },

    /** Removes the import's pages that have not been read yet, and keeps the others. */
    cancelImport(importId: string): void {
      const unreadPageIds = [...records.getTable('pages').values()]
        .filter(page => page.importId === importId && page.status === 'extracting')
        .filter(page => !page.extractionId)
        .map(page => page.id);
      const unsentPageIds = uploads.queue
        .getUploads()
        .filter(upload => upload.kind === 'photo' && upload.importId === importId)
        .map(photo => photo.id);
      new Set([...unreadPageIds, ...unsentPageIds]).forEach(deletePage);
      void uploads.removeUpload(importId);
    },
  };
};
