import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  addApprovedPage,
  chooseOption,
  findScore,
  submitAnswer,
} from '../../../test/practiceSteps';
import { fillField, pressButton } from '../../../test/pressButton';
import { openScreen, renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

const SENTENCE = 'Water crosses it freely.';

let server: InMemoryServer;
let app: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  server = new InMemoryServer();
  const chapterId = server.addChapter().id;
  addApprovedPage(
    server,
    chapterId,
    `In short, the cell membrane controls entry here. ${SENTENCE}`,
  );
  app = await renderApp(server);
  await openScreen('Chapter', { chapterId, tab: 'practise' });
  await pressButton(/Exact recall/);
});

const tapText = async (text: string) => fireEvent.press(await screen.findByText(text));

const hideWords = async () => {
  await chooseOption('First and last word');
  await tapText('the');
  await tapText('entry');
  await pressButton('Hide and recall');
};

it('hides the passage while it is typed', async () => {
  await tapText(SENTENCE);

  await pressButton('Hide and recall');

  expect(await screen.findByLabelText('Your answer')).toHaveProp('autoCorrect', false);
  expect(screen.queryByText(/crosses/)).toBeNull();
});

it('marks an omitted word as missing, offline, and syncs the attempt later', async () => {
  act(() => server.setOffline(true));
  await hideWords();

  await submitAnswer('the membrane controls entry');

  expect(await findScore(80)).toBeOnTheScreen();
  expect(screen.getByLabelText('the (missing: cell) membrane controls entry')).toBeOnTheScreen();
  act(() => server.setOffline(false));
  await act(() => app.sync.syncNow());
  expect(server.records.list('attempts')).toMatchObject([{ mode: 'exact', score: 80 }]);
});

it('tells changed and extra words apart', async () => {
  await hideWords();

  await submitAnswer('the cell wall controls all entry');

  expect(
    await screen.findByLabelText('the cell (membrane, not wall) controls (extra: all) entry'),
  ).toBeOnTheScreen();
});

it('retries the wrong spans until none is left, without another attempt', async () => {
  await hideWords();
  await submitAnswer('the controls');

  await pressButton('Retry highlighted');
  expect(screen.queryByText('membrane')).toBeNull();
  await fillField('Gap 1, 2 words', 'cell membrane');
  await pressButton('Compare');
  await pressButton('Retry highlighted');
  await fillField('Gap 1, 1 word', 'entry');
  await pressButton('Compare');

  expect(screen.getByText('You filled in every gap.')).toBeOnTheScreen();
  expect(screen.getByText('Score from your first try')).toBeOnTheScreen();
  expect(screen.queryByText('5 correct')).toBeNull();
  expect([...app.records.getTable('attempts').values()]).toMatchObject([{ score: 40 }]);
});

it('reuses the item of a passage that is chosen again', async () => {
  await hideWords();
  await submitAnswer('the cell membrane controls entry');
  await pressButton('Done');

  await pressButton('Hide and recall');
  await screen.findByLabelText('Your answer');

  expect(app.records.getTable('practiceItems').size).toBe(1);
});
