import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { openScreen, renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

let server;
let page;
beforeEach(() => {
  server = new InMemoryServer();
  page = server.addPage(
    server.addChapter().id,
    { text: 'Osmosis moves water.' },
    { status: 'approved' },
  );
});

const addAnsweredItem = (prompt, score, daysAgo) =>
  server.addAttempt(server.addItem(page, { prompt }), { score }, daysAgo);

const openTab = async name => {
  await renderApp(server);
  fireEvent.press(screen.getByRole('tab', { name }));
};

test('counts overdue items as due today', async () => {
  addAnsweredItem('Due today?', 100, 1);
  addAnsweredItem('Overdue?', 100, 9);
  addAnsweredItem('Due tomorrow?', 100, 0);

  await openTab('Review');

  expect(await screen.findByRole('heading', { name: '2 due today' })).toBeOnTheScreen();
});

test('starts the review with the lowest last score', async () => {
  addAnsweredItem('Easier?', 90, 1);
  addAnsweredItem('Harder?', 20, 1);
  await openTab('Review');

  await pressButton('Start review');

  await screen.findByText('Question 1 of 2');
  expect(screen.getByText('Harder?')).toBeOnTheScreen();
});

test('names the next review when nothing is due', async () => {
  addAnsweredItem('Due tomorrow?', 100, 0);

  await openTab('Review');

  expect(await screen.findByText('1 question comes back tomorrow.')).toBeOnTheScreen();
});

test("shows a book's due count in the Library", async () => {
  addAnsweredItem('Due today?', 100, 1);

  await renderApp(server);

  expect(await screen.findByText('1 due')).toBeOnTheScreen();
});

test("starts a chapter's review from its due count", async () => {
  addAnsweredItem('Due today?', 100, 1);
  await renderApp(server);
  await openScreen('Chapter', { chapterId: page.chapterId });

  await pressButton('Review 1 due question');

  expect(await screen.findByText('Due today?')).toBeOnTheScreen();
});
