import { createStore, type StoreApi } from 'zustand/vanilla';
import { SerialTask } from '../../services/SerialTask';
import type { UserStorage } from '../../services/storage';
import { applyOutbox, applyOutboxToDetail } from './applyOutbox';
import { appendChange, isTextEntry, type LocalChange } from './outbox';
import { readDeferredTables, readLaunchState, type LaunchState } from './readSummaries';
import { getDetailKey, getTextContent, mapRecordTypes } from './recordFields';
import { RecordWriter } from './RecordWriter';
import { storeServerRecords } from './serverRecords';
import type {
  CreateBody,
  Fields,
  PersistedState,
  RecordDetail,
  RecordState,
  RecordSummary,
  RecordTable,
  RecordType,
  ServerRecord,
  TextWrite,
  UpdateBody,
} from './types';

type LocalFields<Type extends RecordType> = Partial<ServerRecord<Type>>;

const createEmptyState = (): RecordState => ({
  serverTables: mapRecordTypes(() => new Map()),
  serverDetails: new Map(),
  outbox: [],
  cursor: 0,
  tables: mapRecordTypes(() => new Map()),
  hasAllTables: false,
  hasStorageFailure: false,
});

/** One user's records on this device. A change shows at once, is stored, and waits in the outbox. */
export class RecordStore {
  readonly state: StoreApi<RecordState>;
  private readonly storage: UserStorage;
  private readonly saveTask = new SerialTask(() => this.saveChanges());
  private readonly tableLoadTask = new SerialTask(() => this.loadDeferredTables());
  private readonly detailLoadTask = new SerialTask(() => this.loadRequestedDetails());
  private readonly deferredKeys: string[];
  private readonly requestedDetailKeys = new Set<string>();
  private readonly unreadableDetailKeys = new Set<string>();
  private readonly writer: RecordWriter;
  private isClosed = false;

  /** Reads what the Library needs; `loadAllTables` reads the rest. */
  static async open(storage: UserStorage): Promise<RecordStore> {
    return new RecordStore(storage, await readLaunchState(storage.summaries));
  }

  private constructor(
    storage: UserStorage,
    { persisted, deferredKeys, unreadableKeys }: LaunchState,
  ) {
    const emptyState = createEmptyState();
    const tables = applyOutbox(persisted, emptyState);
    this.storage = storage;
    this.deferredKeys = deferredKeys;
    this.writer = new RecordWriter(storage, persisted);
    const hasAllTables = deferredKeys.length === 0;
    this.state = createStore(() => ({ ...emptyState, ...persisted, tables, hasAllTables }));
    this.discardUnreadableKeys(unreadableKeys);
  }

  /** Whatever reads a deferred table, or stores the server's records in one, awaits this first. */
  loadAllTables(): Promise<void> {
    return this.tableLoadTask.run();
  }

  getTable<Type extends RecordType>(recordType: Type): RecordTable<Type> {
    return this.state.getState().tables[recordType] as RecordTable<Type>;
  }

  getRecord<Type extends RecordType>(recordType: Type, recordId: string) {
    return this.getTable(recordType).get(recordId) as RecordSummary<Type> | undefined;
  }

  /** Returns `undefined` until `loadDetails` has read the record. */
  getDetail<Type extends RecordType>(recordType: Type, recordId: string) {
    const detail = applyOutboxToDetail(this.state.getState(), recordType, recordId);
    return detail as RecordDetail<Type> | undefined;
  }

  /** The calls of one render share a storage read and a state update. */
  async loadDetails(recordType: RecordType, recordIds: readonly string[]): Promise<void> {
    const findUnloadedKeys = () => {
      const { serverTables, serverDetails } = this.state.getState();
      return recordIds
        .filter(recordId => serverTables[recordType].has(recordId))
        .map(recordId => getDetailKey(recordType, recordId))
        .filter(detailKey => !serverDetails.has(detailKey));
    };
    const unloadedKeys = findUnloadedKeys();
    if (unloadedKeys.length === 0) {
      return;
    }
    unloadedKeys.forEach(detailKey => this.requestedDetailKeys.add(detailKey));
    await this.detailLoadTask.run();
    const unreadableKeys = findUnloadedKeys().filter(key => !this.unreadableDetailKeys.has(key));
    if (unreadableKeys.length > 0) {
      // A full pull restores the details. Reading them again meanwhile must not restart it.
      unreadableKeys.forEach(detailKey => this.unreadableDetailKeys.add(detailKey));
      this.update(() => ({ cursor: 0 }));
    }
  }

  createRecord<Type extends RecordType>(
    recordType: Type,
    recordId: string,
    body: CreateBody<Type>,
    localFields?: LocalFields<Type>,
  ): void {
    this.append({ recordType, recordId, operation: 'create', body: body as Fields, localFields });
  }

