import { useState } from 'react';

import {
  checkRange,
  createInitialRange,
  moveRangeStart,
  parseRangeEnd,
  selectRangeEnd,
  type PageRange,
  type RangeEnd,
} from '../../../domain/import/pageRange';
import { IMPORT_LIMITS } from '../../../services/upload';

/** A page range that is typed, or chosen by tapping its first page and then its last. */
export const useRangeSelection = (pageLabels: readonly string[]) => {
  const bounds = { pageLabels, maxPageCount: IMPORT_LIMITS.maxPdfPageCount };
  const [range, setRange] = useState(() => createInitialRange(bounds));
  const [lastChangedEnd, setLastChangedEnd] = useState<keyof PageRange | 'none'>('none');
  const nextEnd = lastChangedEnd === 'first' ? 'last' : 'first';
  const firstPageIndex = range.first.pageIndex ?? 0;

  const setRangeEnd = (endName: keyof PageRange, end: RangeEnd) => {
    setRange(endName === 'last' ? { ...range, last: end } : moveRangeStart(range, end, bounds));
    setLastChangedEnd(endName);
  };

  const selectPage = (pageIndex: number) =>
    setRangeEnd(
      pageIndex < firstPageIndex ? 'first' : nextEnd,
      selectRangeEnd(pageLabels, pageIndex),
    );

  /** Returns the index of the page that `text` names, if any. */
  const typeRangeEnd = (endName: keyof PageRange, text: string): number | null => {
    const end = parseRangeEnd(pageLabels, text, endName === 'last' ? firstPageIndex : 0);
    setRangeEnd(endName, end);
    return end.pageIndex;
  };

  return {
    range,
    lastChangedEnd,
    rangeCheck: checkRange(range, bounds.maxPageCount),
    selectPage,
    typeRangeEnd,
  };
};
