import ImageResizer from '@bam.tech/react-native-image-resizer';
import { fakeDisk } from '../../../../test/device/fakeBlobUtil';
import { resizer } from './resizer';

jest.mock(
  'react-native-blob-util',
  () => require('../../../../test/device/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

const original = { fileName: 'ada/original.jpg', mimeType: 'image/heic', byteCount: 4_000_000 };

beforeEach(() => {
  fakeDisk.set('/cache/resized.JPEG', 'jpeg');
  ImageResizer.createResizedImage.mockResolvedValue({
    uri: 'file:///cache/resized.JPEG',
    width: 1500,
    height: 2000,
  });
});

test('requests 2000 pixels at quality 80, without metadata or enlargement', async () => {
  await resizer.compressImage(original, 90);

  expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
    'file:///My%20Documents/users/ada/original.jpg',
    2000,
    2000,
    'JPEG',
    80,
    90,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

test('stores the result as a JPEG of the same user', async () => {
  expect(await resizer.compressImage(original, 0)).toEqual({
    fileName: expect.stringMatching(/^ada\/.+\.jpg$/),
    mimeType: 'image/jpeg',
    byteCount: 4,
    width: 1500,
    height: 2000,
  });
});
