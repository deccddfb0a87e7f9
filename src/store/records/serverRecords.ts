import type { Schemas } from '../../services/api';
import {
  getDefinition,
  getDetailKey,
  getParentId,
  mapRecordTypes,
  RECORD_TYPES,
  splitFields,
} from './recordFields';
import type { Fields, RecordState, RecordType } from './types';

export type ServerRecords = Pick<RecordState, 'serverTables' | 'serverDetails'>;

type RecordLists = Partial<Record<RecordType, readonly Fields[]>>;

/** Stores each record unless a later state of it is already stored. */
export const storeServerRecords = (current: ServerRecords, lists: RecordLists): ServerRecords => {
  const serverTables = { ...current.serverTables };
  const recordTypes = RECORD_TYPES.filter(recordType => lists[recordType]?.length);
  const hasDetails = (recordType: RecordType) => 'detailFields' in getDefinition(recordType);
  const details = recordTypes.some(hasDetails) ? new Map(current.serverDetails) : undefined;
  for (const recordType of recordTypes) {
    const table = new Map(serverTables[recordType]);
    lists[recordType]?.forEach(record => {
      const recordId = record.id as string;
      if (Number(record.changeSequence) >= Number(table.get(recordId)?.changeSequence ?? 0)) {
        const { summary, detail } = splitFields(recordType, record);
        table.set(recordId, summary);
        if (hasDetails(recordType)) {
          details?.set(getDetailKey(recordType, recordId), detail);
        }
      }
    });
    serverTables[recordType] = table;
  }
  return { serverTables, serverDetails: details ?? current.serverDetails };
};

/** Removes the records and their descendants. */
export const removeServerRecords = (
  current: ServerRecords,
  deletions: readonly Schemas['Deletion'][],
): ServerRecords => {
  if (deletions.length === 0) {
    return current;
  }
  const deletedIds = new Set(deletions.map(deletion => deletion.id));
  const serverTables = { ...current.serverTables };
  const serverDetails = new Map(current.serverDetails);
  for (const recordType of RECORD_TYPES) {
    const table = new Map(serverTables[recordType]);
    table.forEach((record, recordId) => {
      if (deletedIds.has(recordId) || deletedIds.has(getParentId(recordType, record) ?? '')) {
        deletedIds.add(recordId);
        table.delete(recordId);
        serverDetails.delete(getDetailKey(recordType, recordId));
      }
    });
    if (table.size < serverTables[recordType].size) {
      serverTables[recordType] = table;
    }
  }
  return { serverTables, serverDetails };
};

/** Deletions come last, so that a record that moved away from a deleted parent survives. */
export const applyChangeSets = (
  current: ServerRecords,
  changeSets: Schemas['ChangeSet'][],
): ServerRecords => {
  const lists = mapRecordTypes(type => changeSets.flatMap<Fields>(set => set[type] ?? []));
  return removeServerRecords(
    storeServerRecords(current, lists),
    changeSets.flatMap(set => set.deletions ?? []),
  );
};
