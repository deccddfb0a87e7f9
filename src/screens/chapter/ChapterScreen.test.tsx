import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/pressButton';
import { openScreen, renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

let server: InMemoryServer;
let chapterId: string;

beforeEach(() => {
  server = new InMemoryServer();
  chapterId = server.addChapter().id;
});

const openChapter = async () => {
  const app = await renderApp(server);
  await openScreen('Chapter', { chapterId });
  return app;
};

const addPage = (pageLabel: string, fields = {}) =>
  server.addPage(chapterId, { text: 'The cell wall', pageLabel }, fields);

const getPageIds = () =>
  server.records
    .list('pages')
    .sort((first, second) => first.sortOrder - second.sortOrder)
    .map(page => page.id);

const enqueuePdf = async () => {
  const { uploads, device, user } = await openChapter();
  const pdf = { ...device.createFile(user.id, 'application/pdf'), displayName: 'Notes.pdf' };
  await act(() => uploads.enqueuePdf({ chapterId, pdf }));
};

describe('status', () => {
  it('updates a page when it has been read', async () => {
    const page = server.pages.createPendingPage(chapterId);
    await openChapter();
    expect(screen.getByLabelText('New page, Reading')).toBeOnTheScreen();

    server.pages.completeExtraction(page.id, {
      text: 'A ce11',
      lowConfidenceWords: { ce11: [] },
      pageLabel: '84',
    });

    expect(await screen.findByLabelText('Page 84, Check 1 word')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check 1 page' })).toBeOnTheScreen();
  });

  it('says when the pages can be checked offline', async () => {
    addPage('84');

    await openChapter();

    expect(await screen.findByText('Ready to check offline')).toBeOnTheScreen();
  });

  it('names the cause of a failed page', async () => {
    server.pages.failExtraction(server.pages.createPendingPage(chapterId).id);

    await openChapter();

    expect(screen.getByText(/The text on this page couldn’t be read/)).toBeOnTheScreen();
  });

  it('retries the failed pages', async () => {
    server.pages.failExtraction(server.pages.createPendingPage(chapterId).id);
    await openChapter();

    fireEvent.press(screen.getAllByText('Retry')[0]!);

    expect(await screen.findByLabelText('New page, Reading')).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('shows photos that wait for a connection', async () => {
    const { uploads, device, user } = await openChapter();
    act(() => server.setOffline(true));

    await act(() => uploads.enqueuePhotos(chapterId, [device.createFile(user.id)]));

    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('New page, Waiting')).toBeOnTheScreen();
  });

  it('keeps the pages that were read when an import is cancelled', async () => {
    const readPage = addPage('84');
    server.pages.createPendingPage(chapterId, { importId: readPage.importId });
    await openChapter();
    expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
    await pressButton('Cancel import');

    fireEvent.press(await screen.findByText('Cancel import'));

    await waitFor(() => expect(getPageIds()).toEqual([readPage.id]));
  });

  it('leads from a long PDF to the choice of its pages', async () => {
    server.pdf = { pageCount: 80 };

    await enqueuePdf();

    expect(await screen.findByRole('button', { name: 'Choose pages' })).toBeOnTheScreen();
  });

  it('names the cause of a refused PDF', async () => {
    server.failRequests('POST /imports', 'pdf_corrupt');

    await enqueuePdf();

    expect(await screen.findByText('This PDF is damaged and can’t be opened.')).toBeOnTheScreen();
  });
});

describe('duplicates', () => {
  it('removes the chosen copy', async () => {
    addPage('84');
    const secondCopy = addPage('84');
    await openChapter();
    await pressButton('Compare');

    await pressButton('Delete the first copy');
    await pressButton('Delete');

    await waitFor(() => expect(getPageIds()).toEqual([secondCopy.id]));
  });

  it('removes all the copies of a PDF that was imported twice', async () => {
    const addPdf = () =>
      ['1', '2'].map(label => addPage(label, { fileName: 'Notes.pdf', sourceHash: label }).id);
    const originalIds = addPdf();
    addPdf();
    await openChapter();
    await pressButton('Compare');

    await pressButton('Delete 2 repeated pages');
    await pressButton('Delete');

    await waitFor(() => expect(getPageIds()).toEqual(originalIds));
  });

  it('stops mentioning a pair that the learner keeps', async () => {
    addPage('84');
    addPage('84');
    await openChapter();
    await pressButton('Compare');

    await pressButton('Keep both');

    await waitFor(() => expect(screen.queryByText('Two photos are both page 84.')).toBeNull());
    expect(getPageIds()).toHaveLength(2);
  });
});

describe('organising', () => {
  const openPageMenu = async () => {
    await openChapter();
    fireEvent(screen.getByText('Page 84'), 'longPress');
  };

  it('reorders pages', async () => {
    const [first, second] = [addPage('84'), addPage('85')];
    await openPageMenu();
    await pressButton('Organise pages');
    await pressButton('Options for Page 85');

    await pressButton('Move up');

    await waitFor(() => expect(getPageIds()).toEqual([second.id, first.id]));
  });

  it('moves a page to a new chapter', async () => {
    const page = addPage('84');
    await openPageMenu();
    await pressButton('Move to another chapter');
    await pressButton('Add chapter');
    await fillField('Chapter title', 'Tissues');

    await pressButton('Save');

    const getChapterTitle = () =>
      server.records.get('chapters', server.records.get('pages', page.id).chapterId).title;
    await waitFor(() => expect(getChapterTitle()).toBe('Tissues'));
  });

  it('does not move a page that was approved', async () => {
    addPage('84', { status: 'approved' });

    await openPageMenu();

    expect(await screen.findByRole('button', { name: /Move to another chapter/ })).toBeDisabled();
  });

  it('deletes a page after a confirmation', async () => {
    addPage('84');
    await openPageMenu();
    await pressButton('Delete page');

    await pressButton('Delete');

    await waitFor(() => expect(getPageIds()).toEqual([]));
  });
});
