import type { UserStorage } from '../../services/storage';
import { CURSOR_KEY } from './summaryKeys';
import type { PersistedState, UntypedTables } from './types';
import { writeStateChanges } from './writeStateChanges';

/** Tracks what the device's storage holds, so that a save writes only the difference. */
export class RecordWriter {
  private readonly storage: UserStorage;
  private storedState: PersistedState;
  /** Read from the storage since the last save began. */
  private addedTables: Partial<UntypedTables> = {};
  private unreadableKeys: string[] = [];

  constructor(storage: UserStorage, storedState: PersistedState) {
    this.storage = storage;
    this.storedState = storedState;
  }

  addStoredTables(tables: Partial<UntypedTables>): void {
    this.addedTables = tables;
  }

  /** The next save removes these keys and the cursor before it writes anything. */
  addUnreadableKeys(keys: string[]): void {
    this.unreadableKeys = [...this.unreadableKeys, ...keys];
  }

  /** Call it with the current state, and never while another call is running. */
  async saveState(state: PersistedState): Promise<void> {
    const serverTables = { ...this.storedState.serverTables, ...this.addedTables };
    this.storedState = { ...this.storedState, serverTables };
    this.addedTables = {};
    await this.removeUnreadableKeys();
    await writeStateChanges(this.storage, this.storedState, state);
    this.storedState = state;
  }

  private async removeUnreadableKeys(): Promise<void> {
    const keys = this.unreadableKeys;
    if (keys.length > 0) {
      await this.storage.summaries.writeValue(CURSOR_KEY, undefined);
      this.storedState = { ...this.storedState, cursor: 0 };
      await this.storage.summaries.writeValues(new Map(keys.map(key => [key, undefined])));
      this.unreadableKeys = this.unreadableKeys.slice(keys.length);
    }
  }
}
