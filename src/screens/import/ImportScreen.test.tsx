import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { openScreen, renderApp, restartApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

let server;
let app;
let chapter;

const listUploadedFiles = () =>
  server.requests.filter(({ routeName }) => routeName === 'POST /pages').map(({ body }) => body);
const waitForUploads = count => waitFor(() => expect(listUploadedFiles()).toHaveLength(count));

const openImport = async () => {
  chapter = server.addChapter();
  app = await renderApp(server);
  await openScreen('Import', { chapterId: chapter.id });
};

beforeEach(() => {
  server = new InMemoryServer();
});

describe('photos', () => {
  beforeEach(openImport);

  test('"Next page" repeats the capture, and the import ends on the chapter', async () => {
    await pressButton('Camera');
    await pressButton('Next page');
    await pressButton('Import 2 pages');

    await waitForUploads(2);
    expect(screen.getByRole('heading', { name: chapter.title })).toBeVisible();
  });

  test('a page can be moved without dragging', async () => {
    await pressButton('Photos');
    await pressButton('Page 2');

    await pressButton('Earlier');

    expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
  });

  test('Undo brings back a removed page', async () => {
    await pressButton('Photos');
    await pressButton('Remove page 1');
    await screen.findByRole('button', { name: 'Import 1 page' });

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Import 2 pages' })).toBeVisible();
  });

  test('the 21st photo goes into a second import of the same chapter', async () => {
    app.device.photos.pickPhotos.mockResolvedValueOnce(
      Array.from({ length: 21 }, () => app.device.createFile(app.user.id)),
    );
    await pressButton('Photos');

    await pressButton('Import these and continue');
    await pressButton('Import 1 page');

    await waitForUploads(21);
    const [first, twentieth, last] = [0, 19, 20].map(index => listUploadedFiles()[index]);
    expect(twentieth.importId).toBe(first.importId);
    expect(last.importId).not.toBe(first.importId);
    expect(last).toMatchObject({ chapterId: chapter.id, sortOrder: '20' });
  });

  test('a file that cannot be decoded is reported, and the others stay', async () => {
    app.device.resizer.compressImage.mockRejectedValueOnce(new Error('decode failed'));

    await pressButton('Photos');

    expect(await screen.findByText(/1 file couldn’t be opened as a photo/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import 1 page' })).toBeVisible();
  });

  test('a camera failure is reported', async () => {
    app.device.camera.capturePhoto.mockRejectedValueOnce(new Error('no space left'));

    await pressButton('Camera');

    expect(await screen.findByText(/That didn’t open/)).toBeVisible();
  });

  test('photos and their chapter survive going back', async () => {
    await pressButton('Photos');
    await pressButton('Back');

    await openScreen('Import');

    expect(await screen.findByRole('button', { name: 'Import 2 pages' })).toBeVisible();
  });

  test('photos and their chapter survive killing the app', async () => {
    await pressButton('Photos');
    await screen.findByText('2 pages');

    await restartApp(app);
    await openScreen('Import');

    expect(await screen.findByRole('button', { name: 'Import 2 pages' })).toBeVisible();
  });

  describe('when the app is killed behind the camera', () => {
    beforeEach(async () => {
      await pressButton('Camera');
      await screen.findByRole('button', { name: 'Import 1 page' });
      app.device.camera.capturePhoto.mockReturnValueOnce(new Promise(() => {}));
      await pressButton('Next page');
      await waitFor(() => expect(app.device.camera.capturePhoto).toHaveBeenCalledTimes(2));
      app = await restartApp(app);
    });

    test('the next launch returns to the earlier photos and their chapter', async () => {
      expect(await screen.findByText(/take it again/)).toBeVisible();

      await pressButton('Next page');
      await pressButton('Import 2 pages');

      await waitForUploads(2);
      expect(listUploadedFiles()[0].chapterId).toBe(chapter.id);
    });

    test('the launch after that opens the Library', async () => {
      await screen.findByText(/take it again/);

      await restartApp(app);

      expect(await screen.findByRole('heading', { name: 'Library' })).toBeVisible();
    });
  });

  test('an offline import uploads after reconnecting', async () => {
    await act(async () => server.setOffline(true));
    await pressButton('Photos');
    await pressButton('Import 2 pages');
    await screen.findByText(/It will upload when you’re back online/);

    await act(async () => server.setOffline(false));

    await waitForUploads(2);
  });
});

describe('permissions', () => {
  beforeEach(openImport);

  test('the first use is explained before the system asks', async () => {
    app.device.permissionStatuses.camera = 'undetermined';
    await pressButton('Camera');
    await screen.findByText('Use your camera?');
    expect(app.device.permissions.requestPermission).not.toHaveBeenCalled();

    await pressButton('Continue');

    expect(await screen.findByText('1 page')).toBeVisible();
  });

  test('a refusal at the system prompt is explained', async () => {
    app.device.permissionStatuses.photos = 'undetermined';
    app.device.permissions.requestPermission.mockResolvedValueOnce('denied');

    await pressButton('Photos');
    await pressButton('Continue');

    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
    expect(app.device.photos.pickPhotos).not.toHaveBeenCalled();
  });

  test('a denied camera offers Settings', async () => {
    app.device.permissionStatuses.camera = 'denied';

    await pressButton('Camera');
    await pressButton('Open Settings');

    await waitFor(() => expect(app.device.permissions.openSettings).toHaveBeenCalled());
  });

  test('Photos works while the camera is denied', async () => {
    app.device.permissionStatuses.camera = 'denied';

    await pressButton('Photos');

    expect(await screen.findByText('2 pages')).toBeVisible();
  });
});

describe('target chapter', () => {
  const openChapterSheet = async () => {
    await renderApp(server);
    await openScreen('Import');
    await pressButton('Camera');
    await pressButton('Choose chapter');
  };

  test('an empty library gets its book and chapter inside the flow', async () => {
    await openChapterSheet();

    fireEvent.changeText(await screen.findByLabelText('Book title'), ' Genetics ');
    fireEvent.changeText(screen.getByLabelText('Chapter title'), 'Meiosis');
    await pressButton('Save');
    await pressButton('Import 1 page');

    await waitForUploads(1);
    expect(server.records.list('books')).toMatchObject([{ title: 'Genetics' }]);
    expect(server.records.list('chapters')).toMatchObject([
      { id: listUploadedFiles()[0].chapterId, title: 'Meiosis' },
    ]);
  });

  test('a blank title is refused beside its field', async () => {
    await openChapterSheet();

    fireEvent.changeText(await screen.findByLabelText('Book title'), '  ');
    await pressButton('Save');

    expect(screen.getByText('Enter the book’s title.')).toBeOnTheScreen();
  });

  test('an existing chapter can be chosen', async () => {
    const { id } = server.addChapter('Meiosis');
    await openChapterSheet();

    fireEvent.press(await screen.findByRole('radio', { name: 'Meiosis' }));
    await pressButton('Import 1 page');

    await waitForUploads(1);
    expect(listUploadedFiles()[0].chapterId).toBe(id);
  });
});

describe('PDF', () => {
  beforeEach(openImport);

  const importPdf = async (contents, buttonName = 'Import PDF') => {
    server.pdf = contents;
    await pressButton('PDF');
    await pressButton(buttonName);
  };
  const enterPassword = async password => {
    fireEvent.changeText(await screen.findByLabelText('PDF password'), password);
    await pressButton('Unlock');
  };
  const listImportedLabels = async () => {
    await screen.findByRole('heading', { name: chapter.title });
    return server.records.list('pages').map(page => page.pageLabel);
  };

  test('a short PDF imports whole, with no further step', async () => {
    await importPdf({ pageCount: 3 });

    expect(await listImportedLabels()).toEqual(['1', '2', '3']);
  });

  test('a long PDF imports the typed range', async () => {
    await importPdf({ pageCount: 120 });

    fireEvent.changeText(await screen.findByLabelText('From page'), '100');
    fireEvent.changeText(screen.getByLabelText('To page'), '101');
    await pressButton('Import 2 pages');

    expect(await listImportedLabels()).toEqual(['100', '101']);
  });

  test('two taps choose the first and the last page', async () => {
    await importPdf({ pageCount: 6 }, 'Choose pages');

    fireEvent.press(await screen.findByRole('checkbox', { name: 'Page 2' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Page 4' }));
    await pressButton('Import 3 pages');

    expect(await listImportedLabels()).toEqual(['2', '3', '4']);
  });

  test('a range of 51 pages is refused with the limit', async () => {
    await importPdf({ pageCount: 120 });

    fireEvent.changeText(await screen.findByLabelText('To page'), '51');

    expect(screen.getByText(/That’s 51 pages. Choose up to 50/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('a wrong password is reported', async () => {
    await importPdf({ pageCount: 2, password: 'secret' });

    await enterPassword('guess');

    expect(await screen.findByText('That password doesn’t open this PDF.')).toBeVisible();
  });

  test('a long locked PDF asks for the password once, then for the range', async () => {
    await importPdf({ pageCount: 60, password: 'secret' });

    await enterPassword('secret');
    await pressButton('Import 50 pages');

    expect(await listImportedLabels()).toHaveLength(50);
  });

  test('the password never reaches storage', async () => {
    await importPdf({ pageCount: 60, password: 'secret' });
    await enterPassword('secret');
    await screen.findByLabelText('From page');

    const stored = await app.storage.drafts.readValues(await app.storage.drafts.listKeys());

    expect(JSON.stringify([...stored])).toContain('Notes.pdf');
    expect(JSON.stringify([...stored])).not.toContain('secret');
  });

  test('an oversized PDF is refused before any upload, and its copy deleted', async () => {
    const file = app.device.createFile(app.user.id);
    app.device.pdfPicker.pickPdf.mockResolvedValueOnce({ ...file, byteCount: 201 * 2 ** 20 });

    await pressButton('PDF');

    expect(await screen.findByText('This PDF is too large. The limit is 200 MB.')).toBeVisible();
    expect(app.device.storedFileNames.size).toBe(0);
  });

  test('a failure that is not about the file can be retried', async () => {
    server.failRequests('POST /imports/{id}/pages', 'daily_page_limit_reached');
    await importPdf({ pageCount: 1 });

    await pressButton('Retry');

    expect(await listImportedLabels()).toEqual(['1']);
  });

  test('declining to cancel keeps the upload', async () => {
    await importPdf({ pageCount: 120 });
    await screen.findByLabelText('From page');
    await pressButton('Cancel import');
    expect(await screen.findByText('No pages will be added from “Notes.pdf”.')).toBeOnTheScreen();

    await pressButton('Keep importing');

    expect(app.uploads.queue.getUploads()).toHaveLength(1);
    expect(server.countRequests('DELETE /imports/{id}')).toBe(0);
  });

  test('a confirmed cancellation discards the upload and returns to the source choice', async () => {
    await importPdf({ pageCount: 120 });
    await screen.findByLabelText('From page');
    await pressButton('Cancel import');

    fireEvent.press(await screen.findByText('Cancel import'));

    expect(await screen.findByRole('button', { name: 'Choose a PDF' })).toBeVisible();
    await waitFor(() => expect(server.countRequests('DELETE /imports/{id}')).toBe(1));
  });
});
