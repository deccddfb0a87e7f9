import type { OutboxEntry, RecordStore } from '../../store/records';
import {
  completeEntry,
  findSendableEntry,
  refuseEntry,
  removeEntry,
  replaceEntry,
} from '../../store/records/outbox';
import { removeServerRecords, storeServerRecords } from '../../store/records/serverRecords';
import type { Fields } from '../../store/records/types';
import { classifyFailure, getErrorCode, MAX_SERVER_ERROR_COUNT, type ApiConnection } from '../api';
import { sendOutboxEntry } from './sendOutboxEntry';

const acknowledgeEntry = (records: RecordStore, entry: OutboxEntry, stored?: Fields) =>
  records.update(state => ({
    ...(stored
      ? storeServerRecords(state, { [entry.recordType]: [stored] })
      : removeServerRecords(state, [{ recordType: entry.recordType, id: entry.recordId }])),
    outbox: completeEntry(state.outbox, entry, stored),
  }));

/** Rethrows a failure that should stop the push until the next attempt. */
const handleFailure = (records: RecordStore, entry: OutboxEntry, error: unknown): void => {
  const failureKind = classifyFailure(error);
  const failureCode = getErrorCode(error);
  if (failureKind === 'transient') {
    throw error;
  }
  if (failureKind === 'deleted' && entry.operation === 'delete') {
    acknowledgeEntry(records, entry);
  } else if (failureKind === 'deleted') {
    // The deleted record may be a move's destination, so only the change feed removes records.
    records.update(({ outbox }) => ({ outbox: removeEntry(outbox, entry.id) }));
  } else if (failureKind === 'refused') {
    records.update(({ outbox }) => ({ outbox: refuseEntry(outbox, entry, failureCode) }));
  } else {
    const serverErrorCount = entry.serverErrorCount + 1;
    const isSuspended = serverErrorCount >= MAX_SERVER_ERROR_COUNT;
    const fields = { serverErrorCount, failureCode: isSuspended ? failureCode : undefined };
    records.update(({ outbox }) => ({ outbox: replaceEntry(outbox, entry.id, fields) }));
    if (!isSuspended) {
      throw error;
    }
  }
};

const pushEntry = async (connection: ApiConnection, records: RecordStore, entry: OutboxEntry) => {
  if (!entry.wasSent) {
    records.update(({ outbox }) => ({ outbox: replaceEntry(outbox, entry.id, { wasSent: true }) }));
  }
  // `wasSent` must survive a crash. If the device cannot store it, sending still protects the change.
  await Promise.allSettled([records.save()]);
  await sendOutboxEntry(connection, entry).then(
    stored => acknowledgeEntry(records, entry, stored),
    (error: unknown) => handleFailure(records, entry, error),
  );
};

/** Sends, in order, the entries that were in the outbox when it was called. */
export const pushOutbox = async (
  connection: ApiConnection,
  records: RecordStore,
  isStopped: () => boolean,
): Promise<void> => {
  const entryIds = new Set(records.state.getState().outbox.map(entry => entry.id));
  while (!isStopped()) {
    const entry = findSendableEntry(records.state.getState().outbox);
    if (!entry || !entryIds.has(entry.id)) {
      return;
    }
    await pushEntry(connection, records, entry);
  }
};
