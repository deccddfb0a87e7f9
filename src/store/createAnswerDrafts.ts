import type { Stroke } from '../domain/ink/strokes';
import type { JsonStorage } from '../services/storage';
import type { RecordStore } from './records';

/** By the prefix of the storage key, which is `<prefix>/<item id>`. */
interface DraftValues {
  answerDraft: string;
  correctionDraft: string;
  inkDraft: readonly Stroke[];
}

type DraftKind = keyof DraftValues;

/** The typed text and the strokes of answers that have not been submitted. */
export const createAnswerDrafts = (storage: JsonStorage, records: RecordStore) => ({
  readDraft: <Kind extends DraftKind>(kind: Kind, itemId: string) =>
    storage.readValue<DraftValues[Kind]>(`${kind}/${itemId}`),

  writeDraft: <Kind extends DraftKind>(kind: Kind, itemId: string, value: DraftValues[Kind]) =>
    storage.writeValue(`${kind}/${itemId}`, value.length > 0 ? value : undefined),

  /** Call after submitting: the draft is removed only once the attempt is in storage. */
  async removeDraft(kind: DraftKind, itemId: string): Promise<void> {
    await records.save();
    await storage.writeValue(`${kind}/${itemId}`, undefined);
  },

  async countDrafts(kind: DraftKind): Promise<number> {
    const keys = await storage.listKeys();
    return keys
      .map(key => key.split('/'))
      .filter(
        ([prefix, itemId = '']) => prefix === kind && records.getRecord('practiceItems', itemId),
      ).length;
  },
});
