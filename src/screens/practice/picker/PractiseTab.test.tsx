import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  addApprovedPage,
  chooseOption,
  OSMOSIS_TEXT,
  submitAnswer,
} from '../../../../test/practiceSteps';
import { pressButton } from '../../../../test/pressButton';
import { openScreen, renderApp } from '../../../../test/renderApp';
import { InMemoryServer } from '../../../../test/server';

let server: InMemoryServer;
let chapterId: string;

beforeEach(() => {
  server = new InMemoryServer();
  chapterId = server.addChapter().id;
});

const openTab = async () => {
  const app = await renderApp(server);
  await openScreen('Chapter', { chapterId, tab: 'practise' });
  return app;
};

it('asks for an approved page first', async () => {
  server.addPage(chapterId, { text: OSMOSIS_TEXT });

  await openTab();

  expect(screen.getByText('Approve at least one page')).toBeOnTheScreen();
});

it('runs only the mode’s items whose source is approved and unchanged', async () => {
  const page = addApprovedPage(server, chapterId);
  server.addItem(page);
  server.addItem(page);
  server.addItem(page, { mode: 'apply' });
  server.addItem(page, { isSourceChanged: true });
  server.addItem(server.addPage(chapterId, { text: 'Not approved.' }));
  await openTab();

  await pressButton(/Typing/);

  expect(await screen.findByText('Question 1 of 2')).toBeOnTheScreen();
});

it('limits a round to the chosen pages', async () => {
  server.addItem(addApprovedPage(server, chapterId));
  server.addItem(addApprovedPage(server, chapterId, 'Pumps use ATP.', '85'), {
    prompt: 'Why ATP?',
  });
  await openTab();

  await chooseOption('Some pages');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Page 84' }));
  await pressButton(/Use 1 page/);
  await pressButton(/Typing/);

  expect(await screen.findByText('Why ATP?')).toBeOnTheScreen();
});

it('limits a round to the unresolved errors', async () => {
  const page = addApprovedPage(server, chapterId);
  server.addItem(page);
  const itemId = server.addItem(page, { prompt: 'Does it need energy?' }).id;
  const { practice } = await openTab();
  await chooseOption('My errors');
  expect(screen.getByText('No errors to practise')).toBeOnTheScreen();
  act(() => {
    practice.submitAnswer({ itemId, mode: 'typing', rawInput: '', confirmedText: '', score: 0 });
  });

  await pressButton('Practise 1 error');

  expect(await screen.findByText('Does it need energy?')).toBeOnTheScreen();
});

it('disables the modes that need the server while offline', async () => {
  addApprovedPage(server, chapterId);
  await openTab();

  act(() => server.setOffline(true));

  const teachingTile = screen.getByRole('button', { name: /Teaching/ });
  expect(teachingTile).toBeDisabled();
  expect(teachingTile).toHaveTextContent(/Needs internet connection/);
  expect(screen.getByRole('button', { name: /Quiz/ })).toBeEnabled();
});

it('asks for free recall offline when no item is stored', async () => {
  addApprovedPage(server, chapterId);
  await openTab();
  act(() => server.setOffline(true));

  await pressButton(/Typing/);
  await submitAnswer('Water diffuses.');

  expect(await screen.findByText(OSMOSIS_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/What do you remember from page 84/)).toBeOnTheScreen();
});

it('offers to write a question for a mode that has none', async () => {
  addApprovedPage(server, chapterId);
  await openTab();

  await pressButton(/Quiz/);
  await pressButton('Write a question');

  expect(await screen.findByLabelText('Right answer')).toBeOnTheScreen();
});
