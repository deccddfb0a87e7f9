import { useEffect, useState } from 'react';

import { useUserServices } from '../../../services/appServices';
import type { Correction } from '../../../store/createAnswerDrafts';

/** The words that were read from an item's strokes, saved on the device as they are corrected. */
export const useCorrectionDraft = (itemId: string) => {
  const { answerDrafts } = useUserServices();
  const [correction, setCorrection] = useState<Correction>();
  const [recognizedText = '', text = ''] = correction ?? [];

  useEffect(() => {
    void answerDrafts
      .readDraft('correctionDraft', itemId)
      .then(saved => setCorrection(current => current ?? saved));
  }, [answerDrafts, itemId]);

  return {
    text,

    /** The corrections stay if `nextText` is the text that they were made to. */
    setRecognizedText: (nextText: string) =>
      setCorrection(current => (current?.[0] === nextText ? current : [nextText, nextText])),

    changeText(nextText: string): void {
      setCorrection([recognizedText, nextText]);
      void answerDrafts.writeDraft('correctionDraft', itemId, [recognizedText, nextText]);
    },

    clearDraft: () => answerDrafts.removeDraft('correctionDraft', itemId),
  };
};
