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

export interface PageSelection {
  all: ChapterPage[];
  approved: ChapterPage[];
  chosen: ChapterPage[];
  /** For a request: empty when every approved page is chosen. */
  chosenIds: string[];
}

/** Whether answers, practice items and memory aids can be based on the page. */
export const hasApprovedText = (page: PageSummary): boolean =>
  page.status === 'approved' && page.hasText;

/** If none of `pageIds` is still approved, all the approved pages are chosen. */
export const getPageSelection = (all: ChapterPage[], pageIds: readonly string[]): PageSelection => {
  const approved = all.filter(hasApprovedText);
  const chosen = approved.filter(page => pageIds.includes(page.id));
  const chosenIds = chosen.map(page => page.id);
  return { all, approved, chosen: chosen.length > 0 ? chosen : approved, chosenIds };
};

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
