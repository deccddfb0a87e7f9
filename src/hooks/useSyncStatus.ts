import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useUserServices } from '../services/appServices';
import { selectRefusedEntries } from '../store/records';
import { useRecordState } from './useRecords';
import { useUploads } from './useUploads';

export const useSyncStatus = () => ({
  ...useStore(useUserServices().sync.state),
  unsentChangeCount: useRecordState(state => state.outbox.length),
  pendingUploadCount: useUploads().length,
  refusedChanges: useRecordState(useShallow(state => selectRefusedEntries(state.outbox))),
  hasStorageFailure: useRecordState(state => state.hasStorageFailure),
});
