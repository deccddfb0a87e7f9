import { useEffect, useState } from 'react';

import type { Stroke } from '../../../domain/ink/strokes';
import { useUserServices } from '../../../services/appServices';

type Strokes = readonly Stroke[];

/** An item's unsubmitted strokes, with undo. They are saved on the device as they change. */
export const useInk = (itemId: string) => {
  const { storage, records } = useUserServices();
  const storageKey = `inkDraft/${itemId}`;
  /** Every version, the current one last. */
  const [history, setHistory] = useState<Strokes[]>([[]]);

  useEffect(() => {
    void storage.drafts.readValue<Strokes>(storageKey).then(saved => {
      if (saved) {
        // Each saved stroke becomes one step of undo.
        const versions = saved.map((_, index) => saved.slice(0, index + 1));
        setHistory(current => (current.length > 1 ? current : [[], ...versions]));
      }
    });
  }, [storage, storageKey]);

  const changeHistory = (nextHistory: Strokes[]) => {
    const strokes = nextHistory.at(-1);
    setHistory(nextHistory);
    void storage.drafts.writeValue(storageKey, strokes?.length ? strokes : undefined);
  };

  return {
    strokes: history.at(-1) ?? [],
    canUndo: history.length > 1,
    changeStrokes: (strokes: Strokes) => changeHistory([...history, strokes]),
    undoChange: () => changeHistory(history.slice(0, -1)),

    /** Call after submitting: the draft is removed only once the attempt is in storage. */
    async clearDraft(): Promise<void> {
      await records.save();
      await storage.drafts.writeValue(storageKey, undefined);
    },
  };
};

export type Ink = ReturnType<typeof useInk>;
