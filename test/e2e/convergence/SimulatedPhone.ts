import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../../src/services/api';
import { openUserStorage } from '../../../src/services/storage';
import { SyncEngine } from '../../../src/services/sync';
import { createLibraryActions } from '../../../src/store/actions/createLibraryActions';
import { createPracticeActions } from '../../../src/store/actions/createPracticeActions';
import { getDetailKey, hasTextConflict, RecordStore } from '../../../src/store/records';
import { apiUrl } from '../support/settings';

/** The connection drops at a sync's request number `requestIndex`, before or after the server acts. */
export interface NetworkFault {
  requestIndex: number;
  isApplied: boolean;
}

const createMemoryDatabase = (): AsyncStorage => {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async texts => Object.entries(texts).forEach(([key, text]) => values.set(key, text)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
};

const DEVICE_HEADER = 'X-Simulated-Phone';
const phonesById = new Map<string, SimulatedPhone>();
const realFetch = globalThis.fetch;

globalThis.fetch = (input, init) => {
  const phoneId = input instanceof Request && input.headers.get(DEVICE_HEADER);
  const phone = phoneId && phonesById.get(phoneId);
  return phone ? phone.sendRequest(input) : realFetch(input, init);
};

/** The app's record store and sync engine on the real server, offline except during `sync`. */
export class SimulatedPhone {
  records!: RecordStore;
  library!: ReturnType<typeof createLibraryActions>;
  practice!: ReturnType<typeof createPracticeActions>;
  private syncEngine!: SyncEngine;
  private readonly storage = openUserStorage(createMemoryDatabase, 'learner');
  private readonly headers: Record<string, string>;
  private network?: { requestCount: number; fault?: NetworkFault };

  private constructor(headers: Record<string, string>) {
    const phoneId = randomUUID();
    this.headers = { ...headers, [DEVICE_HEADER]: phoneId };
    phonesById.set(phoneId, this);
  }

  static async signIn(headers: Record<string, string>): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone(headers);
    await phone.launch();
    await phone.sync();
    return phone;
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.launch();
  }

  async stop(): Promise<void> {
    this.syncEngine.stop();
    await this.records.close();
  }

  async sync(fault?: NetworkFault): Promise<void> {
    this.network = { requestCount: 0, fault };
    try {
      await this.syncEngine.syncNow();
    } catch (error) {
      if (!fault) {
        throw error;
      }
    } finally {
      this.network = undefined;
    }
  }

  async sendRequest(request: Request): Promise<Response> {
    const { network } = this;
    if (network && network.requestCount++ !== network.fault?.requestIndex) {
      return realFetch(request);
    }
    if (network?.fault?.isApplied) {
      await realFetch(request);
    }
    throw new TypeError('Network request failed');
  }

  async readText(pageId: string): Promise<string> {
    await this.records.loadDetails('pages', [pageId]);
    return this.records.getDetail('pages', pageId)?.editedText ?? '';
  }

  async appendText(pageId: string, addition: string, approved: boolean): Promise<void> {
    const previousText = await this.readText(pageId);
    const write = { text: `${previousText} ${addition}`, approved, flaggedWords: [] };
    this.records.saveText('pages', pageId, write, previousText);
  }

  /** Settles each conflict as a learner who keeps the words of both texts. */
  async mergeConflicts(): Promise<void> {
    for (const pageId of this.records.getTable('pages').keys()) {
      const localWords = new Set((await this.readText(pageId)).split(/\s+/));
      const { outbox, serverDetails } = this.records.state.getState();
      if (hasTextConflict(outbox, pageId)) {
        const serverText = String(serverDetails.get(getDetailKey('pages', pageId))?.editedText);
        const newWords = serverText.split(/\s+/).filter(word => !localWords.has(word));
        await this.appendText(pageId, newWords.join(' '), false);
        this.records.resolveTextConflict('pages', pageId, 'local');
      }
    }
  }

  /** The records that the learner edits. Drafted items are left out: they arrive at their own pace. */
  async readSnapshot() {
    const { tables, outbox } = this.records.state.getState();
    const texts = new Map<string, string>();
    for (const pageId of tables.pages.keys()) {
      texts.set(pageId, await this.readText(pageId));
    }
    const { chapters, pages, attempts, errorEntries } = tables;
    return { chapters, pages, texts, attempts, errorEntries, outbox };
  }

  private async launch(): Promise<void> {
    const connection = { apiUrl, headers: this.headers };
    const api = createApiClient(connection);
    this.records = await RecordStore.open(this.storage);
    await this.records.loadAllTables();
    this.syncEngine = new SyncEngine(connection, api, this.records);
    this.library = createLibraryActions(this.records);
    this.practice = createPracticeActions({ api, records: this.records, sync: this.syncEngine });
  }
}
