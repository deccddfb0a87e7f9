import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getWordBoxes, type AlignedWord, type Quadrilateral } from '../../../domain/proofreading';
import { findSelectedWords, type Selection } from '../selection';
import type { Proofreader } from '../useProofreader';

/** Returns the previous list while it holds the same boxes, so that typing redraws no mark. */
const useStableBoxes = (boxes: Quadrilateral[]): Quadrilateral[] =>
  useShallow((current: Quadrilateral[]) => current)(boxes);

/** The boxes to mark and reveal in the image. A left-out line's box replaces the selection. */
export const useImageMarks = (
  { words, flaggedWords, extraction }: Proofreader,
  selection: Selection | null,
  lineBox: Quadrilateral | null,
) => {
  const listBoxes = (list: readonly AlignedWord[]) =>
    list.flatMap(word => getWordBoxes(word, extraction));
  const selectedWords = findSelectedWords(words, selection);
  const selectedBoxes = useStableBoxes(lineBox ? [lineBox] : listBoxes(selectedWords));
  const highlightedBoxes = useStableBoxes(
    listBoxes(flaggedWords).filter(box => !selectedBoxes.includes(box)),
  );

  // A typed word has no box; the last printed word before it shows where it belongs.
  const precedingWords =
    selection && selectedBoxes.length === 0
      ? words.filter(word => word.source && word.start <= selection.start).slice(-1)
      : [];
  const revealedBox = selectedBoxes[0] ?? listBoxes(precedingWords)[0];
  const isFromImage = selection?.origin === 'image';
  const revealedBoxes = useMemo(
    () => (revealedBox && !isFromImage ? [revealedBox] : undefined),
    [revealedBox, isFromImage],
  );

  return { highlightedBoxes, selectedBoxes, revealedBoxes };
};
