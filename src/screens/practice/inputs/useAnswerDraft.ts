import { useEffect, useState } from 'react';

import { useUserServices } from '../../../services/appServices';

/** An item's unsubmitted answer, saved on the device as it is typed. */
export const useAnswerDraft = (itemId: string) => {
  const { storage, records } = useUserServices();
  const storageKey = `answerDraft/${itemId}`;
  const [text, setText] = useState<string>();

  useEffect(() => {
    void storage.drafts
      .readValue<string>(storageKey)
      .then(savedText => setText(typedText => typedText ?? savedText));
  }, [storage, storageKey]);

  return {
    text: text ?? '',

    changeText(nextText: string): void {
      setText(nextText);
      void storage.drafts.writeValue(storageKey, nextText || undefined);
    },

    /** Call after submitting: the draft is removed only once the attempt is in storage. */
    async clearDraft(): Promise<void> {
      await records.save();
      await storage.drafts.writeValue(storageKey, undefined);
    },
  };
};
