import { IMAGE_COMPRESSION, type RotationDegrees } from '../../src/services/device';

export const compressBlob = async (source: Blob, rotationDegrees: RotationDegrees) => {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(
    1,
    IMAGE_COMPRESSION.maxEdgePixels / Math.max(bitmap.width, bitmap.height),
  );
  const scaledWidth = Math.round(bitmap.width * scale);
  const scaledHeight = Math.round(bitmap.height * scale);
  const [width, height] =
    rotationDegrees % 180 === 0 ? [scaledWidth, scaledHeight] : [scaledHeight, scaledWidth];

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(bitmap, -scaledWidth / 2, -scaledHeight / 2, scaledWidth, scaledHeight);
  bitmap.close();

  const quality = IMAGE_COMPRESSION.jpegQualityPercent / 100;
  return { blob: await canvas.convertToBlob({ type: 'image/jpeg', quality }), width, height };
};
