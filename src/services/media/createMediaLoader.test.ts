import { createMediaLoader } from './createMediaLoader';

test('concurrent requests for one path share a download', async () => {
  const downloadMedia = jest.fn(async () => 'file:///media/a');
  const loader = createMediaLoader({ apiUrl: 'https://api.test', headers: {} }, { downloadMedia });

  await Promise.all([loader.loadMedia('/media/a'), loader.loadMedia('/media/a')]);

  expect(downloadMedia).toHaveBeenCalledTimes(1);
});
