import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { CameraAdapter, PdfPickerAdapter, PhotosAdapter, StoredFile } from '../types';
import { storeTemporaryFile } from './files';

const storeAssets = (userId: string, response: ImagePickerResponse): Promise<StoredFile[]> => {
  const { assets = [], errorCode, errorMessage } = response;
  if (errorCode) {
    throw new Error(`pick image: errorCode=${errorCode} errorMessage=${errorMessage}`);
  }
  return Promise.all(
    assets.map(({ uri, type = 'image/jpeg' }) => {
      if (!uri) {
        throw new Error(`pick image: asset of type=${type} has no uri`);
      }
      return storeTemporaryFile(userId, uri, type);
    }),
  );
};

export const camera: CameraAdapter = {
  async capturePhoto(userId) {
    const response = await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
    return (await storeAssets(userId, response))[0] ?? null;
  },
};

export const photos: PhotosAdapter = {
  // A selectionLimit of 0 means none: photos past the limit of one import wait for the next.
  pickPhotos: async userId =>
    storeAssets(userId, await launchImageLibrary({ mediaType: 'photo', selectionLimit: 0 })),
};

const pickPdfDocument = async () => {
  try {
    return (await pick({ type: [types.pdf] }))[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

export const pdfPicker: PdfPickerAdapter = {
  async pickPdf(userId) {
    const picked = await pickPdfDocument();
    if (!picked) {
      return null;
    }
    const fallbackName = 'document.pdf';
    const [copy] = await keepLocalCopy({
      files: [{ uri: picked.uri, fileName: fallbackName }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`copy picked PDF: ${copy.copyError}`);
    }
    const file = await storeTemporaryFile(userId, copy.localUri, 'application/pdf');
    return { ...file, displayName: picked.name ?? fallbackName };
  },
};
