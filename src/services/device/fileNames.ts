import { v4 as createUuid } from 'uuid';

/** iOS appends ".png" to an image URI that has no extension, so `extension` is required. */
export const createFileName = (userId: string, extension: 'jpg' | 'pdf'): string =>
  `${userId}/${createUuid()}.${extension}`;

export const getFileOwnerId = (fileName: string): string =>
  fileName.slice(0, fileName.indexOf('/'));
