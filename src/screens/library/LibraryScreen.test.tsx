import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/pressButton';
import { renderApp, renderSignedOutApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

const ISBN = '9780306406157';

let server: InMemoryServer;

beforeEach(() => {
  server = new InMemoryServer();
});

const openAddBook = async () => {
  await renderApp(server);
  await pressButton('Add book');
};

it('offers Retry, not an empty library, when the first sync fails', async () => {
  server.addBook('Human Biology');
  server.failRequests('GET /changes', 'service_unavailable', 100);
  const { services } = await renderSignedOutApp();
  await act(() => services.session.startSession(server.createSession()));
  await screen.findByText('Couldn’t load your library');
  server.failRequests('GET /changes', 'service_unavailable', 0);

  await pressButton('Retry');

  expect(await screen.findByText('Human Biology')).toBeOnTheScreen();
});

it('lists a book with its chapter and page counts', async () => {
  const chapter = server.addChapter(
    'Cells',
    server.addBook('Biology', { author: 'Open Press' }).id,
  );
  server.addPage(chapter.id, { text: 'One' }, { status: 'approved' });
  server.addPage(chapter.id, { text: 'Two' });

  await renderApp(server);

  expect(screen.getByText('Open Press · 1 chapter')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 pages approved')).toBeOnTheScreen();
});

it('offers to continue checking the chapter that was worked on last', async () => {
  const reading = { text: 'A ce11 wall', lowConfidenceWords: { ce11: [] } };
  server.addPage(server.addChapter('Latest').id, reading, { updatedAt: '2026-02-01T00:00:00Z' });
  server.addPage(server.addChapter('Earlier').id, reading, { updatedAt: '2026-01-01T00:00:00Z' });

  await renderApp(server);

  expect(screen.getByText('1 page to check')).toBeOnTheScreen();
  expect(screen.getByText('Latest · 1 word')).toBeOnTheScreen();
});

it('opens the first page that needs checking on Continue', async () => {
  const chapter = server.addChapter();
  server.addPage(chapter.id, { text: 'One', pageLabel: '83' }, { status: 'approved' });
  server.addPage(chapter.id, { text: 'Two', pageLabel: '84' });
  await renderApp(server);

  await pressButton('Continue checking');

  await waitFor(() => expect(screen.getByText('Page 84')).toBeOnTheScreen());
});

it('deletes a book after a confirmation that counts its contents', async () => {
  server.addPage(server.addChapter().id, { text: 'One' });
  await renderApp(server);
  fireEvent(screen.getByText('Human Biology'), 'longPress');
  await pressButton('Delete book');
  await screen.findByText(/This deletes 1 chapter and 1 page from/);

  await pressButton('Delete');

  expect(await screen.findByText('No material yet')).toBeOnTheScreen();
});

describe('Add book', () => {
  it('fills in the title and author from the catalogue', async () => {
    server.catalog.push({ isbn: ISBN, title: 'Cell Biology', author: 'Open Press' });
    await openAddBook();
    await fillField('ISBN (optional)', 'ISBN 978-0-306-40615-7');
    await screen.findByText('Found in the catalogue');

    await pressButton('Save');

    await waitFor(() =>
      expect(server.records.list('books')).toMatchObject([
        { isbn: ISBN, title: 'Cell Biology', author: 'Open Press' },
      ]),
    );
  });

  it('keeps a typed title when the catalogue has another', async () => {
    server.catalog.push({ isbn: ISBN, title: 'Cell Biology' });
    await openAddBook();
    await fillField('Title', 'My biology book');

    await fillField('ISBN (optional)', ISBN);

    await screen.findByText('Found in the catalogue');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My biology book');
  });

  it('asks for the title of a book that is not in the catalogue', async () => {
    await openAddBook();

    await fillField('ISBN (optional)', ISBN);

    expect(await screen.findByText(/isn’t in our catalogue/)).toBeOnTheScreen();
  });

  it('refuses a wrong check digit with its own message', async () => {
    await openAddBook();
    await fillField('Title', 'Cell Biology');
    await fillField('ISBN (optional)', '0306406153');

    await pressButton('Save');

    expect(screen.getByText(/One of these digits is wrong/)).toBeOnTheScreen();
    expect(screen.queryByText('Your books')).toBeNull();
  });

  it('refuses a blank title', async () => {
    await openAddBook();
    await fillField('Title', '   ');

    await pressButton('Save');

    expect(screen.getByText('Enter the book’s title.')).toBeOnTheScreen();
  });

  it('keeps the draft when the sheet is closed', async () => {
    await openAddBook();
    await fillField('Title', 'Cell Bio');
    await pressButton('Close');
    await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());

    await pressButton('Add book');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Cell Bio');
  });

  it('adds one book when Save is pressed twice', async () => {
    const { records } = await renderApp(server);
    await pressButton('Add book');
    await fillField('Title', 'Cell Biology');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    expect(records.getTable('books').size).toBe(1);
  });
});
