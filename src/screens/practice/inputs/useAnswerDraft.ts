import { useEffect, useState } from 'react';

import { useUserServices } from '../../../services/appServices';

/** An item's unsubmitted answer, saved on the device as it is typed. */
export const useAnswerDraft = (itemId: string) => {
  const { answerDrafts } = useUserServices();
  const [text, setText] = useState<string>();

  useEffect(() => {
    void answerDrafts
      .readDraft('answerDraft', itemId)
      .then(savedText => setText(typedText => typedText ?? savedText));
  }, [answerDrafts, itemId]);

  return {
    text: text ?? '',

    changeText(nextText: string): void {
      setText(nextText);
      void answerDrafts.writeDraft('answerDraft', itemId, nextText);
    },

    clearDraft: () => answerDrafts.removeDraft('answerDraft', itemId),
  };
};
