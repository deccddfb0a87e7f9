import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/pressButton';
import { openScreen, renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

let server: InMemoryServer;

const openBook = async (chapterTitles: string[]) => {
  server = new InMemoryServer();
  const book = server.addBook();
  const chapters = chapterTitles.map(title => server.addChapter(title, book.id));
  chapters.forEach(chapter => server.addPage(chapter.id, { text: 'Text' }, { status: 'approved' }));
  await renderApp(server);
  await openScreen('Book', { bookId: book.id });
  return book;
};

const getChapterTitles = () =>
  server.records
    .list('chapters')
    .sort((first, second) => first.order - second.order)
    .map(chapter => chapter.title);

it('adds a chapter at the end, with its title trimmed', async () => {
  await openBook(['Cells']);
  await pressButton('Add chapter');
  await fillField('Chapter title', ' Tissues ');

  await pressButton('Save');

  await waitFor(() => expect(getChapterTitles()).toEqual(['Cells', 'Tissues']));
});

it('renames a chapter', async () => {
  await openBook(['Cells']);
  await pressButton('Options for Cells');
  await pressButton('Rename chapter');
  await fillField('Chapter title', 'The cell');

  await pressButton('Save');

  await waitFor(() => expect(getChapterTitles()).toEqual(['The cell']));
});

it('deletes a chapter after a confirmation that counts its pages', async () => {
  await openBook(['Cells', 'Tissues']);
  await pressButton('Options for Cells');
  await pressButton('Delete chapter');
  await screen.findByText(/This deletes 1 page from/);

  await pressButton('Delete');

  await waitFor(() => expect(getChapterTitles()).toEqual(['Tissues']));
});

it('moves a chapter from its menu', async () => {
  await openBook(['Cells', 'Tissues', 'Organs']);
  await pressButton('Options for Cells');

  await pressButton('Move down');

  await waitFor(() => expect(getChapterTitles()).toEqual(['Tissues', 'Cells', 'Organs']));
});

it('moves a chapter with a screen reader action', async () => {
  await openBook(['Cells', 'Tissues', 'Organs']);

  fireEvent(screen.getByLabelText('Reorder Organs'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  await waitFor(() => expect(getChapterTitles()).toEqual(['Cells', 'Organs', 'Tissues']));
});

it('returns to the Library when another device deletes the book', async () => {
  const book = await openBook(['Cells']);

  server.records.delete('books', book.id);

  expect(await screen.findByText('No material yet')).toBeOnTheScreen();
});
