import type { Correction } from './types';

const MAX_UNDO_COUNT = 200;

export interface Edit {
  textBefore: string;
  textAfter: string;
  /** Where the edit was made; undo and redo select the word there. */
  offset: number;
  /** What the edit taught the book, which undo takes back. */
  corrections: readonly Correction[];
  /** Consecutive edits with the same key are undone as one. */
  groupKey?: string;
}

export interface EditHistory {
  undoStack: readonly Edit[];
  redoStack: readonly Edit[];
}

export const EMPTY_HISTORY: EditHistory = { undoStack: [], redoStack: [] };

export const recordEdit = ({ undoStack }: EditHistory, edit: Edit): EditHistory => {
  const previous = undoStack.at(-1);
  if (previous && edit.groupKey !== undefined && edit.groupKey === previous.groupKey) {
    const grouped = {
      ...previous,
      textAfter: edit.textAfter,
      corrections: [...previous.corrections, ...edit.corrections],
    };
    return { undoStack: [...undoStack.slice(0, -1), grouped], redoStack: [] };
  }
  return { undoStack: [...undoStack, edit].slice(-MAX_UNDO_COUNT), redoStack: [] };
};

export const undoEdit = ({ undoStack, redoStack }: EditHistory): EditHistory => ({
  undoStack: undoStack.slice(0, -1),
  redoStack: [...redoStack, ...undoStack.slice(-1)],
});

export const redoEdit = ({ undoStack, redoStack }: EditHistory): EditHistory => ({
  undoStack: [...undoStack, ...redoStack.slice(-1)],
  redoStack: redoStack.slice(0, -1),
});

/**
 * Returns `history` while it leads to `text`. After a change from elsewhere, such as another
 * device, it returns an empty history, because undoing would discard that change.
 */
export const getHistoryForText = (history: EditHistory, text: string): EditHistory => {
  const expectedText = history.undoStack.at(-1)?.textAfter ?? history.redoStack.at(-1)?.textBefore;
  return expectedText === text ? history : EMPTY_HISTORY;
};
