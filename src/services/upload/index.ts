export {
  createUploadService,
  type PdfRangeChoice,
  type UploadService,
} from './createUploadService';
export { importLimits } from './importLimits';
export type { PdfUpload, PhotoUpload, RetakeUpload, Upload, UploadState } from './types';
