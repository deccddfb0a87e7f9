/** One end of a range: the text in its field, and the page that it names, if any. */
export interface RangeEnd {
  text: string;
  pageIndex: number | null;
}

export interface PageRange {
  first: RangeEnd;
  last: RangeEnd;
}

export interface RangeBounds {
  pageLabels: readonly string[];
  maxPageCount: number;
}

export type RangeCheck =
  | { status: 'valid' | 'tooLong'; firstPageIndex: number; pageCount: number }
  | { status: 'unknownPage' | 'reversed' };

export const selectRangeEnd = (pageLabels: readonly string[], pageIndex: number): RangeEnd => ({
  text: pageLabels[pageIndex] ?? '',
  pageIndex,
});

/**
 * Reads `text` as a printed label, else as a position. Labels can repeat, so the first match from
 * `startIndex` on is preferred.
 */
export const parseRangeEnd = (
  pageLabels: readonly string[],
  text: string,
  startIndex = 0,
): RangeEnd => {
  const query = text.trim().toLowerCase();
  const labels = pageLabels.map(label => label.toLowerCase());
  const positionIndex = /^\d+$/.test(query) ? Number(query) - 1 : -1;
  const pageIndex = [labels.indexOf(query, startIndex), labels.indexOf(query), positionIndex].find(
    index => index >= 0 && index < labels.length,
  );
  return { text, pageIndex: pageIndex ?? null };
};

export const checkRange = ({ first, last }: PageRange, maxPageCount: number): RangeCheck => {
  if (first.pageIndex === null || last.pageIndex === null) {
    return { status: 'unknownPage' };
  }
  const pageCount = last.pageIndex - first.pageIndex + 1;
  if (pageCount < 1) {
    return { status: 'reversed' };
  }
  const status = pageCount > maxPageCount ? 'tooLong' : 'valid';
  return { status, firstPageIndex: first.pageIndex, pageCount };
};

const selectFarthestEnd = ({ pageLabels, maxPageCount }: RangeBounds, firstPageIndex: number) =>
  selectRangeEnd(pageLabels, Math.min(firstPageIndex + maxPageCount, pageLabels.length) - 1);

export const createInitialRange = (bounds: RangeBounds): PageRange => ({
  first: selectRangeEnd(bounds.pageLabels, 0),
  last: selectFarthestEnd(bounds, 0),
});

/** Keeps the last page where the range stays valid, and otherwise takes as many pages as fit. */
export const moveRangeStart = (
  range: PageRange,
  first: RangeEnd,
  bounds: RangeBounds,
): PageRange => {
  const movedRange = { ...range, first };
  return first.pageIndex === null || checkRange(movedRange, bounds.maxPageCount).status === 'valid'
    ? movedRange
    : { first, last: selectFarthestEnd(bounds, first.pageIndex) };
};
