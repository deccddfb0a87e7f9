import { useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand/vanilla';

import type { PageViewerHandle } from '../../../components/PageViewer';
import { findSpanAtOffset, getWordBoxes, type Range } from '../../../domain/proofreading';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { findSelectedWords, selectOffset, type Selection, type SelectionStore } from '../selection';
import type { Proofreader } from '../useProofreader';

/** The selection that both panes share. It follows the word being checked, at `checkedOffset`. */
export const useLinkedSelection = (
  { text, words, extraction }: Proofreader,
  initialSelection: Range | null,
  checkedOffset: number | undefined,
) => {
  const [store] = useState<SelectionStore>(() =>
    createStore(() => ({ selection: initialSelection })),
  );
  const viewer = useRef<PageViewerHandle>(null);
  /** The offset last selected or scrolled to, which is where the editor opens. */
  const readingOffset = useRef(initialSelection?.end ?? 0);

  const select = useStableCallback((selection: Selection | null) => {
    store.setState({ selection, lineBox: undefined });
    if (selection) {
      readingOffset.current = findSpanAtOffset(words, selection.start)?.end ?? 0;
    }
  });

  useEffect(() => {
    if (checkedOffset === undefined) {
      return undefined;
    }
    select(selectOffset(checkedOffset));
    return () => select(null);
  }, [checkedOffset, select]);

  const followOffset = (offset: number) => {
    const word = findSpanAtOffset(words, offset);
    const [box] = word ? getWordBoxes(word, extraction) : [];
    readingOffset.current = word?.end ?? 0;
    if (box) {
      viewer.current?.followBox(box);
    }
  };

  return {
    store,
    viewer,
    select,
    followOffset,
    getSelectedWord: () => findSelectedWords(words, store.getState().selection)[0],
    getReadingOffset: () => Math.min(readingOffset.current, text.length),
  };
};
