import { replaceEqualDeep } from '@tanstack/react-query';
import {
  getDefinition,
  getDetailKey,
  getEntryFields,
  getParentId,
  recordTypes,
  splitFields,
} from './recordFields';
import type {
  Fields,
  Outbox,
  RecordState,
  RecordTables,
  RecordType,
  UntypedTable,
  UntypedTables,
} from './types';

type TableInputs = Pick<RecordState, 'serverTables' | 'outbox'>;

const applyEntries = (recordType: RecordType, serverTable: UntypedTable, entries: Outbox) => {
  const table = new Map(serverTable);
  for (const entry of entries) {
    const record = table.get(entry.recordId);
    const { summary } = splitFields(recordType, getEntryFields(entry));
    if (entry.operation === 'delete') {
      table.delete(entry.recordId);
    } else if (entry.operation === 'create') {
      table.set(entry.recordId, record ?? { id: entry.recordId, changeSequence: 0, ...summary });
    } else if (record) {
      table.set(entry.recordId, { ...record, ...summary });
    }
  }
  return table;
};

const removeOrphans = (recordType: RecordType, table: Map<string, Fields>, parents: UntypedTable) =>
  table.forEach((record, recordId) => {
    if (!parents.has(getParentId(recordType, record) ?? '')) {
      table.delete(recordId);
    }
  });

/** Keeps the identity of equal records and tables, so that their screens do not render again. */
const reuseEqualRecords = (table: Map<string, Fields>, previousTable: UntypedTable) => {
  let isUnchanged = table.size === previousTable.size;
  table.forEach((record, recordId) => {
    const previousRecord = previousTable.get(recordId);
    if (record !== previousRecord) {
      const sharedRecord = replaceEqualDeep(previousRecord, record);
      table.set(recordId, sharedRecord);
      isUnchanged &&= sharedRecord === previousRecord;
    }
  });
  return isUnchanged ? previousTable : table;
};

const selectEntries = (outbox: Outbox, recordType: RecordType) =>
  outbox.filter(entry => entry.recordType === recordType);

const hasSameItems = (first: Outbox, second: Outbox) =>
  first.length === second.length && first.every((entry, index) => entry === second[index]);

/** Applies the outbox over the server's records, and hides the descendants of deleted records. */
export const applyOutbox = (next: TableInputs, previous: RecordState): RecordTables => {
  const previousTables: UntypedTables = previous.tables;
  const tables = { ...previousTables };
  for (const recordType of recordTypes) {
    const parentType = getDefinition(recordType).parent?.recordType;
    const entries = selectEntries(next.outbox, recordType);
    const hasSameInputs =
      next.serverTables[recordType] === previous.serverTables[recordType] &&
      hasSameItems(entries, selectEntries(previous.outbox, recordType)) &&
      (!parentType || tables[parentType] === previousTables[parentType]);
    if (!hasSameInputs) {
      const table = applyEntries(recordType, next.serverTables[recordType], entries);
      if (parentType) {
        removeOrphans(recordType, table, tables[parentType]);
      }
      tables[recordType] = reuseEqualRecords(table, previousTables[recordType]);
    }
  }
  const isUnchanged = recordTypes.every(type => tables[type] === previousTables[type]);
  return (isUnchanged ? previousTables : tables) as RecordTables;
};

/** A record's detail fields with the outbox applied; `undefined` until they are loaded. */
export const applyOutboxToDetail = (
  { serverDetails, outbox }: Pick<RecordState, 'serverDetails' | 'outbox'>,
  recordType: RecordType,
  recordId: string,
): Fields | undefined => {
  let detail = serverDetails.get(getDetailKey(recordType, recordId));
  for (const entry of outbox) {
    if (entry.recordId === recordId && entry.recordType === recordType) {
      const entryDetail = splitFields(recordType, getEntryFields(entry)).detail;
      detail =
        entry.operation === 'create'
          ? (detail ?? entryDetail)
          : detail && { ...detail, ...entryDetail };
    }
  }
  return detail;
};
