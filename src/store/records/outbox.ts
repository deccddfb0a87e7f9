import { v4 as createUuid } from 'uuid';
import type { AppErrorCode } from '../../services/api';
import { getEntryFields, getParentId, getTextContent } from './recordFields';
import type { Fields, Outbox, OutboxEntry } from './types';

export type LocalChange = Pick<
  OutboxEntry,
  'recordType' | 'recordId' | 'operation' | 'body' | 'localFields'
>;

export const isTextEntry = (entry: OutboxEntry, recordId: string) =>
  entry.recordId === recordId && entry.operation === 'saveText';

export const hasTextConflict = (outbox: Outbox, recordId: string) =>
  outbox.some(entry => entry.recordId === recordId && entry.failureCode === 'revision_conflict');

export const replaceEntry = (outbox: Outbox, entryId: string, fields: Partial<OutboxEntry>) =>
  outbox.map(entry => (entry.id === entryId ? { ...entry, ...fields } : entry));

export const removeEntry = (outbox: Outbox, entryId: string) =>
  outbox.filter(entry => entry.id !== entryId);

const canCoalesce = (entry: OutboxEntry, change: LocalChange) =>
  !entry.wasSent &&
  entry.operation === change.operation &&
  (change.operation === 'update' || change.operation === 'saveText') &&
  // A move must stay behind the entry that creates its destination.
  getParentId(change.recordType, change.body) === undefined;

const coalesceChange = (entry: OutboxEntry, change: LocalChange): Partial<OutboxEntry> => ({
  body: { ...entry.body, ...change.body },
  localFields: { ...entry.localFields, ...change.localFields },
  // The edit may fix what was refused, but only the learner's choice settles a conflict.
  failureCode: entry.failureCode === 'revision_conflict' ? entry.failureCode : undefined,
});

export const appendChange = (outbox: Outbox, change: LocalChange): Outbox => {
  const lastEntry = outbox.filter(entry => entry.recordId === change.recordId).at(-1);
  if (lastEntry && canCoalesce(lastEntry, change)) {
    return replaceEntry(outbox, lastEntry.id, coalesceChange(lastEntry, change));
  }
  const position = (outbox.at(-1)?.position ?? 0) + 1;
  const entry = { ...change, id: createUuid(), position, wasSent: false, serverErrorCount: 0 };
  const isSuperseded = (earlier: OutboxEntry) =>
    change.operation === 'delete' && earlier.recordId === change.recordId && !earlier.wasSent;
  // A create is still sent, because an earlier entry may move a record under it.
  const keptEntries = outbox.filter(
    earlier => !isSuperseded(earlier) || (earlier.operation === 'create' && !earlier.failureCode),
  );
  return [...keptEntries, entry];
};

/**
 * Removes an acknowledged entry. Later text writes were typed over its text, so they move to the
 * stored revision, unless another device has changed the text since.
 */
export const completeEntry = (outbox: Outbox, entry: OutboxEntry, stored?: Fields): Outbox => {
  const remaining = removeEntry(outbox, entry.id);
  if (!stored || entry.operation === 'update') {
    return remaining;
  }
  const sentContent = getTextContent(entry.recordType, getEntryFields(entry));
  if (sentContent !== getTextContent(entry.recordType, stored)) {
    return remaining;
  }
  return remaining.map(later =>
    isTextEntry(later, entry.recordId)
      ? { ...later, body: { ...later.body, baseRevision: stored.revision } }
      : later,
  );
};

/** A refused entry was not applied, so later edits may still coalesce into it. */
export const refuseEntry = (outbox: Outbox, entry: OutboxEntry, code: AppErrorCode): Outbox => {
  const laterEntries = outbox.filter(
    later => later.recordId === entry.recordId && later.position > entry.position,
  );
  if (laterEntries.some(later => later.operation === 'delete')) {
    return removeEntry(outbox, entry.id);
  }
  const nextText = laterEntries.find(later => isTextEntry(later, entry.recordId));
  if (entry.operation === 'saveText' && nextText) {
    const body = { ...entry.body, ...nextText.body };
    return replaceEntry(removeEntry(outbox, entry.id), nextText.id, { body });
  }
  return replaceEntry(outbox, entry.id, { failureCode: code, wasSent: false });
};

/** The first entry that is neither suspended nor dependent on a suspended one. */
export const findSendableEntry = (outbox: Outbox): OutboxEntry | undefined => {
  const heldOperations = new Set<string>();
  const isHeld = (recordId: string | undefined, operation: OutboxEntry['operation']) =>
    heldOperations.has(`${recordId}:${operation}`);

  for (const entry of outbox) {
    const { recordType, recordId, operation } = entry;
    const isWaiting =
      entry.failureCode !== undefined ||
      isHeld(recordId, operation) ||
      isHeld(recordId, 'create') ||
      isHeld(getParentId(recordType, entry.body), 'create');
    if (!isWaiting) {
      return entry;
    }
    heldOperations.add(`${recordId}:${operation}`);
  }
  return undefined;
};

/** The suspended entries that Retry can help; a conflict needs the learner's choice instead. */
export const selectRefusedEntries = (outbox: Outbox): Outbox =>
  outbox.filter(entry => entry.failureCode && entry.failureCode !== 'revision_conflict');
