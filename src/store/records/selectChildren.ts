import { getParentId } from './recordFields';
import type { RecordSummary, RecordTable, RecordType } from './types';

const NO_CHILDREN: readonly never[] = [];

// A table is immutable, so its index is built once and shared by every screen.
const childIndexes = new WeakMap<object, Map<string | undefined, unknown[]>>();

const indexByParent = <Type extends RecordType>(recordType: Type, table: RecordTable<Type>) => {
  const index = new Map<string | undefined, unknown[]>();
  table.forEach(record => {
    const parentId = getParentId(recordType, record);
    const children = index.get(parentId) ?? [];
    children.push(record);
    index.set(parentId, children);
  });
  childIndexes.set(table, index);
  return index;
};

/** The records of a table that belong to one parent, in no particular order. */
export const selectChildren = <Type extends RecordType>(
  recordType: Type,
  table: RecordTable<Type>,
  parentId: string,
): readonly RecordSummary<Type>[] => {
  const index = childIndexes.get(table) ?? indexByParent(recordType, table);
  return (index.get(parentId) as RecordSummary<Type>[] | undefined) ?? NO_CHILDREN;
};
