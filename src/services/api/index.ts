export {
  ApiError,
  classifyFailure,
  createResponseError,
  getErrorCode,
  MAX_SERVER_ERROR_COUNT,
} from './ApiError';
export {
  createApiClient,
  readData,
  sendRequest,
  type ApiClient,
  type ApiConnection,
} from './createApiClient';
export type { paths } from './schema';
export type { AppErrorCode, Schemas } from './types';
export { uploadFile, type FileUpload } from './uploadFile';
