import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import type { RecordStore } from '../../store/records';
import { classifyFailure, getErrorCode, type AppErrorCode } from '../api';
import type { StoredFile } from '../device';
import { RetryTimer } from '../RetryTimer';
import { SerialTask } from '../SerialTask';
import type { JsonStorage } from '../storage';
import type { SyncEngine } from '../sync';
import { transcribeRecording, type TranscriptionClient } from './transcribeRecording';

const STORAGE_KEY = 'recordings';

/** A spoken answer that has not been submitted. An item has at most one. */
export interface Recording {
  itemId: string;
  file: StoredFile;
  durationMs: number;
  /** Only a `queued` recording is transcribed without the learner asking. */
  status: 'queued' | 'stopped' | 'failed' | 'transcribed';
  /** Why it is `failed`, or why a `queued` one is waiting for another try. */
  errorCode?: AppErrorCode;
  /** Empty until `transcribed`, and for silence. */
  recognizedText: string;
  editedText: string;
}

interface RecordingQueueOptions extends TranscriptionClient {
  records: RecordStore;
  sync: SyncEngine;
  storage: JsonStorage;
}

/** Keeps recordings on the device, and transcribes them whenever the server is reachable. */
export class RecordingQueue {
  readonly state: StoreApi<{ recordings: Recording[] }>;
  private readonly options: RecordingQueueOptions;
  private readonly transcribeTask = new SerialTask(() => this.transcribeQueuedRecordings());
  private readonly saveTask = new SerialTask(() =>
    this.options.storage.writeValue(STORAGE_KEY, this.state.getState().recordings),
  );
  private readonly retryTimer = new RetryTimer(() => this.resume());
  private readonly unsubscribe: () => void;
  private activeRequest?: { itemId: string; controller: AbortController };
  private isStopped = false;

  private constructor(options: RecordingQueueOptions, recordings: Recording[]) {
    this.options = options;
    this.state = createStore(() => ({ recordings }));
    this.unsubscribe = options.records.state.subscribe((state, previous) => {
      // An item whose book is deleted before its table is read leaves only `serverTables`.
      const isDeleted = (itemId: string) =>
        (['tables', 'serverTables'] as const).some(
          name =>
            previous[name].practiceItems.has(itemId) && !state[name].practiceItems.has(itemId),
        );
      for (const { itemId } of this.state.getState().recordings) {
        if (isDeleted(itemId)) {
          void this.removeRecording(itemId);
        }
      }
    });
  }

  static async open(options: RecordingQueueOptions): Promise<RecordingQueue> {
    const recordings = await options.storage.readValue<Recording[]>(STORAGE_KEY);
    return new RecordingQueue(options, recordings ?? []);
  }

  async addRecording(itemId: string, file: StoredFile, durationMs: number): Promise<void> {
    if (this.isStopped) {
      await this.options.files.removeFile(file.fileName);
      return;
    }
    const texts = { recognizedText: '', editedText: '' };
    await this.replaceRecording(itemId, { itemId, file, durationMs, status: 'queued', ...texts });
    this.resume();
  }

  removeRecording(itemId: string): Promise<void> {
    return this.replaceRecording(itemId);
  }

  editText(itemId: string, editedText: string): void {
    this.updateRecording(itemId, { editedText });
  }

  stopTranscription(itemId: string): void {
    this.abortRequest(itemId);
    this.updateRecording(itemId, { status: 'stopped', errorCode: undefined });
  }

  retryTranscription(itemId: string): void {
    this.updateRecording(itemId, { status: 'queued', errorCode: undefined });
    this.resume();
  }

  resume(): void {
    this.transcribeTask.schedule();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.unsubscribe();
    this.retryTimer.reset();
    this.activeRequest?.controller.abort();
    await this.saveTask.waitUntilIdle();
  }

  private async replaceRecording(itemId: string, replacement?: Recording): Promise<void> {
    const { recordings } = this.state.getState();
    const replaced = recordings.find(recording => recording.itemId === itemId);
    const others = recordings.filter(recording => recording !== replaced);
    this.abortRequest(itemId);
    this.state.setState({ recordings: replacement ? [...others, replacement] : others });
    await this.saveTask.run();
    if (replaced) {
      await this.options.files.removeFile(replaced.file.fileName);
    }
  }

  private updateRecording(itemId: string, changes: Partial<Recording>): void {
    this.state.setState(({ recordings }) => ({
      recordings: recordings.map(recording =>
        recording.itemId === itemId ? { ...recording, ...changes } : recording,
      ),
    }));
    this.saveTask.schedule();
  }

  private abortRequest(itemId: string): void {
    if (this.activeRequest?.itemId === itemId) {
      this.activeRequest.controller.abort();
    }
  }

  private async transcribeQueuedRecordings(): Promise<void> {
    await this.options.records.loadAllTables();
    while (!this.isStopped && onlineManager.isOnline()) {
      const items = this.options.records.getTable('practiceItems');
      // The latest goes first, since the learner may be waiting for it.
      const recording = this.state
        .getState()
        .recordings.filter(({ status, itemId }) => status === 'queued' && items.has(itemId))
        .at(-1);
      if (!recording) {
        this.retryTimer.reset();
        return;
      }
      if (!(await this.transcribe(recording))) {
        this.retryTimer.scheduleRetry();
        return;
      }
    }
  }

  /** Resolves to whether the queue can go on without waiting. */
  private async transcribe({ itemId, file }: Recording): Promise<boolean> {
    const controller = new AbortController();
    const { signal } = controller;
    const item = this.options.records.getTable('practiceItems').get(itemId);
    this.activeRequest = { itemId, controller };
    this.updateRecording(itemId, { errorCode: undefined });
    try {
      await this.options.sync.waitForOutbox();
      const text = await transcribeRecording(this.options, {
        file,
        signal,
        chapterId: item?.chapterId ?? '',
        purpose: item?.mode === 'exact' ? 'recitation' : 'answer',
      });
      if (!signal.aborted) {
        const texts = { recognizedText: text, editedText: text };
        this.updateRecording(itemId, { status: 'transcribed', ...texts });
      }
      return true;
    } catch (error) {
      if (signal.aborted) {
        return true;
      }
      const isTransient = classifyFailure(error) === 'transient';
      const status = isTransient ? 'queued' : 'failed';
      this.updateRecording(itemId, { status, errorCode: getErrorCode(error) });
      return !isTransient;
    }
  }
}
