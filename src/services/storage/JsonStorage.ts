import type { AsyncStorage } from '@react-native-async-storage/async-storage';

/** Raise this only with a migration that rewrites the keys of every earlier version. */
const STORAGE_FORMAT_VERSION = 1;

const parseJson = (text: string | null | undefined): unknown => {
  try {
    return text == null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
};

/** JSON values under keys that carry the format version and their owner. */
export class JsonStorage {
  private readonly storage: AsyncStorage;
  private readonly keyPrefix: string;

  constructor(storage: AsyncStorage, ownerId: string) {
    this.storage = storage;
    this.keyPrefix = `v${STORAGE_FORMAT_VERSION}:${ownerId}:`;
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(this.keyPrefix))
      .map(key => key.slice(this.keyPrefix.length));
  }

  /** A key whose value is missing or unreadable is absent from the result. */
  async readValues<Value>(keys: string[]): Promise<Map<string, Value>> {
    const texts = await this.readTexts(keys.map(key => this.keyPrefix + key));
    const values = new Map<string, Value>();
    for (const key of keys) {
      const value = parseJson(texts[this.keyPrefix + key]);
      if (value !== undefined) {
        values.set(key, value as Value);
      }
    }
    return values;
  }

  async readValue<Value>(key: string): Promise<Value | undefined> {
    return (await this.readValues<Value>([key])).get(key);
  }

  /** Writes the defined values, then removes the keys whose value is `undefined`. */
  async writeValues(values: ReadonlyMap<string, unknown>): Promise<void> {
    const texts: Record<string, string> = {};
    const removedKeys: string[] = [];
    values.forEach((value, key) => {
      if (value === undefined) {
        removedKeys.push(this.keyPrefix + key);
      } else {
        texts[this.keyPrefix + key] = JSON.stringify(value);
      }
    });
    if (removedKeys.length < values.size) {
      await this.storage.setMany(texts);
    }
    if (removedKeys.length > 0) {
      await this.storage.removeMany(removedKeys);
    }
  }

  writeValue(key: string, value: unknown): Promise<void> {
    return this.writeValues(new Map([[key, value]]));
  }

  async clear(): Promise<void> {
    const keys = await this.listKeys();
    await this.writeValues(new Map(keys.map(key => [key, undefined])));
  }

  /** On Android one unreadable value fails its whole batch, so the batch is then read by key. */
  private async readTexts(keys: string[]): Promise<Record<string, string | null>> {
    if (keys.length === 0) {
      return {};
    }
    try {
      return await this.storage.getMany(keys);
    } catch {
      const entries = await Promise.all(
        keys.map(async key => [key, await this.storage.getItem(key).catch(() => null)] as const),
      );
      return Object.fromEntries(entries);
    }
  }
}
