import { waitFor } from '@testing-library/react-native';
import { launchSignedIn, relaunchServices } from '../../../test/launchServices';
import { InMemoryServer } from '../../../test/server';
import { selectChapterPages } from '../../store/chapterPages';

let server;
let chapter;
let phone;
beforeEach(async () => {
  server = new InMemoryServer();
  chapter = server.addChapter();
  phone = await launchSignedIn(server);
});

const getUploads = () => phone.uploads.queue.getUploads();
const getChapterPages = () =>
  selectChapterPages(phone.records.getTable('pages'), getUploads(), chapter.id);
const waitUntilQueueIsEmpty = () => waitFor(() => expect(getUploads()).toEqual([]));
const enqueuePhotos = (photoCount, chapterId = chapter.id) =>
  phone.uploads.enqueuePhotos(
    chapterId,
    Array.from({ length: photoCount }, () => phone.device.createFile(server.user.id)),
  );
const enqueuePdf = async () =>
  phone.uploads.enqueuePdf({
    chapterId: chapter.id,
    pdf: await phone.device.pdfPicker.pickPdf(server.user.id),
  });

describe('photos', () => {
  test('show as uploading while offline', async () => {
    server.setOffline(true);

    await enqueuePhotos(2);

    expect(getChapterPages().map(page => page.status)).toEqual(['uploading', 'uploading']);
  });

  test("follow the chapter's existing pages", async () => {
    server.addPage(chapter.id, { text: 'Osmosis' }, { sortOrder: 7 });
    await phone.sync.syncNow();

    await enqueuePhotos(2);
    await waitUntilQueueIsEmpty();

    expect(server.records.list('pages').map(page => page.sortOrder)).toEqual([7, 8, 9]);
  });

  test('upload after a restart, into a chapter that was created offline', async () => {
    server.setOffline(true);
    const chapterId = phone.library.createChapter(chapter.bookId, 'Transport');
    await enqueuePhotos(1, chapterId);

    phone = await relaunchServices(phone);
    server.setOffline(false);
    await waitUntilQueueIsEmpty();

    expect(server.records.list('pages')).toMatchObject([{ chapterId }]);
  });

  test('make one page when the response is lost', async () => {
    server.failRequests('POST /pages', 'lostResponse');

    await enqueuePhotos(1);
    await waitUntilQueueIsEmpty();

    expect(server.records.list('pages')).toHaveLength(1);
  });

  test('leave no file on the device once uploaded', async () => {
    await enqueuePhotos(2);

    await waitFor(() => expect(phone.device.storedFileNames.size).toBe(0));
  });

  test('continue past a refused photo, which becomes failed', async () => {
    server.failRequests('POST /pages', 'image_corrupt');

    await enqueuePhotos(2);

    await waitFor(() =>
      expect(getChapterPages().map(page => page.status)).toEqual(['failed', 'extracting']),
    );
  });

  test('upload on Retry after a refusal', async () => {
    server.failRequests('POST /pages', 'daily_page_limit_reached');
    await enqueuePhotos(1);
    await waitFor(() => expect(getUploads()[0].failureCode).toBe('daily_page_limit_reached'));

    await phone.pages.retryPage(getUploads()[0].id);
    await waitUntilQueueIsEmpty();

    expect(server.records.list('pages')).toHaveLength(1);
  });

  test('are discarded with their chapter', async () => {
    server.setOffline(true);
    await enqueuePhotos(2);

    phone.library.deleteChapter(chapter.id);

    await waitFor(() => expect(phone.device.storedFileNames.size).toBe(0));
  });

  test('stay deleted when the upload reaches the server after the deletion', async () => {
    phone.device.files.uploadFile.mockImplementationOnce(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    await enqueuePhotos(1);
    await waitFor(() => expect(phone.device.files.uploadFile).toHaveBeenCalled());
    const [request] = phone.device.files.uploadFile.mock.lastCall;

    phone.pages.deletePage(request.fields.id);
    await phone.sync.syncNow();
    const file = phone.device.createFile(server.user.id);
    await phone.device.files.uploadFile({ ...request, file, signal: undefined });
    await phone.sync.syncNow();

    expect(getChapterPages()).toEqual([]);
  });

  test('stay deleted when the app restarts before the deletion is sent', async () => {
    server.failRequests('POST /pages', 'lostResponse');
    await enqueuePhotos(1);
    await waitFor(() => expect(server.records.list('pages')).toHaveLength(1));
    server.setOffline(true);

    phone.pages.deletePage(server.records.list('pages')[0].id);
    phone = await relaunchServices(phone);
    server.setOffline(false);
    await phone.sync.syncNow();

    expect([getChapterPages(), server.records.list('pages')]).toEqual([[], []]);
  });

  test('that were already read survive a cancelled import', async () => {
    const importId = await enqueuePhotos(3);
    await waitUntilQueueIsEmpty();
    server.pages.completeExtraction(getChapterPages()[0].id, { text: 'Osmosis' });
    await phone.sync.syncNow();

    phone.pages.cancelImport(importId);
    await phone.sync.syncNow();

    expect(server.records.list('pages')).toMatchObject([{ editedText: 'Osmosis' }]);
  });
});

test('a retake is discarded when another device has deleted its page', async () => {
  const page = server.addPage(chapter.id, { text: 'Osmosis' });
  server.failRequests('POST /pages/{id}/image', 'record_deleted');

  await phone.uploads.enqueueRetake(page, phone.device.createFile(server.user.id));

  await waitUntilQueueIsEmpty();
});

describe('a PDF', () => {
  test('of 50 pages is imported whole', async () => {
    server.pdf = { pageCount: 50 };

    await enqueuePdf();
    await waitUntilQueueIsEmpty();

    expect(getChapterPages()).toHaveLength(50);
  });

  test('of 51 pages waits for a range', async () => {
    server.pdf = { pageCount: 51 };

    await enqueuePdf();

    await waitFor(() => expect(getUploads()).toMatchObject([{ stage: 'needsRange' }]));
  });

  test('that is locked waits for its password', async () => {
    server.pdf = { pageCount: 1, password: 'secret' };

    await enqueuePdf();

    await waitFor(() => expect(getUploads()).toMatchObject([{ stage: 'needsPassword' }]));
  });

  test('is not uploaded again when the confirmation is lost and its pages are deleted', async () => {
    server.pdf = { pageCount: 51 };
    const uploadId = await enqueuePdf();
    await waitFor(() => expect(getUploads()).toMatchObject([{ stage: 'needsRange' }]));
    server.failRequests('POST /imports/{id}/pages', 'lostResponse');
    const confirmation = phone.uploads.confirmPdfRange(uploadId, {
      firstPageIndex: 0,
      pageCount: 1,
    });
    await expect(confirmation).rejects.toMatchObject({ code: 'network_unavailable' });
    server.records.delete('pages', server.records.list('pages')[0].id);

    await Promise.allSettled([phone.uploads.getPdfOutline(uploadId)]);

    expect(getUploads()).toEqual([]);
    expect(server.countRequests('POST /imports')).toBe(1);
  });

  test('adds no pages when it is cancelled after the server received its range', async () => {
    server.pdf = { pageCount: 51 };
    const uploadId = await enqueuePdf();
    await waitFor(() => expect(getUploads()).toMatchObject([{ stage: 'needsRange' }]));
    server.failRequests('POST /imports/{id}/pages', 'lostResponse');
    await Promise.allSettled([
      phone.uploads.confirmPdfRange(uploadId, { firstPageIndex: 0, pageCount: 2 }),
    ]);

    phone.pages.cancelImport(uploadId);

    await waitFor(() => expect(server.countRequests('DELETE /pages/{id}')).toBe(2));
    expect(server.records.list('pages')).toEqual([]);
  });

  test('is uploaded again when the server has discarded it', async () => {
    server.failRequests('POST /imports/{id}/outline', 'not_found');

    await enqueuePdf();
    await waitUntilQueueIsEmpty();

    expect(server.countRequests('POST /imports')).toBe(2);
  });
});
