import type { OpenDatabase } from '../../src/services/storage';

type Operation =
  | { name: 'getMany' | 'removeMany'; keys: string[] }
  | { name: 'setMany'; entries: Record<string, string> }
  | { name: 'getAllKeys' | 'clear' };

export interface StorageRequest {
  id: number;
  databaseName: string;
  operation: Operation;
}

export interface StorageResponse {
  id: number;
  outcome: PromiseSettledResult<unknown>;
}

const worker = new Worker(new URL('./storageWorker.ts', import.meta.url), { type: 'module' });
const callbacksById = new Map<number, (outcome: StorageResponse['outcome']) => void>();
let nextRequestId = 0;

worker.onmessage = ({ data: { id, outcome } }: MessageEvent<StorageResponse>) => {
  callbacksById.get(id)?.(outcome);
  callbacksById.delete(id);
};

/**
 * AsyncStorage on IndexedDB in a worker. A phone runs a batch as one call on a native thread,
 * whereas the library's web build spends the JavaScript thread on a request and an event per key.
 */
export const openWorkerDatabase: OpenDatabase = databaseName => {
  const runOperation = <Result>(operation: Operation) =>
    new Promise<Result>((resolve, reject) => {
      const id = nextRequestId++;
      callbacksById.set(id, outcome =>
        outcome.status === 'fulfilled' ? resolve(outcome.value as Result) : reject(outcome.reason),
      );
      worker.postMessage({ id, databaseName, operation } satisfies StorageRequest);
    });
  const getMany = (keys: string[]) =>
    runOperation<Record<string, string | null>>({ name: 'getMany', keys });

  return {
    getMany,
    getItem: async key => (await getMany([key]))[key] ?? null,
    getAllKeys: () => runOperation({ name: 'getAllKeys' }),
    setMany: entries => runOperation({ name: 'setMany', entries }),
    setItem: (key, value) => runOperation({ name: 'setMany', entries: { [key]: value } }),
    removeMany: keys => runOperation({ name: 'removeMany', keys }),
    removeItem: key => runOperation({ name: 'removeMany', keys: [key] }),
    clear: () => runOperation({ name: 'clear' }),
  };
};
