import { createStore } from 'zustand/vanilla';
import type { PageSummary, RecordStore, RecordTable } from '../../store/records';
import { classifyFailure, readData, type ApiClient, type Schemas } from '../api';
import { SerialTask } from '../SerialTask';
import type { JsonStorage } from '../storage';
import { getMediaPath, type MediaLoader } from './createMediaLoader';
import { sharePendingCalls } from './sharePendingCalls';

interface PageCacheOptions {
  api: ApiClient;
  media: MediaLoader;
  storage: JsonStorage;
  records: RecordStore;
}

interface PageCacheState {
  /** The extractions whose words and image are both on the device. */
  readyExtractionIds: ReadonlySet<string>;
}

/** Keeps the image and words of every page that needs review, and of every page once opened. */
export class PageCache {
  readonly state = createStore<PageCacheState>(() => ({ readyExtractionIds: new Set() }));
  readonly loadExtraction = sharePendingCalls(id => this.readOrDownloadExtraction(id));
  private readonly options: PageCacheOptions;
  private readonly prefetchTask = new SerialTask(() => this.prefetchPages());
  private readonly unsubscribe: () => void;
  private isStopped = false;

  constructor(options: PageCacheOptions) {
    this.options = options;
    this.unsubscribe = options.records.state.subscribe((state, previous) => {
      if (state.serverTables.pages !== previous.serverTables.pages) {
        const pages = state.serverTables.pages as RecordTable<'pages'>;
        const previousPages = previous.serverTables.pages as RecordTable<'pages'>;
        previousPages.forEach(page => this.evictUnusedFiles(page, pages.get(page.id)));
      }
    });
  }

  /** A failed download is tried again by the next call. */
  prefetch(): void {
    this.prefetchTask.schedule();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
  }

  private async readOrDownloadExtraction(extractionId: string): Promise<Schemas['Extraction']> {
    const { api, storage } = this.options;
    const stored = await storage.readValue<Schemas['Extraction']>(extractionId);
    if (stored) {
      return stored;
    }
    const params = { path: { id: extractionId } };
    const extraction = await readData(api.GET('/extractions/{id}', { params }));
    if (!this.isStopped) {
      // A full device can still show the page while it is online.
      await Promise.allSettled([storage.writeValue(extractionId, extraction)]);
    }
    return extraction;
  }

  private async prefetchPages(): Promise<void> {
    const { records, storage } = this.options;
    const { readyExtractionIds } = this.state.getState();
    const pages = [...records.getTable('pages').values()].filter(
      ({ status, extractionId }) =>
        status === 'needs_review' && extractionId && !readyExtractionIds.has(extractionId),
    );
    const storedIds = new Set(pages.length > 0 ? await storage.listKeys() : []);
    for (const page of pages) {
      if (this.isStopped) {
        return;
      }
      await this.prefetchPage(page, storedIds).catch((error: unknown) => {
        // Without a connection the other pages would fail too; one bad page must not block them.
        if (classifyFailure(error) === 'transient') {
          throw error;
        }
      });
    }
  }

  private async prefetchPage(page: PageSummary, storedIds: ReadonlySet<string>): Promise<void> {
    const { extractionId, imageKey, thumbKey } = page;
    if (!extractionId || !imageKey || !thumbKey) {
      return;
    }
    await Promise.all([
      storedIds.has(extractionId) || this.loadExtraction(extractionId),
      this.options.media.loadMedia(getMediaPath(imageKey)),
      this.options.media.loadMedia(getMediaPath(thumbKey)),
    ]);
    this.state.setState(({ readyExtractionIds }) => ({
      readyExtractionIds: new Set(readyExtractionIds).add(extractionId),
    }));
  }

  private evictUnusedFiles(previous: PageSummary, current: PageSummary | undefined): void {
    if (previous === current) {
      return;
    }
    const findUnused = (...fields: (keyof PageSummary & `${string}${'Key' | 'Id'}`)[]) =>
      fields
        .flatMap(field => previous[field] ?? [])
        .filter(value => !fields.some(field => current?.[field] === value));
    const { media, storage } = this.options;
    void Promise.allSettled([
      ...findUnused('imageKey', 'thumbKey').map(key => media.removeMedia(getMediaPath(key))),
      ...findUnused('extractionId', 'latestExtractionId').map(id =>
        storage.writeValue(id, undefined),
      ),
    ]);
  }
}
