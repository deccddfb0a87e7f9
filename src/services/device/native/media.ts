import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { MediaStatusError } from '../errors';
import type { MediaAdapter, MediaRequest } from '../types';
import { convertPathToUri, createDirectory, fs, removePath } from './fileSystem';

const DOWNLOAD_TIMEOUT_MS = 60_000;

// Not the caches directory: the system purges that, and offline review depends on these files.
const getMediaDirectory = () => `${fs.dirs.DocumentDir}/media`;

const getMediaPath = (cacheKey: string) =>
  `${getMediaDirectory()}/${deriveUuid(cacheKey, deriveUuid.URL)}.jpg`;

/** Downloads to a temporary path, so that a partial or error body is never taken for an image. */
const downloadToCache = async ({ url, headers, cacheKey }: MediaRequest): Promise<string> => {
  const temporaryPath = `${fs.dirs.CacheDir}/${createUuid()}`;
  try {
    const client = ReactNativeBlobUtil.config({
      path: temporaryPath,
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    const { status } = (await client.fetch('GET', url, headers)).info();
    if (status !== 200) {
      throw new MediaStatusError(cacheKey, status);
    }
    await createDirectory(getMediaDirectory());
    if (Platform.OS === 'ios') {
      await ReactNativeBlobUtil.ios.excludeFromBackupKey(getMediaDirectory());
    }
    await fs.mv(temporaryPath, getMediaPath(cacheKey));
    return convertPathToUri(getMediaPath(cacheKey));
  } finally {
    await removePath(temporaryPath);
  }
};

export const media: MediaAdapter = {
  async downloadMedia(request) {
    const path = getMediaPath(request.cacheKey);
    return (await fs.exists(path)) ? convertPathToUri(path) : downloadToCache(request);
  },

  removeMedia: cacheKey => removePath(getMediaPath(cacheKey)),
  clearMedia: () => removePath(getMediaDirectory()),
};
