import type { Schemas } from '../../../src/services/api';
import { RouteError, type RouteRequest, type Routes } from '../routing';
import type { ServerPages } from '../ServerPages';
import type { ServerRecords } from '../ServerRecords';

type PageUploadFields = Record<'id' | 'chapterId' | 'importId' | 'sortOrder', string>;

export const createPageRoutes = (records: ServerRecords, pages: ServerPages): Routes => {
  const startExtraction = ({ id, body }: RouteRequest<{ extractionId: string }>) =>
    pages.startExtraction(id, body.extractionId);

  return {
    'POST /pages': ({ body }: RouteRequest<PageUploadFields>) => {
      const { id, chapterId, importId, sortOrder } = body;
      return pages.createPendingPage(chapterId, { id, importId, sortOrder: Number(sortOrder) });
    },
    'PATCH /pages/{id}': ({ id, body }) => records.update('pages', id, body),
    'DELETE /pages/{id}': ({ id }) => records.delete('pages', id),
    'PUT /pages/{id}/text': ({ id, body }: RouteRequest<Schemas['PageTextWrite']>) => {
      const { revision, editedText } = records.get('pages', id);
      if (body.baseRevision !== revision && body.text !== editedText) {
        throw new RouteError('revision_conflict');
      }
      return pages.writeText(id, body);
    },
    'POST /pages/{id}/ocr': startExtraction,
    'POST /pages/{id}/image': startExtraction,
    'GET /extractions/{id}': ({ id }) => {
      if (!pages.extractions.has(id)) {
        throw new RouteError('not_found');
      }
      return pages.extractions.get(id);
    },
    'GET /media/{key}': () => new Response('image'),
  };
};
