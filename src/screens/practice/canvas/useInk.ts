import { useEffect, useState } from 'react';

import type { Stroke } from '../../../domain/ink/strokes';
import { useUserServices } from '../../../services/appServices';

type Strokes = readonly Stroke[];

/**
 * An item's unsubmitted strokes, with undo, and the learner's correction of the words that were read
 * from them. Both are saved on the device as they change.
 */
export const useInk = (itemId: string) => {
  const { answerDrafts } = useUserServices();
  /** Every version, the current one last. */
  const [history, setHistory] = useState<Strokes[]>([[]]);
  const [correctedText, setCorrectedText] = useState<string>();

  useEffect(() => {
    void answerDrafts.readDraft('correctionDraft', itemId).then(setCorrectedText);
    void answerDrafts.readDraft('inkDraft', itemId).then(saved => {
      if (saved) {
        // Each saved stroke becomes one step of undo.
        const versions = saved.map((_, index) => saved.slice(0, index + 1));
        setHistory(current => (current.length > 1 ? current : [[], ...versions]));
      }
    });
  }, [answerDrafts, itemId]);

  const changeCorrectedText = (text: string | undefined) => {
    setCorrectedText(text);
    void answerDrafts.writeDraft('correctionDraft', itemId, text ?? '');
  };

  const changeHistory = (nextHistory: Strokes[]) => {
    changeCorrectedText(undefined);
    setHistory(nextHistory);
    void answerDrafts.writeDraft('inkDraft', itemId, nextHistory.at(-1) ?? []);
  };

  return {
    strokes: history.at(-1) ?? [],
    canUndo: history.length > 1,
    changeStrokes: (strokes: Strokes) => changeHistory([...history, strokes]),
    undoChange: () => changeHistory(history.slice(0, -1)),
    correctedText,
    changeCorrectedText,
    clearDraft: () =>
      Promise.all([
        answerDrafts.removeDraft('inkDraft', itemId),
        answerDrafts.removeDraft('correctionDraft', itemId),
      ]),
  };
};

export type Ink = ReturnType<typeof useInk>;
