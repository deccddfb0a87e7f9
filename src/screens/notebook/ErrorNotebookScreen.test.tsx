import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/pressButton';
import { openScreen, renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

let server;
let item;
const addItem = (chapterTitle, prompt) => {
  const page = server.addPage(server.addChapter(chapterTitle).id, { text: 'Osmosis moves water.' });
  return server.addItem(page, { prompt });
};

beforeEach(() => {
  server = new InMemoryServer();
  item = addItem('Cell membranes', 'What is osmosis?');
  server.addAttempt(item, { score: 40, confirmedText: 'It moves salt.' }, 1);
});

const openNotebook = async () => {
  const app = await renderApp(server);
  await openScreen('ErrorNotebook');
  return app;
};

test("shows the learner's answer beside the source", async () => {
  await openNotebook();

  expect(await screen.findByText('It moves salt.')).toBeOnTheScreen();
  expect(screen.getByText('Osmosis moves water.')).toBeOnTheScreen();
});

test("groups an item's mistakes", async () => {
  server.addAttempt(item, { score: 10 });

  await openNotebook();

  expect(await screen.findByText(/^Missed twice/)).toBeOnTheScreen();
});

test('moves a resolved item to the resolved list', async () => {
  await openNotebook();

  await pressButton('Mark resolved');
  fireEvent.press(await screen.findByText('Resolved · 1'));

  expect(await screen.findByText('What is osmosis?')).toBeOnTheScreen();
});

test('withdraws Undo once another screen opens', async () => {
  await openNotebook();
  await pressButton('Mark resolved');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('filters by chapter', async () => {
  server.addAttempt(addItem('Offers', 'When does an offer lapse?'), { score: 0 });
  await openNotebook();

  await pressButton('Chapter: All chapters');
  await pressButton(/^Offers/);

  expect(await screen.findByText('Unresolved · 1')).toBeOnTheScreen();
});

test('opens a session from "Practise again"', async () => {
  await openNotebook();

  await pressButton('Practise again');

  expect(await screen.findByRole('button', { name: 'Submit' })).toBeOnTheScreen();
});

test('does not offer to practise an item whose source changed', async () => {
  server.records.update('practiceItems', item.id, { isSourceChanged: true });

  await openNotebook();

  expect(await screen.findByRole('button', { name: 'Source changed' })).toBeDisabled();
});

test('saves a note as it is typed', async () => {
  const app = await renderApp(server);
  await openScreen('Mistakes', { itemId: item.id });

  await fillField('Note', 'Water, not salt');
  await app.sync.syncNow();

  expect(server.records.list('errorEntries')).toMatchObject([{ note: 'Water, not salt' }]);
});
