import { act, screen, waitFor } from '@testing-library/react-native';

import { addApprovedPage } from '../../../../test/practiceSteps';
import { fillField, pressButton } from '../../../../test/pressButton';
import { openScreen, renderApp } from '../../../../test/renderApp';
import { InMemoryServer } from '../../../../test/server';
import type { Schemas } from '../../../services/api';

let server: InMemoryServer;
let page: Schemas['Page'];

beforeEach(() => {
  server = new InMemoryServer();
  page = addApprovedPage(server, server.addChapter().id);
});

const openItems = async () => {
  const app = await renderApp(server);
  await openScreen('PracticeItems', { chapterId: page.chapterId });
  return app;
};

it('writes a multiple-choice question', async () => {
  const app = await openItems();

  await pressButton('Write a question');
  await pressButton('Quiz');
  await fillField('Question', 'What diffuses?');
  await fillField('Right answer', 'water');
  await pressButton('Add a wrong choice');
  await fillField('Wrong choice 1', 'salt');
  await pressButton('Save');
  await act(() => app.sync.syncNow());

  expect(await screen.findByText('What diffuses?')).toBeOnTheScreen();
  expect(server.records.list('practiceItems')).toMatchObject([
    { mode: 'quiz', sourcePageIds: [page.id], answerKey: 'water', choices: ['water', 'salt'] },
  ]);
});

it('names the empty fields instead of saving', async () => {
  await openItems();
  await pressButton('Write a question');

  await pressButton('Save');

  expect(screen.getByText('Write the question.')).toBeOnTheScreen();
  expect(screen.getByText('Write the answer.')).toBeOnTheScreen();
});

it('shows an edited prompt in the list', async () => {
  server.addItem(page);
  await openItems();

  await pressButton(/What is osmosis/);
  await fillField('Question', 'Define osmosis.');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Define osmosis/ })).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  server.addItem(page);
  await openItems();
  await pressButton(/What is osmosis/);
  await fillField('Question', 'Define osmosis.');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: /What is osmosis/ })).toBeOnTheScreen();
});

it('deletes a question that has unsaved edits', async () => {
  server.addItem(page);
  await openItems();
  await pressButton(/What is osmosis/);
  await fillField('Question', 'Define osmosis.');

  await pressButton('Delete question');
  await pressButton('Delete');

  expect(await screen.findByText('No questions yet')).toBeOnTheScreen();
  await waitFor(() => expect(server.records.list('practiceItems')).toEqual([]));
});

it('marks an item whose passage left the page', async () => {
  server.addItem(page, { isSourceChanged: true });

  await openItems();

  expect(await screen.findByText('Source changed')).toBeOnTheScreen();
});
