import { v4 as createUuid } from 'uuid';

const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': 'pdf',
  'audio/mp4': 'm4a',
};

/** iOS appends ".png" to an image URI that has no extension, and plays audio by its extension. */
export const createFileName = (userId: string, mimeType: string): string =>
  `${userId}/${createUuid()}.${EXTENSIONS_BY_MIME_TYPE[mimeType] ?? 'jpg'}`;

export const getFileOwnerId = (fileName: string): string =>
  fileName.slice(0, fileName.indexOf('/'));
