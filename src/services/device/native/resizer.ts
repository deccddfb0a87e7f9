import ImageResizer from '@bam.tech/react-native-image-resizer';
import { getFileOwnerId } from '../fileNames';
import { IMAGE_COMPRESSION } from '../imageCompression';
import type { ResizerAdapter } from '../types';
import { files, storeTemporaryFile } from './files';

export const resizer: ResizerAdapter = {
  async compressImage({ fileName }, rotationDegrees) {
    const outputPath = null;
    const keepsMetadata = false;
    const { uri, width, height } = await ImageResizer.createResizedImage(
      files.getFileUri(fileName),
      IMAGE_COMPRESSION.maxEdgePixels,
      IMAGE_COMPRESSION.maxEdgePixels,
      'JPEG',
      IMAGE_COMPRESSION.jpegQualityPercent,
      rotationDegrees,
      outputPath,
      keepsMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    const file = await storeTemporaryFile(getFileOwnerId(fileName), uri, 'image/jpeg');
    return { ...file, width, height };
  },
};
