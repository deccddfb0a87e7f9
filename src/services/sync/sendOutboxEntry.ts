import { getDefinition } from '../../store/records/recordFields';
import type { Fields, OutboxEntry } from '../../store/records/types';
import { sendRequest, type ApiConnection } from '../api';

const ROUTES = {
  create: { method: 'PUT', pathSuffix: '' },
  update: { method: 'PATCH', pathSuffix: '' },
  saveText: { method: 'PUT', pathSuffix: '/text' },
  delete: { method: 'DELETE', pathSuffix: '' },
} as const satisfies Record<OutboxEntry['operation'], object>;

const getRoute = ({ recordType, recordId, operation }: OutboxEntry) => {
  const { path, createPath } = getDefinition(recordType);
  if (operation === 'create' && createPath) {
    return { method: 'POST', path: createPath };
  }
  const { method, pathSuffix } = ROUTES[operation];
  return { method, path: path.replace('{id}', recordId) + pathSuffix };
};

/** Resolves to the stored record, or to `undefined` for a deletion. */
export const sendOutboxEntry = async (
  connection: ApiConnection,
  entry: OutboxEntry,
): Promise<Fields | undefined> => {
  const { method, path } = getRoute(entry);
  const isDeletion = entry.operation === 'delete';
  const request = new Request(connection.apiUrl + path, {
    method,
    headers: {
      ...connection.headers,
      'Content-Type': 'application/json',
      'Idempotency-Key': entry.id,
    },
    body: isDeletion ? undefined : JSON.stringify(entry.body),
  });
  const response = await sendRequest(connection, request);
  return isDeletion ? undefined : response.json();
};
