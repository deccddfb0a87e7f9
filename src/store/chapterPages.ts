import type { PhotoUpload, Upload } from '../services/upload';
import { selectChildren, type PageSummary, type RecordTable } from './records';

export interface ChapterPage extends PageSummary {
  /** `pageLabel`, or the page's position in its chapter when it has none. */
  displayLabel: string;
  /** Set while the page's photo is only on this device. */
  upload?: PhotoUpload;
}

const createUploadingPage = (upload: PhotoUpload): Omit<ChapterPage, 'displayLabel'> => ({
  id: upload.id,
  chapterId: upload.chapterId,
  importId: upload.importId,
  sortOrder: upload.sortOrder,
  status: upload.failureCode ? 'failed' : 'uploading',
  pageLabel: '',
  rotation: 0,
  sourceHash: '',
  hasText: false,
  flaggedWords: [],
  notices: [],
  isTextLayer: false,
  wasApproved: false,
  latestExtractionId: '',
  latestExtractionStatus: 'pending',
  updatedAt: '',
  changeSequence: 0,
  upload,
});

/** A chapter's pages in reading order, with the photos that are still uploading. */
export const selectChapterPages = (
  pages: RecordTable<'pages'>,
  uploads: readonly Upload[],
  chapterId: string,
): ChapterPage[] => {
  const uploadingPages = uploads
    .filter(upload => upload.kind === 'photo')
    .filter(photo => photo.chapterId === chapterId && !pages.has(photo.id))
    .map(createUploadingPage);
  return [...selectChildren('pages', pages, chapterId), ...uploadingPages]
    .sort((first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1))
    .map((page, index) => ({ ...page, displayLabel: page.pageLabel || `${index + 1}` }));
};
