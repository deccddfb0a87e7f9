import type { UserStorage } from '../../services/storage';
import { getDefinition, getDetailKey, RECORD_TYPES } from './recordFields';
import { CURSOR_KEY, getBucketKey, OUTBOX_KEY_PREFIX } from './summaryKeys';
import type {
  Fields,
  Outbox,
  OutboxEntry,
  PersistedState,
  RecordType,
  UntypedTable,
} from './types';

/** The storage thread writes one batch of details while the next is being serialised. */
const DETAIL_BATCH_SIZE = 2000;

const splitIntoBatches = (details: ReadonlyMap<string, unknown>) => {
  const entries = [...details];
  return Array.from(
    { length: Math.ceil(entries.length / DETAIL_BATCH_SIZE) },
    (_, index) =>
      new Map(entries.slice(index * DETAIL_BATCH_SIZE, (index + 1) * DETAIL_BATCH_SIZE)),
  );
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
  await Promise.all(splitIntoBatches(details).map(batch => storage.details.writeValues(batch)));
  await storage.summaries.writeValues(buckets);
  await storage.summaries.writeValues(collectOutboxWrites(previous.outbox, next.outbox));
  if (next.cursor !== previous.cursor) {
    await storage.summaries.writeValue(CURSOR_KEY, next.cursor);
  }
};