  updateRecord<Type extends RecordType>(
    recordType: Type,
    recordId: string,
    body: UpdateBody<Type>,
    localFields?: LocalFields<Type>,
  ): void {
    this.append({ recordType, recordId, operation: 'update', body: body as Fields, localFields });
  }

  deleteRecord(recordType: RecordType, recordId: string): void {
    this.append({ recordType, recordId, operation: 'delete', body: {} });
  }

  /**
   * `previousContent` is the text that the learner saw before this edit. When another device's
   * text has replaced it since, the write gets a stale base, so the server reports a conflict.
   */
  saveText<Type extends RecordType>(
    recordType: Type,
    recordId: string,
    write: TextWrite<Type>,
    previousContent: string,
  ): void {
    const state = this.state.getState();
    const detail = applyOutboxToDetail(state, recordType, recordId);
    if (!detail) {
      throw new Error(`save text: recordType=${recordType} recordId=${recordId} is not loaded`);
    }
    const pendingEntry = state.outbox.find(entry => isTextEntry(entry, recordId));
    const isCurrent = getTextContent(recordType, detail) === previousContent;
    const seenRevision = Math.max(0, Number(detail.revision) - (isCurrent ? 0 : 1));
    const body = { ...write, baseRevision: pendingEntry?.body.baseRevision ?? seenRevision };
    this.append({ recordType, recordId, operation: 'saveText', body });
  }

  /** Ends a conflict by keeping this device's text, or the other device's. */
  resolveTextConflict(recordType: RecordType, recordId: string, choice: 'local' | 'server'): void {
    this.update(({ outbox, serverDetails }) => {
      const otherEntries = outbox.filter(entry => !isTextEntry(entry, recordId));
      if (choice === 'server') {
        return { outbox: otherEntries };
      }
      const bodies = outbox.filter(entry => isTextEntry(entry, recordId)).map(entry => entry.body);
      const baseRevision = serverDetails.get(getDetailKey(recordType, recordId))?.revision;
      const body: Fields = Object.assign({}, ...bodies, { baseRevision });
      return {
        outbox: appendChange(otherEntries, { recordType, recordId, operation: 'saveText', body }),
      };
    });
  }

  /** Stores records that an online call returned, ahead of the change feed. */
  receiveRecords<Type extends RecordType>(recordType: Type, records: ServerRecord<Type>[]): void {
    this.update(state => storeServerRecords(state, { [recordType]: records }));
  }

  /** Applies a state transition, derives the visible tables, and schedules the save. */
  update(getChanges: (state: RecordState) => Partial<PersistedState>): void {
    if (!this.isClosed) {
      this.applyChanges(getChanges(this.state.getState()));
      this.saveTask.schedule();
    }
  }

  /** Resolves once the current state is on the device, and rejects if it cannot be written. */
  save(): Promise<void> {
    return this.saveTask.run();
  }

  /** Finishes the pending save and ignores later changes, such as a response that arrives late. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.saveTask.waitUntilIdle();
  }

  private applyChanges(changes: Partial<RecordState>): void {
    const state = this.state.getState();
    const nextState = { ...state, ...changes };
    this.state.setState({ ...nextState, tables: applyOutbox(nextState, state) });
  }

  private append(change: LocalChange): void {
    this.update(({ outbox }) => ({ outbox: appendChange(outbox, change) }));
  }

  private async loadDeferredTables(): Promise<void> {
    if (this.state.getState().hasAllTables) {
      return;
    }
    const { tables, unreadableKeys } = await readDeferredTables(
      this.storage.summaries,
      this.deferredKeys,
    );
    const serverTables = { ...this.state.getState().serverTables, ...tables };
    this.writer.addStoredTables(tables);
    this.applyChanges({ serverTables, hasAllTables: true });
    this.discardUnreadableKeys(unreadableKeys);
  }

  /** A full pull restores whatever the keys held. */
  private discardUnreadableKeys(keys: string[]): void {
    if (keys.length > 0) {
      this.writer.addUnreadableKeys(keys);
      this.update(() => ({ cursor: 0 }));
    }
  }

  private async loadRequestedDetails(): Promise<void> {
    const detailKeys = [...this.requestedDetailKeys];
    this.requestedDetailKeys.clear();
    const storedDetails = await this.storage.details.readValues<Fields>(detailKeys);
    if (storedDetails.size > 0) {
      // A detail that a pull delivered during the read is newer than the stored one.
      this.update(({ serverDetails }) => ({
        serverDetails: new Map([...storedDetails, ...serverDetails]),
      }));
    }
  }

  private async saveChanges(): Promise<void> {
    let hasStorageFailure = true;
    try {
      await this.writer.saveState(this.state.getState());
      hasStorageFailure = false;
    } finally {
      if (hasStorageFailure !== this.state.getState().hasStorageFailure) {
        this.state.setState({ hasStorageFailure });
      }
    }
  }
}
