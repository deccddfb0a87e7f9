import type { UserStorage } from '../../services/storage';
import {
  getDefinition,
  getDetailKey,
  getParentId,
  mapRecordTypes,
  RECORD_TYPES,
} from './recordFields';
import type { Fields, Outbox, OutboxEntry, RecordState, RecordType, UntypedTable } from './types';

export type PersistedState = Pick<
  RecordState,
  'serverTables' | 'serverDetails' | 'outbox' | 'cursor'
>;

const CURSOR_KEY = 'cursor';
// An entry has a key of its own, so that a keystroke writes one page's text and no other.
const OUTBOX_KEY_PREFIX = 'outbox:';

const getBucketKey = (recordType: RecordType, record: Fields): string => {
  const bucket = getDefinition(recordType).getBucket?.(record) ?? getParentId(recordType, record);
  return `${recordType}:${bucket ?? 'all'}`;
};

export const readPersistedState = async (storage: UserStorage): Promise<PersistedState> => {
  const keys = await storage.summaries.listKeys();
  const values = await storage.summaries.readValues<unknown>(keys);
  const selectValues = <Value>(keyPrefix: string) =>
    keys
      .filter(key => key.startsWith(keyPrefix) && values.has(key))
      .map(key => values.get(key) as Value);

  const serverTables = mapRecordTypes(recordType => {
    const table = new Map<string, Fields>();
    for (const bucket of selectValues<Fields[]>(`${recordType}:`)) {
      bucket.forEach(record => table.set(record.id as string, record));
    }
    return table;
  });
  const entries = selectValues<OutboxEntry>(OUTBOX_KEY_PREFIX);
  const unreadableKeys = keys.filter(key => !values.has(key));
  if (unreadableKeys.length > 0) {
    // A full pull restores whatever the unreadable keys held.
    values.delete(CURSOR_KEY);
    await storage.summaries.writeValues(
      new Map([CURSOR_KEY, ...unreadableKeys].map(key => [key, undefined])),
    );
  }
  return {
    serverTables,
    serverDetails: new Map(),
    outbox: entries.sort((first, second) => first.position - second.position),
    cursor: Number(values.get(CURSOR_KEY) ?? 0),
  };
};

const findChangedIds = (previous: UntypedTable, next: UntypedTable): string[] => {
  if (previous === next) {
    return [];
  }
  const writtenIds = [...next.keys()].filter(id => next.get(id) !== previous.get(id));
  return [...writtenIds, ...[...previous.keys()].filter(id => !next.has(id))];
};

const collectRecordWrites = (previous: PersistedState, next: PersistedState) => {
  const buckets = new Map<string, Fields[] | undefined>();
  const details = new Map<string, Fields | undefined>();
  for (const recordType of RECORD_TYPES) {
    const previousTable = previous.serverTables[recordType];
    const nextTable = next.serverTables[recordType];
    const changedIds = findChangedIds(previousTable, nextTable);
    for (const recordId of changedIds) {
      for (const record of [previousTable.get(recordId), nextTable.get(recordId)]) {
        if (record) {
          buckets.set(getBucketKey(recordType, record), undefined);
        }
      }
      if (getDefinition(recordType).detailFields) {
        const detailKey = getDetailKey(recordType, recordId);
        details.set(detailKey, next.serverDetails.get(detailKey));
      }
    }
    if (changedIds.length > 0) {
      fillBuckets(buckets, recordType, nextTable);
    }
  }
  return { buckets, details };
};

const fillBuckets = (
  buckets: Map<string, Fields[] | undefined>,
  recordType: RecordType,
  table: UntypedTable,
) =>
  table.forEach(record => {
    const bucketKey = getBucketKey(recordType, record);
    if (buckets.has(bucketKey)) {
      const bucket = buckets.get(bucketKey) ?? [];
      bucket.push(record);
      buckets.set(bucketKey, bucket);
    }
  });

const collectOutboxWrites = (previous: Outbox, next: Outbox) => {
  const writes = new Map<string, OutboxEntry | undefined>();
  const previousEntries = new Set(previous);
  previous.forEach(entry => writes.set(OUTBOX_KEY_PREFIX + entry.id, undefined));
  for (const entry of next) {
    if (previousEntries.has(entry)) {
      writes.delete(OUTBOX_KEY_PREFIX + entry.id);
    } else {
      writes.set(OUTBOX_KEY_PREFIX + entry.id, entry);
    }
  }
  return writes;
};

/**
 * Writes what differs between two states. The order makes every interruption safe: an entry is
 * removed only after its record is stored, and the cursor is stored last.
 */
export const writeStateChanges = async (
  storage: UserStorage,
  previous: PersistedState,
  next: PersistedState,
): Promise<void> => {
  const { buckets, details } = collectRecordWrites(previous, next);
  await storage.details.writeValues(details);
  await storage.summaries.writeValues(buckets);
  await storage.summaries.writeValues(collectOutboxWrites(previous.outbox, next.outbox));
  if (next.cursor !== previous.cursor) {
    await storage.summaries.writeValue(CURSOR_KEY, next.cursor);
  }
};
