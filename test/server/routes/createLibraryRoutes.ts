import type { Schemas } from '../../../src/services/api';
import { RouteError, type RouteRequest, type Routes } from '../routing';
import type { ServerRecords } from '../ServerRecords';

export const createLibraryRoutes = (
  records: ServerRecords,
  catalog: Schemas['CatalogEntry'][],
): Routes => ({
  'GET /books/lookup': ({ query }) => {
    const entry = catalog.find(({ isbn }) => isbn === query.get('isbn')?.replace(/[\s-]/g, ''));
    if (!entry) {
      throw new RouteError('not_found');
    }
    return entry;
  },
  'GET /covers/{isbn}': () => new Response('image'),
  'PUT /books/{id}': ({ id, body }: RouteRequest<Schemas['NewBook']>) =>
    records.create('books', { id, ...body, createdAt: new Date().toISOString() }),
  'PATCH /books/{id}': ({ id, body }) => records.update('books', id, body),
  'DELETE /books/{id}': ({ id }) => records.delete('books', id),
  'PUT /chapters/{id}': ({ id, body }: RouteRequest<Schemas['NewChapter']>) =>
    records.create('chapters', { id, ...body }),
  'PATCH /chapters/{id}': ({ id, body }) => records.update('chapters', id, body),
  'DELETE /chapters/{id}': ({ id }) => records.delete('chapters', id),
  'PUT /word-corrections/{id}': ({ id, body }: RouteRequest<Schemas['NewWordCorrection']>) =>
    records.create('wordCorrections', { id, ...body }),
  'DELETE /word-corrections/{id}': ({ id }) => records.delete('wordCorrections', id),
});
