import { act, fireEvent, screen } from '@testing-library/react-native';

import { openScreen, renderApp, restartApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

// A restart empties the details in memory. A press that is not awaited shows only the first render.

let server;
let page;
beforeEach(() => {
  server = new InMemoryServer();
  page = server.addPage(server.addChapter().id, { text: 'Osmosis' }, { status: 'approved' });
  const item = server.addItem(page, { prompt: 'What is osmosis?' });
  server.addAttempt(item, { score: 40, confirmedText: 'It moves salt.' }, 1);
});

const launchFromStorage = async () => restartApp(await renderApp(server));

afterEach(() => act(async () => {}));

test('the first render of Review shows its prompts', async () => {
  await launchFromStorage();

  fireEvent.press(screen.getByRole('tab', { name: 'Review' }));

  expect(screen.getByText('What is osmosis?')).toBeOnTheScreen();
});

test('the first render of the error notebook shows its answers', async () => {
  await launchFromStorage();
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Review' })));

  fireEvent.press(screen.getByRole('button', { name: 'Error notebook' }));

  expect(screen.getByText('It moves salt.')).toBeOnTheScreen();
});

test("the first render of a chapter's questions shows their prompts", async () => {
  server.addItem(page, { prompt: 'Never attempted?' });
  await launchFromStorage();
  await openScreen('Chapter', { chapterId: page.chapterId, tab: 'practise' });

  fireEvent.press(screen.getByRole('button', { name: /Your questions/ }));

  expect(screen.getByText('Never attempted?')).toBeOnTheScreen();
});

test('the first render of the next page to check shows its text', async () => {
  server.addPage(page.chapterId, { text: 'Diffusion' });
  await launchFromStorage();
  await act(() => new Promise(resolve => setTimeout(resolve)));

  fireEvent.press(screen.getByRole('button', { name: 'Continue checking' }));

  expect(screen.getByText('Diffusion')).toBeOnTheScreen();
});
