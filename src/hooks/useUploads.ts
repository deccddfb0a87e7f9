import { useStore } from 'zustand';
import { useUserServices } from '../services/appServices';

export const useUploads = () =>
  useStore(useUserServices().uploads.queue.state, state => state.uploads);

/** The fraction sent, from 0 to 1; `undefined` unless the upload is being sent. */
export const useUploadProgress = (uploadId: string | undefined) =>
  useStore(useUserServices().uploads.queue.state, ({ progress }) =>
    progress?.uploadId === uploadId ? progress?.fraction : undefined,
  );
