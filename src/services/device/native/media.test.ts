import { fakeDisk, fetchResponse } from '../../../../test/device/fakeBlobUtil';
import { media } from './media';

jest.mock(
  'react-native-blob-util',
  () => require('../../../../test/device/fakeBlobUtil').fakeBlobUtil,
);

const request = { url: 'https://api.test/media/a', headers: {}, cacheKey: '/media/a' };

beforeEach(() => {
  fakeDisk.clear();
  fetchResponse.mockClear();
});

test('serves a repeated request from the cache', async () => {
  const uri = await media.downloadMedia(request);

  expect(await media.downloadMedia(request)).toBe(uri);
  expect(fetchResponse).toHaveBeenCalledTimes(1);
});

test('keeps no file of an error response', async () => {
  fetchResponse.mockResolvedValueOnce({ status: 404, body: '{}' });

  await expect(media.downloadMedia(request)).rejects.toMatchObject({ status: 404 });
  expect(fakeDisk.size).toBe(0);
});

test('downloads again after an interrupted download', async () => {
  fetchResponse.mockRejectedValueOnce(new Error('connection reset'));
  await expect(media.downloadMedia(request)).rejects.toThrow('connection reset');

  await media.downloadMedia(request);

  expect([...fakeDisk.values()]).toEqual(['image']);
});

test.each([
  ['removeMedia', () => media.removeMedia(request.cacheKey)],
  ['clearMedia', () => media.clearMedia()],
])('%s evicts a cached file', async (_name, evictFile) => {
  await media.downloadMedia(request);

  await evictFile();

  expect(fakeDisk.size).toBe(0);
});
