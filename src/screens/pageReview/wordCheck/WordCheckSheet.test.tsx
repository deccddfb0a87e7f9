import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  CLEAN_PAGE,
  getWord,
  MISREAD_PAGE,
  openPage,
  renderPageReview,
  typeAndSave,
} from '../../../../test/fixtures/pageReview';
import { fillField, pressButton } from '../../../../test/pressButton';
import { restartApp } from '../../../../test/renderApp';

const startChecking = async (readings = [MISREAD_PAGE]) => {
  const review = await renderPageReview(readings);
  await pressButton('Check words');
  return review;
};

test('one tap on the primary button settles each word with its likeliest reading', async () => {
  const { getServerPage } = await startChecking();

  await pressButton('Keep “Golgi”');
  await pressButton('Use “ions,”');
  await pressButton('Use “solute”');

  expect((await getServerPage()).editedText).toBe(
    'The Golgi moves ions, slowly.\n\nA solute dissolves.',
  );
  expect(screen.getByText('No words to check')).toBeOnTheScreen();
});

test('one tap on another suggestion settles the word and moves on', async () => {
  const { getServerPage } = await startChecking();
  await pressButton('Next word');

  await pressButton('Replace with lens,');

  expect((await getServerPage()).editedText).toContain('moves lens, slowly');
  expect(screen.getByLabelText('Word')).toHaveDisplayValue('solnte');
});

test('Keep as is is offered only when the primary button changes the word', async () => {
  const { getServerPage } = await startChecking();
  await screen.findByLabelText('Keep “Golgi”');
  expect(screen.queryByText('Keep as is')).toBeNull();
  await pressButton('Next word');

  await pressButton('Keep as is');

  expect((await getServerPage()).editedText).toBe(MISREAD_PAGE.text);
  expect(screen.getByLabelText('Word')).toHaveDisplayValue('solnte');
});

test('the primary button takes the typed text', async () => {
  const { getServerPage } = await startChecking();

  await fillField('Word', 'Golgi body');
  await pressButton('Use “Golgi body”');

  expect((await getServerPage()).editedText).toContain('The Golgi body moves');
  expect(screen.getByText('Word 2 of 3')).toBeOnTheScreen();
});

test('the return key settles a keystroke that has not been saved yet', async () => {
  const { getServerPage } = await startChecking();
  const field = await screen.findByLabelText('Word');

  fireEvent.changeText(field, 'Golgi body');
  fireEvent(field, 'submitEditing');

  expect((await getServerPage()).editedText).toContain('The Golgi body moves');
  expect(screen.getByLabelText('Word')).toHaveDisplayValue('lons,');
});

test('Join next repairs a word that was read in two parts', async () => {
  const { getServerPage } = await startChecking([
    { text: 'A hor mone acts.', lowConfidenceWords: { hor: [] } },
  ]);

  await pressButton('Join next');
  await pressButton('Use “hormone”');

  expect((await getServerPage()).editedText).toBe('A hormone acts.');
});

test('Remove deletes the word and one space', async () => {
  const { getServerPage } = await startChecking();

  await pressButton('Remove');

  expect((await getServerPage()).editedText).toContain('The moves');
});

test('Undo returns to the word and forgets its correction', async () => {
  const { server, getServerPage } = await startChecking();
  await pressButton('Next word');
  await pressButton('Use “ions,”');

  await pressButton('Undo last word');

  expect((await getServerPage()).editedText).toBe(MISREAD_PAGE.text);
  expect(server.records.list('wordCorrections')).toEqual([]);
  expect(screen.getByLabelText('Word')).toHaveDisplayValue('lons,');
});

test('a word that is not flagged opens on a second tap', async () => {
  const { getServerPage } = await renderPageReview([CLEAN_PAGE]);

  fireEvent.press(getWord('cell'));
  fireEvent.press(getWord('cell'));
  fireEvent.changeText(await screen.findByLabelText('Word'), 'plant');
  await pressButton('Use “plant”');

  expect((await getServerPage()).editedText).toContain('The plant wall.');
});

test('a correction is the first suggestion on another page, whose text is unchanged', async () => {
  const otherPage = { text: 'Small lons.', lowConfidenceWords: { 'lons.': ['ions.'] } };
  const { pageIds, getServerPage } = await startChecking([MISREAD_PAGE, otherPage]);
  await pressButton('Next word');
  await pressButton('Replace with lens,');
  await pressButton('Close');

  await openPage(pageIds[1]);
  await pressButton('Check words');

  expect(await screen.findByLabelText('Use “lens.”')).toBeOnTheScreen();
  expect((await getServerPage(pageIds[1])).editedText).toBe('Small lons.');
});

test('a kept word is not flagged on another page of the book', async () => {
  const otherPage = { text: 'The (Golgi) body.', lowConfidenceWords: { '(Golgi)': [] } };
  const { pageIds } = await startChecking([MISREAD_PAGE, otherPage]);
  await pressButton('Keep “Golgi”');
  await pressButton('Close');

  await openPage(pageIds[1]);

  expect(screen.getByText('No words to check')).toBeOnTheScreen();
});

test('a half-typed word survives killing the app while offline', async () => {
  const { server, app, pageId } = await startChecking();
  act(() => server.setOffline(true));
  await typeAndSave('Word', 'Golgi’s');

  await restartApp(app);
  await openPage(pageId);

  expect(getWord('Golgi’s')).toBeOnTheScreen();
});
