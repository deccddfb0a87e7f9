import {
  MediaStatusError,
  MissingFileError,
  type DeviceAdapters,
  type MediaAdapter,
  type StoredFile,
} from '../../src/services/device';
import { createFileName, getFileOwnerId } from '../../src/services/device/fileNames';
import { sendMultipart } from '../../src/services/device/sendMultipart';
import { callDevRoute } from '../preview/devApi';
import { SAMPLE_PDFS, SAMPLE_PHOTOS } from '../samples';
import { startBrowserRecording } from './browserAudio';
import { browserPermissions } from './browserPermissions';
import { compressBlob } from './compressBlob';
import { openBlobStore, type BlobStore } from './openBlobStore';
import { pickFiles } from './pickFiles';
import { pickGoogleAccount } from './pickGoogleAccount';

const createMediaAdapter = (store: BlobStore): MediaAdapter => ({
  async downloadMedia({ url, headers, cacheKey }) {
    const cachedUri = store.getUri(cacheKey);
    if (cachedUri) {
      return cachedUri;
    }
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new MediaStatusError(cacheKey, response.status);
    }
    return store.putBlob(cacheKey, await response.blob());
  },
  removeMedia: store.removeBlob,
  async clearMedia() {
    await Promise.all(store.listKeys().map(store.removeBlob));
  },
});

export const createBrowserDevice = async (): Promise<DeviceAdapters> => {
  const [documents, media] = await Promise.all([
    openBlobStore('documents'),
    openBlobStore('media'),
  ]);

  const storeFile = async (userId: string, blob: Blob): Promise<StoredFile> => {
    const fileName = createFileName(userId, blob.type);
    await documents.putBlob(fileName, blob);
    return { fileName, mimeType: blob.type, byteCount: blob.size };
  };

  const readFile = ({ fileName }: StoredFile): Blob => {
    const blob = documents.getBlob(fileName);
    if (!blob) {
      throw new MissingFileError(fileName);
    }
    return blob;
  };

  const pickImages = async (userId: string, title: string, allowsMultiple: boolean) => {
    const files = await pickFiles({
      title,
      samples: SAMPLE_PHOTOS,
      accept: 'image/*',
      allowsMultiple,
    });
    return Promise.all(files.map(file => storeFile(userId, file)));
  };

  return {
    camera: {
      capturePhoto: async userId => (await pickImages(userId, 'Camera', false))[0] ?? null,
    },
    photos: { pickPhotos: userId => pickImages(userId, 'Photos', true) },
    pdfPicker: {
      async pickPdf(userId) {
        const [file] = await pickFiles({
          title: 'Files',
          samples: SAMPLE_PDFS,
          accept: 'application/pdf',
          allowsMultiple: false,
        });
        return file ? { ...(await storeFile(userId, file)), displayName: file.name } : null;
      },
    },
    resizer: {
      async compressImage(file, rotationDegrees) {
        const { blob, width, height } = await compressBlob(readFile(file), rotationDegrees);
        return { ...(await storeFile(getFileOwnerId(file.fileName), blob)), width, height };
      },
    },
    files: {
      getFileUri: fileName => documents.getUri(fileName) ?? '',
      removeFile: documents.removeBlob,
      async removeUserFiles(userId) {
        const fileNames = documents.listKeys().filter(key => getFileOwnerId(key) === userId);
        await Promise.all(fileNames.map(documents.removeBlob));
      },
      uploadFile: request =>
        sendMultipart(request, body => body.append('file', readFile(request.file))),
    },
    media: createMediaAdapter(media),
    recorder: {
      async startRecording(userId, onProgress) {
        const stopRecording = await startBrowserRecording(onProgress);
        return { stop: async () => storeFile(userId, await stopRecording()) };
      },
    },
    player: {
      async startPlayback(file, { onProgress, onEnd }) {
        const audio = new Audio(documents.getUri(file.fileName));
        audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
        audio.onended = onEnd;
        await audio.play();
        return { stop: async () => audio.pause() };
      },
    },
    permissions: browserPermissions,
    oauth: {
      async requestGoogleIdToken() {
        const email = await pickGoogleAccount();
        return email
          ? (await callDevRoute<{ idToken: string }>('google-id-token', { email })).idToken
          : null;
      },
    },
  };
};
