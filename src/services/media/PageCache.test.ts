import { waitFor } from '@testing-library/react-native';
import { launchSignedIn } from '../../../test/launchServices';
import { InMemoryServer } from '../../../test/server';
import { getMediaPath } from '.';

let server;
let page;
let approvedPage;
let phone;
beforeEach(async () => {
  server = new InMemoryServer();
  const chapter = server.addChapter();
  approvedPage = server.addPage(chapter.id, { text: 'Diffusion' }, { status: 'approved' });
  page = server.addPage(chapter.id, { text: 'Osmosis' });
  phone = await launchSignedIn(server);
  await waitFor(() => expect(phone.pageCache.state.getState().readyExtractionIds.size).toBe(1));
});

test('has the words of an unopened page offline', async () => {
  server.setOffline(true);

  expect((await phone.pageCache.loadExtraction(page.extractionId)).ocrText).toBe('Osmosis');
});

test('has the image of an unopened page offline', () => {
  expect(phone.device.cachedMediaKeys).toContain(getMediaPath(page.imageKey));
});

test('does not prefetch an approved page', () => {
  expect(phone.device.cachedMediaKeys).not.toContain(getMediaPath(approvedPage.imageKey));
});

test("removes a deleted page's image and words", async () => {
  phone.pages.deletePage(page.id);
  await phone.sync.syncNow();

  await waitFor(async () =>
    expect([
      ...phone.device.cachedMediaKeys,
      ...(await phone.storage.extractions.listKeys()),
    ]).toEqual([]),
  );
});
