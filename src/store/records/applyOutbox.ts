import { replaceEqualDeep } from '@tanstack/react-query';
import {
  getDefinition,
  getDetailKey,
  getEntryFields,
  getParentId,
  RECORD_TYPES,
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

// Each step returns the table that it was given unless it changes it, since a copy of a large one is slow.
const applyEntries = (recordType: RecordType, serverTable: UntypedTable, entries: Outbox) => {
  if (entries.length === 0) {
    return serverTable;
  }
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

const removeOrphans = (recordType: RecordType, table: UntypedTable, parents: UntypedTable) => {
  let keptRecords: Map<string, Fields> | undefined;
  table.forEach((record, recordId) => {
    if (!parents.has(getParentId(recordType, record) ?? '')) {
      keptRecords ??= new Map(table);
      keptRecords.delete(recordId);
    }
  });
  return keptRecords ?? table;
};

/** Keeps the identity of equal records and tables, so that their screens do not render again. */
const reuseEqualRecords = (table: UntypedTable, previousTable: UntypedTable) => {
  let sharedRecords: Map<string, Fields> | undefined;
  let isUnchanged = table.size === previousTable.size;
  previousTable.forEach((previousRecord, recordId) => {
    const record = table.get(recordId);
    const sharedRecord = replaceEqualDeep(previousRecord, record);
    if (sharedRecord && sharedRecord !== record) {
      sharedRecords ??= new Map(table);
      sharedRecords.set(recordId, sharedRecord);
    }
    isUnchanged &&= sharedRecord === previousRecord;
  });
  return isUnchanged ? previousTable : (sharedRecords ?? table);
};

const selectEntries = (outbox: Outbox, recordType: RecordType) =>
  outbox.filter(entry => entry.recordType === recordType);

const hasSameItems = (first: Outbox, second: Outbox) =>
  first.length === second.length && first.every((entry, index) => entry === second[index]);

/** Applies the outbox over the server's records, and hides the descendants of deleted records. */
export const applyOutbox = (next: TableInputs, previous: RecordState): RecordTables => {
  const previousTables: UntypedTables = previous.tables;
  const tables = { ...previousTables };
  for (const recordType of RECORD_TYPES) {
    const parentType = getDefinition(recordType).parent?.recordType;
    const entries = selectEntries(next.outbox, recordType);
    const hasSameInputs =
      next.serverTables[recordType] === previous.serverTables[recordType] &&
      hasSameItems(entries, selectEntries(previous.outbox, recordType)) &&
      (!parentType || tables[parentType] === previousTables[parentType]);
    if (!hasSameInputs) {
      let table = applyEntries(recordType, next.serverTables[recordType], entries);
      if (parentType) {
        table = removeOrphans(recordType, table, tables[parentType]);
      }
      tables[recordType] = reuseEqualRecords(table, previousTables[recordType]);
    }
  }
  const isUnchanged = RECORD_TYPES.every(type => tables[type] === previousTables[type]);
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
