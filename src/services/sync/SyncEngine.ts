import { createStore } from 'zustand/vanilla';
import { selectRefusedEntries, type RecordState, type RecordStore } from '../../store/records';
import { findSendableEntry, removeEntry } from '../../store/records/outbox';
import { getErrorCode, type ApiClient, type ApiConnection, type AppErrorCode } from '../api';
import { RetryTimer } from '../RetryTimer';
import { SerialTask } from '../SerialTask';
import { pullChanges } from './pullChanges';
import { pushOutbox } from './pushOutbox';

/** Keystrokes within this delay share one request. */
const PUSH_DELAY_MS = 300;

export interface SyncState {
  isSyncing: boolean;
  /** The device has read the change feed to its end, in this launch or an earlier one. */
  hasSynced: boolean;
  /** Why the last sync failed; absent after a success. */
  errorCode?: AppErrorCode;
}

/** Sends the outbox and then reads the change feed, one such cycle at a time. */
export class SyncEngine {
  readonly state = createStore<SyncState>(() => ({ isSyncing: false, hasSynced: false }));
  private readonly connection: ApiConnection;
  private readonly api: ApiClient;
  private readonly records: RecordStore;
  private readonly syncTask = new SerialTask(() => this.runCycle());
  private readonly retryTimer = new RetryTimer(() => this.requestSync());
  private readonly unsubscribe: () => void;
  private pushTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(connection: ApiConnection, api: ApiClient, records: RecordStore) {
    this.connection = connection;
    this.api = api;
    this.records = records;
    this.state.setState({ hasSynced: records.state.getState().cursor > 0 });
    this.unsubscribe = records.state.subscribe((state, previous) =>
      this.handleRecordChange(state, previous),
    );
  }

  /** Starts a cycle. A failure goes to `state` and is retried. */
  requestSync(): void {
    this.syncTask.schedule();
  }

  /** Runs a whole cycle, and rejects if it fails. */
  syncNow(): Promise<void> {
    return this.syncTask.run();
  }

  /** Online calls await this first, so that the server knows every local change. */
  async waitForOutbox(): Promise<void> {
    if (findSendableEntry(this.records.state.getState().outbox)) {
      await this.syncNow();
    }
  }

  retryRefusedChanges(): void {
    this.records.update(({ outbox }) => {
      const refusedEntries = selectRefusedEntries(outbox);
      return {
        outbox: outbox.map(entry =>
          refusedEntries.includes(entry)
            ? { ...entry, failureCode: undefined, serverErrorCount: 0 }
            : entry,
        ),
      };
    });
    this.requestSync();
  }

  discardChange(entryId: string): void {
    this.records.update(({ outbox }) => ({ outbox: removeEntry(outbox, entryId) }));
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    this.retryTimer.reset();
    clearTimeout(this.pushTimer);
  }

  private handleRecordChange(state: RecordState, previous: RecordState): void {
    const isCursorReset = state.cursor < previous.cursor;
    const hasNewChange = state.outbox !== previous.outbox && findSendableEntry(state.outbox);
    // After a failure, the retry timer alone decides when to try again.
    const { isSyncing, errorCode } = this.state.getState();
    if (isCursorReset || (hasNewChange && !isSyncing && !errorCode)) {
      this.schedulePush();
    }
  }

  private schedulePush(): void {
    clearTimeout(this.pushTimer);
    this.pushTimer = setTimeout(() => this.requestSync(), PUSH_DELAY_MS);
  }

  private async runCycle(): Promise<void> {
    if (this.isStopped) {
      return;
    }
    this.state.setState({ isSyncing: true });
    try {
      await this.records.loadAllTables();
      await pushOutbox(this.connection, this.records, () => this.isStopped);
      await pullChanges(this.api, this.records, () => this.isStopped);
    } catch (error) {
      this.state.setState({ isSyncing: false, errorCode: getErrorCode(error) });
      if (!this.isStopped) {
        this.retryTimer.scheduleRetry();
      }
      throw error;
    }
    this.retryTimer.reset();
    this.state.setState({ isSyncing: false, hasSynced: true, errorCode: undefined });
    if (!this.isStopped && findSendableEntry(this.records.state.getState().outbox)) {
      this.schedulePush();
    }
  }
}
