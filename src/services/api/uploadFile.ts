import { MissingFileError, type FilesAdapter, type UploadRequest } from '../device';
import { ApiError } from './ApiError';
import { throwResponseError, type ApiConnection } from './createApiClient';

export interface FileUpload extends Omit<UploadRequest, 'url' | 'headers'> {
  path: string;
}

/** Resolves to the response body, and rejects with an `ApiError` like every other call. */
export const uploadFile = async (
  connection: ApiConnection,
  files: FilesAdapter,
  { path, ...request }: FileUpload,
): Promise<string> => {
  const { status, body } = await files
    .uploadFile({ ...request, url: connection.apiUrl + path, headers: connection.headers })
    .catch((error: unknown) => {
      const code = error instanceof MissingFileError ? 'file_missing' : 'network_unavailable';
      throw new ApiError(code, `POST ${path}: ${String(error)}`);
    });
  if (status < 200 || status >= 300) {
    throwResponseError(connection, status, body);
  }
  return body;
};
