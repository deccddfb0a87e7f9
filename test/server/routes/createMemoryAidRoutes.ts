import { serializeAidText } from '../../../src/domain/memoryAid/aidText';
import type { Schemas } from '../../../src/services/api';
import { RouteError, type RouteRequest, type Routes } from '../routing';
import type { ServerRecords } from '../ServerRecords';

/** What the server suggests, and the state in which a poll finds any draft. */
export interface AidEngine {
  suggestions: Schemas['MemoryAidTerms'];
  draft: Schemas['MemoryAidDraft'];
}

export const createMemoryAid = (
  records: ServerRecords,
  id: string,
  { text, ...aid }: Schemas['NewMemoryAid'],
) => {
  const createdAt = new Date().toISOString();
  const fields = { id, ...aid, ...text, revision: 1, createdAt, updatedAt: createdAt };
  return records.create('memoryAids', fields);
};

export const createMemoryAidRoutes = (records: ServerRecords, engine: AidEngine): Routes => ({
  'PUT /memory-aids/{id}': ({ id, body }) => createMemoryAid(records, id, body),
  'PUT /memory-aids/{id}/text': ({ id, body }: RouteRequest<Schemas['MemoryAidTextWrite']>) => {
    const aid = records.get('memoryAids', id);
    if (serializeAidText(aid) === serializeAidText(body.text)) {
      return aid;
    }
    if (body.baseRevision !== aid.revision) {
      throw new RouteError('revision_conflict');
    }
    return records.update('memoryAids', id, { ...body.text, revision: aid.revision + 1 });
  },
  'DELETE /memory-aids/{id}': ({ id }) => records.delete('memoryAids', id),
  'POST /memory-aid-terms': () => engine.suggestions,
  'PUT /memory-aid-drafts/{id}': () => ({ status: 'pending' }),
  'GET /memory-aid-drafts/{id}': () => engine.draft,
  'DELETE /memory-aid-drafts/{id}': () => undefined,
});
