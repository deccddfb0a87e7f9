import type { StorageRequest, StorageResponse } from './openWorkerDatabase';

const STORE_NAME = 'entries';

const connectionsByName = new Map<string, Promise<IDBDatabase>>();

const connectToDatabase = (databaseName: string) =>
  new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open(databaseName, 1);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Issues the operation's requests, and returns a function that reads the result once they end. */
const startOperation = (store: IDBObjectStore, { operation }: StorageRequest): (() => unknown) => {
  switch (operation.name) {
    case 'getMany': {
      const requests = operation.keys.map(key => [key, store.get(key)] as const);
      return () => Object.fromEntries(requests.map(([key, { result }]) => [key, result ?? null]));
    }
    case 'getAllKeys': {
      const request = store.getAllKeys();
      return () => request.result;
    }
    case 'setMany':
      Object.entries(operation.entries).forEach(([key, value]) => store.put(value, key));
      break;
    case 'removeMany':
      operation.keys.forEach(key => store.delete(key));
      break;
    case 'clear':
      store.clear();
  }
  return () => undefined;
};

const runTransaction = async (request: StorageRequest) => {
  const { databaseName, operation } = request;
  const connection = connectionsByName.get(databaseName) ?? connectToDatabase(databaseName);
  connectionsByName.set(databaseName, connection);
  const mode = operation.name.startsWith('get') ? 'readonly' : 'readwrite';
  const transaction = (await connection).transaction(STORE_NAME, mode);
  const readResult = startOperation(transaction.objectStore(STORE_NAME), request);
  await new Promise((resolve, reject) => {
    transaction.oncomplete = resolve;
    transaction.onabort = () => reject(transaction.error);
  });
  return readResult();
};

self.onmessage = async ({ data: request }: MessageEvent<StorageRequest>) => {
  const [outcome] = await Promise.allSettled([runTransaction(request)]);
  self.postMessage({ id: request.id, outcome } satisfies StorageResponse);
};
