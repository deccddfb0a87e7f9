import { ApiError, type ApiConnection } from '../api';
import { MediaStatusError, type MediaAdapter } from '../device';
import { sharePendingCalls } from './sharePendingCalls';

const NOT_FOUND_STATUS = 404;

export type MediaLoader = ReturnType<typeof createMediaLoader>;

export const getMediaPath = (mediaKey: string) => `/media/${mediaKey}`;

const convertToApiError = (path: string, error: unknown) => {
  const message = `GET ${path}: ${String(error)}`;
  if (error instanceof MediaStatusError) {
    const code = error.status === NOT_FOUND_STATUS ? 'not_found' : 'service_unavailable';
    return new ApiError(code, message);
  }
  return new ApiError('network_unavailable', message);
};

/** Downloads the API's images, by path, into the device's cache. */
export const createMediaLoader = (connection: ApiConnection, adapter: MediaAdapter) => {
  const downloadMedia = (path: string) =>
    adapter
      .downloadMedia({ url: connection.apiUrl + path, headers: connection.headers, cacheKey: path })
      .catch((error: unknown) => Promise.reject(convertToApiError(path, error)));

  return {
    /** Resolves to a local URI for `Image`. */
    loadMedia: sharePendingCalls(downloadMedia),
    removeMedia: (path: string) => adapter.removeMedia(path),
  };
};
