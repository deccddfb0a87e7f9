import { v4 as createUuid } from 'uuid';
import { serializeAidText, type AidText, type AidType } from '../../domain/memoryAid/aidText';
import { ApiError, readData, type ApiClient, type Schemas } from '../../services/api';
import type { SyncEngine } from '../../services/sync';
import { waitForDelay } from '../../services/waitForDelay';
import type { RecordStore } from '../records';

const FIRST_POLL_DELAY_MS = 100;
const MAX_POLL_DELAY_MS = 1000;

interface MemoryAidActionOptions {
  api: ApiClient;
  records: RecordStore;
  sync: SyncEngine;
}

/** An aid, with the text that the learner last saw in it. */
export interface SeenAid {
  id: string;
  text: AidText;
}

export const createMemoryAidActions = ({ api, records, sync }: MemoryAidActionOptions) => ({
  /** Works offline. If another device has deleted `seen`, the text becomes a new aid. */
  saveAid(chapterId: string, type: AidType, text: AidText, seen?: SeenAid): SeenAid {
    if (seen && records.getRecord('memoryAids', seen.id)) {
      const seenContent = serializeAidText(seen.text);
      if (seenContent !== serializeAidText(text)) {
        records.saveText('memoryAids', seen.id, { text }, seenContent);
      }
      return { id: seen.id, text };
    }
    const id = createUuid();
    const createdAt = new Date().toISOString();
    const localFields = { ...text, revision: 1, createdAt, updatedAt: createdAt };
    records.createRecord('memoryAids', id, { chapterId, type, text }, localFields);
    return { id, text };
  },

  deleteAid: (aidId: string) => records.deleteRecord('memoryAids', aidId),

  async suggestTerms(body: Schemas['MemoryAidTermsRequest']) {
    await sync.waitForOutbox();
    return readData(api.POST('/memory-aid-terms', { body }));
  },

  /** Runs a drafting job to its end. Aborting `signal` stops the job, and resolves to `undefined`. */
  async generateDraft(body: Schemas['MemoryAidDraftRequest'], signal: AbortSignal) {
    const params = { path: { id: createUuid() } };
    await sync.waitForOutbox();
    try {
      let draft = await readData(api.PUT('/memory-aid-drafts/{id}', { params, body }));
      let delayMs = FIRST_POLL_DELAY_MS;
      while (draft.status === 'pending' && !signal.aborted) {
        await waitForDelay(delayMs);
        delayMs = Math.min(delayMs * 2, MAX_POLL_DELAY_MS);
        draft = await readData(api.GET('/memory-aid-drafts/{id}', { params }));
      }
      if (draft.failureCode) {
        throw new ApiError(draft.failureCode, `draft id=${params.path.id} failed`);
      }
      return signal.aborted ? undefined : draft.text;
    } finally {
      // If this request fails, the server expires the draft.
      void Promise.allSettled([api.DELETE('/memory-aid-drafts/{id}', { params })]);
    }
  },
});
