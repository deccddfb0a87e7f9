import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStore } from '../../store/records';
import { classifyFailure, getErrorCode, MAX_SERVER_ERROR_COUNT } from '../api';
import type { FilesAdapter } from '../device';
import { RetryTimer } from '../RetryTimer';
import { SerialTask } from '../SerialTask';
import type { JsonStorage } from '../storage';
import type { SyncEngine } from '../sync';
import type { Upload, UploadState } from './types';

const UPLOADS_KEY = 'uploads';

export interface Transfer {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

interface UploadQueueOptions {
  storage: JsonStorage;
  files: FilesAdapter;
  records: RecordStore;
  sync: SyncEngine;
  /** Advances an upload by one step, which ends by updating or removing it. */
  sendUpload: (upload: Upload, transfer: Transfer) => Promise<void>;
}

const isSendable = (upload: Upload) =>
  !upload.failureCode &&
  (upload.kind !== 'pdf' || upload.stage === 'uploading' || upload.stage === 'opening');

/** Files that wait on the device, across launches, until the server has each of them once. */
export class UploadQueue {
  readonly state: StoreApi<UploadState>;
  private readonly options: UploadQueueOptions;
  private readonly sendTask = new SerialTask(() => this.sendUploads());
  private readonly saveTask = new SerialTask(() =>
    this.options.storage.writeValue(UPLOADS_KEY, this.getUploads()),
  );
  private readonly retryTimer = new RetryTimer(() => this.resume());
  private readonly unsubscribe: () => void;
  private activeTransfer?: { uploadId: string; controller: AbortController };
  private isStopped = false;

  static async open(options: UploadQueueOptions): Promise<UploadQueue> {
    return new UploadQueue(options, (await options.storage.readValue<Upload[]>(UPLOADS_KEY)) ?? []);
  }

  private constructor(options: UploadQueueOptions, uploads: Upload[]) {
    this.options = options;
    this.state = createStore<UploadState>(() => ({ uploads }));
    this.unsubscribe = options.records.state.subscribe((state, previous) => {
      if (state.tables.chapters !== previous.tables.chapters) {
        this.removeOrphans(previous.tables.chapters);
        this.resume();
      }
    });
  }

  getUploads(): readonly Upload[] {
    return this.state.getState().uploads;
  }

  findUpload(uploadId: string): Upload | undefined {
    return this.getUploads().find(upload => upload.id === uploadId);
  }

  /** Resolves once the uploads would survive the app being killed. */
  async addUploads(uploads: Upload[]): Promise<void> {
    await this.options.records.save();
    this.setUploads([...this.getUploads(), ...uploads]);
    this.resume();
    await this.saveTask.waitUntilIdle();
  }

  updateUpload<Kind extends Upload>(uploadId: string, fields: Partial<Kind>): void {
    this.setUploads(
      this.getUploads().map(upload => (upload.id === uploadId ? { ...upload, ...fields } : upload)),
    );
  }

  retryUpload(uploadId: string): void {
    this.updateUpload(uploadId, { failureCode: undefined, serverErrorCount: 0 });
    this.resume();
  }

  /** Stops the upload if it is being sent, and deletes its file. */
  async removeUpload(uploadId: string): Promise<void> {
    const upload = this.findUpload(uploadId);
    if (!upload || this.isStopped) {
      return;
    }
    if (this.activeTransfer?.uploadId === uploadId) {
      this.activeTransfer.controller.abort();
    }
    this.setUploads(this.getUploads().filter(other => other !== upload));
    await this.saveTask.waitUntilIdle();
    // A file that cannot be deleted now goes with the user's directory at sign-out.
    await Promise.allSettled([this.options.files.removeFile(upload.file.fileName)]);
  }

  resume(): void {
    this.sendTask.schedule();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.unsubscribe();
    this.retryTimer.reset();
    this.activeTransfer?.controller.abort();
    await this.saveTask.waitUntilIdle();
  }

  private setUploads(uploads: readonly Upload[]): void {
    if (!this.isStopped) {
      this.state.setState({ uploads });
      this.saveTask.schedule();
    }
  }

  private removeOrphans(previousChapters: ReadonlyMap<string, unknown>): void {
    const chapters = this.options.records.getTable('chapters');
    this.getUploads()
      .filter(({ chapterId }) => previousChapters.has(chapterId) && !chapters.has(chapterId))
      .forEach(upload => this.removeUpload(upload.id));
  }

  private async sendUploads(): Promise<void> {
    let upload = this.getUploads().find(isSendable);
    while (upload && !this.isStopped) {
      if (!(await this.attemptUpload(upload))) {
        this.retryTimer.scheduleRetry();
        return;
      }
      this.retryTimer.reset();
      upload = this.getUploads().find(isSendable);
    }
  }

  /** Resolves to whether the queue can go on without waiting. */
  private async attemptUpload(upload: Upload): Promise<boolean> {
    const controller = new AbortController();
    const onProgress = (fraction: number) =>
      this.state.setState({ progress: { uploadId: upload.id, fraction } });
    this.activeTransfer = { uploadId: upload.id, controller };
    try {
      await this.options.sync.waitForOutbox();
      if (!controller.signal.aborted) {
        await this.options.sendUpload(upload, { signal: controller.signal, onProgress });
      }
      return true;
    } catch (error) {
      if (getErrorCode(error) === 'record_deleted') {
        // Its page or chapter is gone, so no screen could offer Retry.
        await this.removeUpload(upload.id);
        return true;
      }
      return controller.signal.aborted || this.recordFailure(upload, error);
    } finally {
      this.activeTransfer = undefined;
      this.state.setState({ progress: undefined });
    }
  }

  /** Returns whether the upload now waits for the learner. Its file is kept either way. */
  private recordFailure(upload: Upload, error: unknown): boolean {
    const failureKind = classifyFailure(error);
    if (failureKind === 'transient') {
      return false;
    }
    const serverErrorCount = upload.serverErrorCount + 1;
    const isSuspended = failureKind !== 'serverError' || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
    const failureCode = isSuspended ? getErrorCode(error) : undefined;
    this.updateUpload(upload.id, { serverErrorCount, failureCode });
    return isSuspended;
  }
}
