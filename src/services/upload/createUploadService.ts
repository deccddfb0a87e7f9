import { v4 as createUuid } from 'uuid';
import { selectChildren, type RecordStore } from '../../store/records';
import {
  getErrorCode,
  readData,
  uploadFile,
  type ApiClient,
  type ApiConnection,
  type Schemas,
} from '../api';
import type { FilesAdapter, StoredFile, StoredPdf } from '../device';
import type { JsonStorage } from '../storage';
import type { SyncEngine } from '../sync';
import { IMPORT_LIMITS } from './importLimits';
import type { PdfUpload, PhotoUpload, RetakeUpload, Upload } from './types';
import { UploadQueue, type Transfer } from './UploadQueue';

interface UploadServiceOptions {
  connection: ApiConnection;
  api: ApiClient;
  files: FilesAdapter;
  storage: JsonStorage;
  records: RecordStore;
  sync: SyncEngine;
}

interface PdfImport {
  chapterId: string;
  pdf: StoredPdf;
  isRangeRequested?: boolean;
}

export type PdfRangeChoice = Omit<Schemas['PdfRange'], 'firstSortOrder'>;

export type UploadService = Awaited<ReturnType<typeof createUploadService>>;

/** Imports photos and PDFs through the persistent upload queue. */
export const createUploadService = async (options: UploadServiceOptions) => {
  const { connection, api, files, storage, records, sync } = options;

  const getNextSortOrder = (chapterId: string): number => {
    const pages = selectChildren('pages', records.getTable('pages'), chapterId);
    const photos = queue
      .getUploads()
      .filter((upload): upload is PhotoUpload => upload.kind === 'photo')
      .filter(photo => photo.chapterId === chapterId);
    return Math.max(-1, ...[...pages, ...photos].map(page => page.sortOrder)) + 1;
  };

  const listImportedPages = (importId: string) =>
    [...records.getTable('pages').values()].filter(page => page.importId === importId);

  const sendFile = (
    upload: Upload,
    path: string,
    fields: Record<string, string>,
    transfer: Transfer,
  ) => uploadFile(connection, files, { path, fields, file: upload.file, ...transfer });

  /** Pulls the page instead of storing the response, which may be older than a deletion. */
  const finishUpload = async (uploadId: string) => {
    await sync.syncNow();
    await records.save();
    await queue.removeUpload(uploadId);
  };

  const sendPhoto = async (photo: PhotoUpload, transfer: Transfer) => {
    const { id, chapterId, importId, sortOrder } = photo;
    if (!records.getRecord('pages', id)) {
      await sendFile(
        photo,
        '/pages',
        { id, chapterId, importId, sortOrder: `${sortOrder}` },
        transfer,
      );
    }
    const latest = queue.findUpload(id);
    if (latest?.kind === 'photo' && latest.sortOrder !== sortOrder) {
      // The learner reordered the chapter during the upload.
      records.updateRecord('pages', id, { sortOrder: latest.sortOrder });
    }
    await finishUpload(id);
  };

  const sendRetake = async (retake: RetakeUpload, transfer: Transfer) => {
    await sendFile(retake, `/pages/${retake.pageId}/image`, { extractionId: retake.id }, transfer);
    await finishUpload(retake.id);
  };

  /** The server keeps a PDF for a day; after that, the device's copy is uploaded again. */
  const callPdfRoute = async <Result>(uploadId: string, call: Promise<Result>) => {
    try {
      return await call;
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'record_deleted') {
        // The range was confirmed, and only the response was lost.
        await finishUpload(uploadId);
      } else if (errorCode === 'not_found' && queue.findUpload(uploadId)) {
        // The pull lets `sendPdf` see the pages of a confirmed import that has since expired.
        await sync.syncNow();
        queue.updateUpload<PdfUpload>(uploadId, { stage: 'uploading' });
        queue.resume();
      }
      throw error;
    }
  };

  const getPdfOutline = (uploadId: string, password?: string) => {
    const request = { params: { path: { id: uploadId } }, body: { password } };
    return callPdfRoute(uploadId, readData(api.POST('/imports/{id}/outline', request)));
  };

  const confirmPdfRange = async (uploadId: string, range: PdfRangeChoice) => {
    const upload = queue.findUpload(uploadId);
    if (!upload) {
      return;
    }
    const body = { ...range, firstSortOrder: getNextSortOrder(upload.chapterId) };
    const params = { path: { id: uploadId } };
    await callPdfRoute(uploadId, api.POST('/imports/{id}/pages', { params, body }));
    await finishUpload(uploadId);
  };

  /** Resolves to `false`, and imports nothing, if the learner has to choose a range of pages. */
  const importWholePdf = async ({ id, isRangeRequested }: PdfUpload, password?: string) => {
    const pageCount = (await getPdfOutline(id, password)).pageLabels.length;
    if (isRangeRequested || pageCount > IMPORT_LIMITS.maxPdfPageCount) {
      return false;
    }
    await confirmPdfRange(id, { password, firstPageIndex: 0, pageCount });
    return true;
  };

  const openPdf = async (pdf: PdfUpload) => {
    try {
      if (!(await importWholePdf(pdf))) {
        queue.updateUpload<PdfUpload>(pdf.id, { stage: 'needsRange' });
      }
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'pdf_password_required') {
        queue.updateUpload<PdfUpload>(pdf.id, { stage: 'needsPassword' });
      } else if (errorCode !== 'not_found') {
        throw error;
      }
    }
  };

  const sendPdf = async (pdf: PdfUpload, transfer: Transfer) => {
    const { id, chapterId, fileName } = pdf;
    if (listImportedPages(id).length > 0) {
      await finishUpload(id);
    } else if (pdf.stage === 'uploading') {
      await sendFile(pdf, '/imports', { id, chapterId, fileName }, transfer);
      queue.updateUpload<PdfUpload>(id, { stage: 'opening' });
    } else {
      await openPdf(pdf);
    }
  };

  /** Also deletes the pages of a range whose confirmation reached the server first. */
  const discardPdf = async (uploadId: string) => {
    const knownPages = records.getTable('pages');
    // If this request fails, the server's copy expires within a day.
    await Promise.allSettled([api.DELETE('/imports/{id}', { params: { path: { id: uploadId } } })]);
    await sync.syncNow();
    listImportedPages(uploadId)
      .filter(page => !knownPages.has(page.id) && !page.wasApproved)
      .forEach(page => records.deleteRecord('pages', page.id));
  };

  const sendUpload = (upload: Upload, transfer: Transfer) => {
    switch (upload.kind) {
      case 'photo':
        return sendPhoto(upload, transfer);
      case 'retake':
        return sendRetake(upload, transfer);
      case 'pdf':
        return sendPdf(upload, transfer);
    }
  };

  const queue: UploadQueue = await UploadQueue.open({ storage, files, records, sync, sendUpload });

  const createUploadBase = (chapterId: string, file: StoredFile) => ({
    id: createUuid(),
    chapterId,
    file,
    serverErrorCount: 0,
  });

  return {
    queue,
    getNextSortOrder,
    getPdfOutline,
    confirmPdfRange,
    importWholePdf,

    /** Takes over compressed images, in reading order. Resolves to the import's id. */
    async enqueuePhotos(chapterId: string, images: StoredFile[]): Promise<string> {
      const importId = createUuid();
      const firstSortOrder = getNextSortOrder(chapterId);
      await queue.addUploads(
        images.map((image, index) => ({
          ...createUploadBase(chapterId, image),
          kind: 'photo',
          importId,
          sortOrder: firstSortOrder + index,
        })),
      );
      return importId;
    },

    enqueueRetake(page: { id: string; chapterId: string }, image: StoredFile): Promise<void> {
      const base = createUploadBase(page.chapterId, image);
      return queue.addUploads([{ ...base, kind: 'retake', pageId: page.id }]);
    },

    /** An unlocked PDF that fits one import needs no further step. Resolves to the upload's id. */
    async enqueuePdf({ chapterId, pdf, isRangeRequested = false }: PdfImport): Promise<string> {
      const base = createUploadBase(chapterId, pdf);
      await queue.addUploads([
        { ...base, kind: 'pdf', fileName: pdf.displayName, stage: 'uploading', isRangeRequested },
      ]);
      return base.id;
    },

    retryUpload: (uploadId: string) => queue.retryUpload(uploadId),

    async removeUpload(uploadId: string): Promise<void> {
      if (queue.findUpload(uploadId)?.kind === 'pdf') {
        void Promise.allSettled([discardPdf(uploadId)]);
      }
      await queue.removeUpload(uploadId);
    },
  };
};
