import { useDeferredValue } from 'react';
import { useStore, type StoreApi } from 'zustand';

import {
  findSpanAtOffset,
  type AlignedWord,
  type Quadrilateral,
  type Range,
} from '../../domain/proofreading';

/** A range of the page's text. An empty range selects the word at its offset. */
export interface Selection extends Range {
  /** The pane that was tapped, which stays still; any other pane brings the selection into view. */
  origin?: 'image' | 'text';
}

/** A store rather than state, so that a tap renders only the components that show the selection. */
export type SelectionStore = StoreApi<{
  selection: Selection | null;
  /** A left-out line, which the image shows in place of the selection. */
  lineBox?: Quadrilateral;
}>;

/** The pane that was tapped shows the new selection first, and the rest of the screen follows. */
export const useSelectionState = (store: SelectionStore, pane?: Selection['origin']) => {
  const state = useStore(store);
  const deferredState = useDeferredValue(state);
  const origin = state.selection?.origin;
  return origin === undefined || origin === pane ? state : deferredState;
};

export const selectOffset = (offset: number, origin?: Selection['origin']): Selection => ({
  start: offset,
  end: offset,
  origin,
});

export const findSelectedWords = (
  words: readonly AlignedWord[],
  selection: Range | null,
): AlignedWord[] => {
  if (!selection) {
    return [];
  }
  if (selection.end > selection.start) {
    return words.filter(word => word.start < selection.end && word.end > selection.start);
  }
  const word = findSpanAtOffset(words, selection.start);
  return word ? [word] : [];
};
