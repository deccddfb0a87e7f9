export {
  createUploadService,
  type PdfRangeChoice,
  type UploadService,
} from './createUploadService';
export { ImportDraft, type DraftPhoto } from './ImportDraft';
export { IMPORT_LIMITS } from './importLimits';
export type { PdfUpload, PhotoUpload, RetakeUpload, Upload, UploadState } from './types';
