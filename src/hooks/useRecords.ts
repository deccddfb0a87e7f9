import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUserServices } from '../services/appServices';
import {
  applyOutboxToDetail,
  getDetailKey,
  hasTextConflict,
  selectChildren,
  type RecordDetail,
  type RecordState,
  type RecordSummary,
  type RecordTable,
  type RecordType,
} from '../store/records';

export const useRecordState = <Value>(select: (state: RecordState) => Value): Value =>
  useStore(useUserServices().records.state, select);

/** All records of a type, by id, with the unsent changes applied. */
export const useRecords = <Type extends RecordType>(recordType: Type) =>
  useRecordState(state => state.tables[recordType] as RecordTable<Type>);

/** Returns `undefined` once the record is deleted, on this device or another. */
export const useRecord = <Type extends RecordType>(
  recordType: Type,
  recordId: string | undefined,
) =>
  useRecordState(state => state.tables[recordType].get(recordId ?? '')) as
    RecordSummary<Type> | undefined;

/** The records under one parent, in no particular order. */
export const useChildRecords = <Type extends RecordType>(recordType: Type, parentId: string) =>
  useRecordState(
    useShallow(state =>
      selectChildren(recordType, state.tables[recordType] as RecordTable<Type>, parentId),
    ),
  );

/** Loads the details of `recordIds`; cached details are not read again. */
export const useLoadDetails = (recordType: RecordType, recordIds: readonly string[]): void => {
  const { records } = useUserServices();
  useEffect(() => {
    void records.loadDetails(recordType, recordIds);
  }, [records, recordType, recordIds]);
};

/** Loads a record's long fields; returns `undefined` until they are read. */
export const useRecordDetail = <Type extends RecordType>(recordType: Type, recordId: string) => {
  const { records } = useUserServices();
  useLoadDetails(
    recordType,
    useMemo(() => [recordId], [recordId]),
  );
  return useRecordState(useShallow(() => records.getDetail(recordType, recordId)));
};

/** Returns `undefined` while the long fields load, and once the record is deleted. */
export const useFullRecord = <Type extends RecordType>(recordType: Type, recordId: string) => {
  const summary = useRecord(recordType, recordId);
  const detail = useRecordDetail(recordType, recordId);
  return useMemo(() => summary && detail && { ...summary, ...detail }, [summary, detail]);
};

/** Loads many records' long fields; each is absent until it is read. Memoise `recordIds`. */
export const useRecordDetails = <Type extends RecordType>(
  recordType: Type,
  recordIds: readonly string[],
): ReadonlyMap<string, RecordDetail<Type>> => {
  const serverDetails = useRecordState(state => state.serverDetails);
  const outbox = useRecordState(state => state.outbox);
  useLoadDetails(recordType, recordIds);
  return useMemo(() => {
    const details = new Map<string, RecordDetail<Type>>();
    for (const recordId of recordIds) {
      const detail = applyOutboxToDetail({ serverDetails, outbox }, recordType, recordId);
      if (detail) {
        details.set(recordId, detail as RecordDetail<Type>);
      }
    }
    return details;
  }, [serverDetails, outbox, recordType, recordIds]);
};

/** The other device's detail fields while they conflict with this device's text. */
export const useConflictingDetail = <Type extends RecordType>(recordType: Type, recordId: string) =>
  useRecordState(({ outbox, serverDetails }) =>
    hasTextConflict(outbox, recordId)
      ? serverDetails.get(getDetailKey(recordType, recordId))
      : undefined,
  ) as RecordDetail<Type> | undefined;
