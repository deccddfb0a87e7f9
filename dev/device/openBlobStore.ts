export interface BlobStore {
  listKeys(): string[];
  getBlob(key: string): Blob | undefined;
  getUri(key: string): string | undefined;
  putBlob(key: string, blob: Blob): Promise<string>;
  removeBlob(key: string): Promise<void>;
}

const getCachePath = (key: string) => `/${encodeURIComponent(key)}`;

/** Keeps blobs across reloads in the Cache API, with an object URL for each. */
export const openBlobStore = async (cacheName: string): Promise<BlobStore> => {
  const cache = await caches.open(cacheName);
  const entries = new Map<string, { blob: Blob; uri: string }>();

  const addEntry = (key: string, blob: Blob) => {
    const uri = URL.createObjectURL(blob);
    entries.set(key, { blob, uri });
    return uri;
  };

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) {
      addEntry(decodeURIComponent(new URL(request.url).pathname.slice(1)), await response.blob());
    }
  }

  return {
    listKeys: () => [...entries.keys()],
    getBlob: key => entries.get(key)?.blob,
    getUri: key => entries.get(key)?.uri,
    async putBlob(key, blob) {
      await cache.put(getCachePath(key), new Response(blob));
      return addEntry(key, blob);
    },
    async removeBlob(key) {
      URL.revokeObjectURL(entries.get(key)?.uri ?? '');
      entries.delete(key);
      await cache.delete(getCachePath(key));
    },
  };
};
