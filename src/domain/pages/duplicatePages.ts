import type { Schemas } from '../../services/api';

type ComparedPage = Pick<Schemas['Page'], 'id' | 'sourceHash' | 'pageLabel' | 'fileName'>;

export interface DuplicatePair<Page> {
  /** The same for the two pages in either order. */
  key: string;
  reason: 'sameFile' | 'sameNumber';
  pages: [Page, Page];
}

/**
 * Pairs each page of a chapter with the first page that it repeats: one from the same file or, among
 * photos, one with the same printed number. Two PDFs may well share their page numbers.
 */
export const findDuplicatePages = <Page extends ComparedPage>(
  pages: readonly Page[],
): DuplicatePair<Page>[] => {
  const pagesByHash = new Map<string, Page>();
  const photosByLabel = new Map<string, Page>();
  const pairs: DuplicatePair<Page>[] = [];

  for (const page of pages) {
    const isNumberedPhoto = !page.fileName && page.pageLabel !== '';
    const sameFilePage = pagesByHash.get(page.sourceHash);
    const original =
      sameFilePage ?? (isNumberedPhoto ? photosByLabel.get(page.pageLabel) : undefined);
    if (original) {
      pairs.push({
        key: [original.id, page.id].sort().join(),
        reason: sameFilePage ? 'sameFile' : 'sameNumber',
        pages: [original, page],
      });
    } else if (isNumberedPhoto) {
      photosByLabel.set(page.pageLabel, page);
    }
    if (!sameFilePage && page.sourceHash !== '') {
      pagesByHash.set(page.sourceHash, page);
    }
  }
  return pairs;
};
