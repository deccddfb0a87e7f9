import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { createAnswerDrafts } from '../store/createAnswerDrafts';
import { createLibraryActions } from '../store/actions/createLibraryActions';
import { createMemoryAidActions } from '../store/actions/createMemoryAidActions';
import { createPageActions } from '../store/actions/createPageActions';
import { createPracticeActions } from '../store/actions/createPracticeActions';
import { RecordStore } from '../store/records';
import { createApiClient, type ApiConnection, type ApiError, type Schemas } from './api';
import type { DeviceAdapters } from './device';
import { GradingQueue } from './grading/GradingQueue';
import { createMediaLoader, PageCache } from './media';
import { RecordingQueue } from './speech';
import type { UserStorage } from './storage';
import { removeDraftsOfDeletedRecords } from './storage/removeDraftsOfDeletedRecords';
import { LiveConnection, SyncEngine } from './sync';
import { TutorService } from './tutor';
import { createUploadService, ImportDraft } from './upload';

interface UserServiceOptions {
  apiUrl: string;
  device: DeviceAdapters;
  session: Schemas['Session'];
  storage: UserStorage;
  onResponseError: (error: ApiError) => void;
}

export type UserServices = Awaited<ReturnType<typeof startUserServices>>;

/** Opens one user's records and starts syncing them. Nothing here outlives the session. */
export const startUserServices = async (options: UserServiceOptions) => {
  const { apiUrl, device, session, storage, onResponseError } = options;
  const headers = { Authorization: `Bearer ${session.token}` };
  const connection: ApiConnection = { apiUrl, headers, onResponseError };
  const api = createApiClient(connection);
  const records = await RecordStore.open(storage);
  const sync = new SyncEngine(connection, api, records);
  const media = createMediaLoader(connection, device.media);
  const pageCache = new PageCache({ api, media, records, storage: storage.extractions });
  const dependencies = { connection, api, records, sync, storage: storage.drafts };
  const [uploads, tutor, recordings] = await Promise.all([
    createUploadService({ ...dependencies, files: device.files }),
    TutorService.open(dependencies),
    RecordingQueue.open({ ...dependencies, files: device.files }),
  ]);
  const importDraft = await ImportDraft.open({ device, storage: storage.drafts, uploads });
  const practice = createPracticeActions({ api, records, sync });
  const grading = new GradingQueue(records, practice);
  const live = new LiveConnection({
    apiUrl,
    token: session.token,
    onChange: () => sync.requestSync(),
  });

  const unsubscribeFromDeletions = removeDraftsOfDeletedRecords(records, storage.drafts);
  const resumeWork = () => {
    sync.requestSync();
    uploads.queue.resume();
    recordings.resume();
    live.connect();
  };
  const unsubscribeFromNetwork = onlineManager.subscribe(isOnline => isOnline && resumeWork());
  const appStateSubscription = AppState.addEventListener(
    'change',
    appState => appState === 'active' && resumeWork(),
  );
  const unsubscribeFromSync = sync.state.subscribe(({ isSyncing, errorCode }) => {
    if (!isSyncing && !errorCode) {
      grading.resume();
    }
    if (!isSyncing) {
      // Also offline, to find the pages that are already on the device.
      pageCache.prefetch();
    }
  });
  resumeWork();

  return {
    /** Differs each time the services start, so that the screens start afresh too. */
    instanceId: createUuid(),
    session,
    user: session.user,
    connection,
    api,
    storage,
    records,
    sync,
    media,
    pageCache,
    uploads,
    importDraft,
    practice,
    grading,
    tutor,
    recordings,
    answerDrafts: createAnswerDrafts(storage.drafts, records),
    library: createLibraryActions(records),
    memoryAids: createMemoryAidActions({ api, records, sync }),
    pages: createPageActions({ api, records, sync, uploads }),

    /** Resolves once nothing more will be written to the user's storage. */
    async stop(): Promise<void> {
      unsubscribeFromNetwork();
      unsubscribeFromSync();
      unsubscribeFromDeletions();
      appStateSubscription.remove();
      live.disconnect();
      sync.stop();
      pageCache.stop();
      grading.stop();
      await Promise.all([
        uploads.queue.stop(),
        importDraft.stop(),
        tutor.stop(),
        recordings.stop(),
        records.close(),
      ]);
    },
  };
};
