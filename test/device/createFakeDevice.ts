import {
  MediaStatusError,
  MissingFileError,
  type DeviceAdapters,
  type PermissionName,
  type PermissionStatus,
  type PlaybackListeners,
  type RecordingProgress,
  type StoredFile,
  type UploadRequest,
} from '../../src/services/device';
import { getFileOwnerId } from '../../src/services/device/fileNames';

const createUploadBody = ({ fields, file }: UploadRequest): FormData => {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append('file', file.fileName);
  return body;
};

/**
 * In-memory adapters. Every method is a Jest mock, so a test overrides one call with
 * `mockResolvedValueOnce`. Uploads and downloads go through the global `fetch`; an upload's `file`
 * part holds the file name.
 */
export const createFakeDevice = () => {
  const storedFileNames = new Set<string>();
  const cachedMediaKeys = new Set<string>();
  const permissionStatuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    photos: 'granted',
    microphone: 'granted',
  };
  let createdFileCount = 0;

  const createFile = (userId: string, mimeType = 'image/jpeg'): StoredFile => {
    createdFileCount += 1;
    const fileName = `${userId}/${createdFileCount}`;
    storedFileNames.add(fileName);
    return { fileName, mimeType, byteCount: 1000 };
  };
  const getMediaUri = (cacheKey: string) => `file:///media/${cacheKey}`;

  const adapters = {
    camera: { capturePhoto: jest.fn(async userId => createFile(userId)) },
    photos: { pickPhotos: jest.fn(async userId => [createFile(userId), createFile(userId)]) },
    pdfPicker: {
      pickPdf: jest.fn(async userId => ({
        ...createFile(userId, 'application/pdf'),
        displayName: 'Notes.pdf',
      })),
    },
    resizer: {
      compressImage: jest.fn(async ({ fileName }) => ({
        ...createFile(getFileOwnerId(fileName)),
        width: 1500,
        height: 2000,
      })),
    },
    files: {
      getFileUri: jest.fn(fileName => `file:///documents/${fileName}`),
      removeFile: jest.fn(async fileName => {
        storedFileNames.delete(fileName);
      }),
      removeUserFiles: jest.fn(async userId => {
        [...storedFileNames]
          .filter(fileName => getFileOwnerId(fileName) === userId)
          .forEach(fileName => storedFileNames.delete(fileName));
      }),
      uploadFile: jest.fn(async request => {
        const { url, headers, file, signal, onProgress } = request;
        if (!storedFileNames.has(file.fileName)) {
          throw new MissingFileError(file.fileName);
        }
        const body = createUploadBody(request);
        const response = await fetch(url, { method: 'POST', headers, body, signal });
        onProgress?.(1);
        return { status: response.status, body: await response.text() };
      }),
    },
    media: {
      downloadMedia: jest.fn(async ({ url, headers, cacheKey }) => {
        if (!cachedMediaKeys.has(cacheKey)) {
          const response = await fetch(url, { headers });
          if (!response.ok) {
            throw new MediaStatusError(cacheKey, response.status);
          }
          cachedMediaKeys.add(cacheKey);
        }
        return getMediaUri(cacheKey);
      }),
      removeMedia: jest.fn(async cacheKey => {
        cachedMediaKeys.delete(cacheKey);
      }),
      clearMedia: jest.fn(async () => cachedMediaKeys.clear()),
    },
    recorder: {
      startRecording: jest.fn(
        async (
          userId: string,
          _onProgress: (progress: RecordingProgress) => void,
          _onInterruption: () => void,
        ) => ({
          stop: async () => createFile(userId, 'audio/mp4'),
        }),
      ),
    },
    player: {
      startPlayback: jest.fn(async (_file: StoredFile, _listeners: PlaybackListeners) => ({
        stop: async () => {},
      })),
    },
    permissions: {
      checkPermission: jest.fn(async (name: PermissionName) => permissionStatuses[name]),
      requestPermission: jest.fn(async (name: PermissionName) => {
        if (permissionStatuses[name] === 'undetermined') {
          permissionStatuses[name] = 'granted';
        }
        return permissionStatuses[name];
      }),
      openSettings: jest.fn(async () => {}),
    },
    oauth: { requestGoogleIdToken: jest.fn(async () => 'google-id-token') },
  } satisfies DeviceAdapters;

  return { ...adapters, createFile, storedFileNames, cachedMediaKeys, permissionStatuses };
};

export type FakeDevice = ReturnType<typeof createFakeDevice>;
