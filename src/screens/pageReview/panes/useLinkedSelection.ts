import { useMemo, useRef, useState } from 'react';

import type { PageViewerHandle } from '../../../components/PageViewer';
import {
  findSpanAtOffset,
  getWordBoxes,
  type Quadrilateral,
  type Range,
} from '../../../domain/proofreading';
import { findSelectedWords, selectOffset, type Selection } from '../selection';
import type { Proofreader } from '../useProofreader';
import { useImageMarks } from './useImageMarks';

/** The selection that both panes share. The word being checked, if any, takes its place. */
export const useLinkedSelection = (
  proofreader: Proofreader,
  initialSelection: Range | null,
  checkedOffset: number | undefined,
) => {
  const { words, extraction } = proofreader;
  const [tappedSelection, setTappedSelection] = useState<Selection | null>(initialSelection);
  const [lineBox, setLineBox] = useState<Quadrilateral | null>(null);
  const viewer = useRef<PageViewerHandle>(null);
  /** The offset last selected or scrolled to, which is where the editor opens. */
  const readingOffset = useRef(initialSelection?.end ?? 0);

  const selection = useMemo(
    () => (checkedOffset === undefined ? tappedSelection : selectOffset(checkedOffset)),
    [checkedOffset, tappedSelection],
  );

  const select = (newSelection: Selection | null) => {
    setTappedSelection(newSelection);
    setLineBox(null);
    if (newSelection) {
      readingOffset.current = findSpanAtOffset(words, newSelection.start)?.end ?? 0;
    }
  };

  const followOffset = (offset: number) => {
    const word = findSpanAtOffset(words, offset);
    const [box] = word ? getWordBoxes(word, extraction) : [];
    readingOffset.current = word?.end ?? 0;
    if (box) {
      viewer.current?.followBox(box);
    }
  };

  return {
    selection,
    selectedWord: findSelectedWords(words, tappedSelection)[0],
    imageProps: { ...useImageMarks(proofreader, selection, lineBox), ref: viewer },
    select,
    selectLineBox: setLineBox,
    followOffset,
    getReadingOffset: () => Math.min(readingOffset.current, proofreader.text.length),
  };
};
