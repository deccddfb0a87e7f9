import type { AppErrorCode } from '../api';
import type { StoredFile } from '../device';

interface UploadBase {
  id: string;
  chapterId: string;
  /** The queue owns the file, and removes it with the upload. */
  file: StoredFile;
  serverErrorCount: number;
  /** Set while the upload waits for the learner's Retry. */
  failureCode?: AppErrorCode;
}

/** `id` becomes the page's id. */
export interface PhotoUpload extends UploadBase {
  kind: 'photo';
  importId: string;
  sortOrder: number;
}

/** `id` becomes the extraction's id. */
export interface RetakeUpload extends UploadBase {
  kind: 'retake';
  pageId: string;
}

/** `id` becomes the `importId` of the PDF's pages. */
export interface PdfUpload extends UploadBase {
  kind: 'pdf';
  fileName: string;
  /** `needsPassword` and `needsRange` wait for the learner. */
  stage: 'uploading' | 'opening' | 'needsPassword' | 'needsRange';
  /** The learner chooses a range even when the whole PDF fits one import. */
  isRangeRequested: boolean;
}

export type Upload = PhotoUpload | RetakeUpload | PdfUpload;

export interface UploadState {
  uploads: readonly Upload[];
  /** The upload that is being sent, with the fraction sent from 0 to 1. */
  progress?: { uploadId: string; fraction: number };
}
