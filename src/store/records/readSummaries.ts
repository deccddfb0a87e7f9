import type { JsonStorage } from '../../services/storage';
import { getDefinition, mapRecordTypes, RECORD_TYPES } from './recordFields';
import { CURSOR_KEY, isBucketKey, OUTBOX_KEY_PREFIX } from './summaryKeys';
import type { Fields, OutboxEntry, PersistedState, RecordType, UntypedTables } from './types';

const DEFERRED_TYPES = RECORD_TYPES.filter(recordType => getDefinition(recordType).isDeferred);

/** Parsing blocks the JavaScript thread, so the deferred tables are read in batches of keys. */
const DEFERRED_BATCH_KEY_COUNT = 40;

type StoredValues = ReadonlyMap<string, unknown>;

const isDeferredKey = (key: string) => DEFERRED_TYPES.some(type => isBucketKey(key, type));

const readSummaryValues = async (summaries: JsonStorage, keys: string[]) => {
  const values = await summaries.readValues<unknown>(keys);
  return { values, unreadableKeys: keys.filter(key => !values.has(key)) };
};

const addRecords = (table: Map<string, Fields>, recordType: RecordType, values: StoredValues) => {
  values.forEach((bucket, key) => {
    if (isBucketKey(key, recordType)) {
      (bucket as Fields[]).forEach(record => table.set(record.id as string, record));
    }
  });
  return table;
};

export interface LaunchState {
  /** The deferred tables are empty. */
  persisted: PersistedState;
  /** The keys to pass to `readDeferredTables`. */
  deferredKeys: string[];
  unreadableKeys: string[];
}

export const readLaunchState = async (summaries: JsonStorage): Promise<LaunchState> => {
  const keys = await summaries.listKeys();
  const launchKeys = keys.filter(key => !isDeferredKey(key));
  const { values, unreadableKeys } = await readSummaryValues(summaries, launchKeys);
  const entries = [...values]
    .filter(([key]) => key.startsWith(OUTBOX_KEY_PREFIX))
    .map(([, entry]) => entry as OutboxEntry);
  return {
    persisted: {
      serverTables: mapRecordTypes(recordType => addRecords(new Map(), recordType, values)),
      serverDetails: new Map(),
      outbox: entries.sort((first, second) => first.position - second.position),
      cursor: Number(values.get(CURSOR_KEY) ?? 0),
    },
    deferredKeys: keys.filter(isDeferredKey),
    unreadableKeys,
  };
};

export const readDeferredTables = async (summaries: JsonStorage, keys: string[]) => {
  const tables = new Map(DEFERRED_TYPES.map(type => [type, new Map<string, Fields>()]));
  const unreadableKeys: string[] = [];
  for (let startIndex = 0; startIndex < keys.length; startIndex += DEFERRED_BATCH_KEY_COUNT) {
    const batchKeys = keys.slice(startIndex, startIndex + DEFERRED_BATCH_KEY_COUNT);
    const batch = await readSummaryValues(summaries, batchKeys);
    tables.forEach((table, recordType) => addRecords(table, recordType, batch.values));
    unreadableKeys.push(...batch.unreadableKeys);
  }
  return { tables: Object.fromEntries(tables) as Partial<UntypedTables>, unreadableKeys };
};
