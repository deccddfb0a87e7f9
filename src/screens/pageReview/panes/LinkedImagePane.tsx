import { useMemo, type Ref } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { PageViewerHandle } from '../../../components/PageViewer';
import {
  getWordBoxes,
  type AlignedWord,
  type Point,
  type Quadrilateral,
} from '../../../domain/proofreading';
import type { PageImageState } from '../../../hooks/usePageImage';
import { findSelectedWords, useSelectionState, type SelectionStore } from '../selection';
import type { Proofreader } from '../useProofreader';
import { ImagePane } from './ImagePane';

/** Returns the previous list while it holds the same boxes, so that typing redraws no mark. */
const useStableBoxes = (boxes: Quadrilateral[]): Quadrilateral[] =>
  useShallow((current: Quadrilateral[]) => current)(boxes);

interface LinkedImagePaneProps {
  proofreader: Proofreader;
  selectionStore: SelectionStore;
  pageImage: PageImageState;
  isEnlargeable: boolean;
  onPressPoint: (point: Point) => void;
  ref: Ref<PageViewerHandle>;
}

/** The image, with the flagged words and the selection marked on it. */
export const LinkedImagePane = ({
  proofreader: { words, flaggedWords, extraction },
  selectionStore,
  ...paneProps
}: LinkedImagePaneProps) => {
  const { selection, lineBox } = useSelectionState(selectionStore, 'image');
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
  const isFromImage = selection?.origin === 'image' && !lineBox;
  const revealedBoxes = useMemo(
    () => (revealedBox && !isFromImage ? [revealedBox] : undefined),
    [revealedBox, isFromImage],
  );

  return (
    <ImagePane
      {...paneProps}
      highlightedBoxes={highlightedBoxes}
      selectedBoxes={selectedBoxes}
      revealedBoxes={revealedBoxes}
    />
  );
};
