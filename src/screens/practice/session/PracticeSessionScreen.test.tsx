import { act, screen, waitFor } from '@testing-library/react-native';

import {
  addApprovedPage,
  chooseOption,
  findScore,
  pressGiveUp,
  submitAnswer,
} from '../../../../test/practiceSteps';
import { fillField, pressButton } from '../../../../test/pressButton';
import { openScreen, renderApp, restartApp } from '../../../../test/renderApp';
import { InMemoryServer } from '../../../../test/server';
import type { Schemas } from '../../../services/api';

const choiceQuiz: Partial<Schemas['PracticeItem']> = {
  mode: 'quiz',
  prompt: 'What diffuses?',
  choices: ['salt', 'water', 'sugar'],
  answerKey: 'water',
};

let server: InMemoryServer;
let page: Schemas['Page'];

beforeEach(() => {
  server = new InMemoryServer();
  page = addApprovedPage(server, server.addChapter().id);
});

const startSession = async (items: Partial<Schemas['PracticeItem']>[], isOffline = false) => {
  const itemIds = items.map(fields => server.addItem(page, fields).id);
  const app = await renderApp(server);
  act(() => server.setOffline(isOffline));
  await openScreen('PracticeSession', { itemIds });
  return { app, itemIds };
};

it('runs mixed modes, and sums them up', async () => {
  await startSession([{ mode: 'teaching' }, choiceQuiz, { mode: 'apply' }]);

  await submitAnswer('Water spreads out.');
  await findScore(90);
  await pressButton('Next');
  await chooseOption('salt');
  await pressButton('Submit');
  await pressButton('Next');
  await pressButton('Skip');

  expect(await findScore(45)).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 answers passed')).toBeOnTheScreen();
  expect(screen.getByText('Skipped')).toBeOnTheScreen();
});

it.each(['Teaching', 'Review'])('names the mode once in a session titled %s', async title => {
  const item = server.addItem(page, { mode: 'teaching' });
  await renderApp(server);

  await openScreen('PracticeSession', { itemIds: [item.id], title });
  await screen.findByText(item.prompt);

  expect(screen.getAllByText('Teaching')).toHaveLength(1);
});

it('repeats only the failed questions of a round', async () => {
  await startSession([{}, choiceQuiz]);
  await pressButton('Skip');
  await screen.findByText('What diffuses?');
  await pressGiveUp();
  await pressButton('Finish');

  await pressButton('Retry 1 question');

  expect(await screen.findByRole('radio', { name: 'water' })).toBeOnTheScreen();
});

describe('a double tap on Next', () => {
  afterEach(() => jest.useRealTimers());

  it.each(['typing', 'speaking', 'writing'] as const)('does not give up in %s', async mode => {
    const itemIds = [server.addItem(page).id, server.addItem(page).id];
    const app = await renderApp(server);
    await openScreen('PracticeSession', { itemIds, mode });
    await pressGiveUp();
    await findScore(0);
    jest.useFakeTimers();

    await pressButton('Next');
    await pressButton('Don’t know');

    expect(screen.getByText('Question 2 of 2')).toBeOnTheScreen();
    expect(app.records.getTable('attempts').size).toBe(1);
  });
});

it('leaves the eleventh item for the next round', async () => {
  await startSession(Array.from({ length: 11 }, (_, index) => ({ prompt: `Prompt ${index + 1}` })));
  expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
  for (let index = 0; index < 10; index += 1) {
    await pressButton('Skip');
  }

  await pressButton('Next round');

  expect(await screen.findByText('Prompt 11')).toBeOnTheScreen();
});

it('shows the right choice beside a wrong one', async () => {
  await startSession([choiceQuiz]);

  await chooseOption('salt');
  await pressButton('Submit');

  expect(await screen.findByText('Right answer')).toBeOnTheScreen();
  expect(screen.getByText('water')).toBeOnTheScreen();
});

it('grades a short answer offline, with keyboard suggestions off', async () => {
  await startSession([{ mode: 'quiz', answerKey: 'Osmosis' }], true);
  expect(await screen.findByLabelText('Your answer')).toHaveProp('autoCorrect', false);

  await submitAnswer(' osmosis. ');

  expect(await findScore(100)).toBeOnTheScreen();
});

it('leaves out the modes that need the server while offline', async () => {
  await startSession([{ mode: 'apply' }, choiceQuiz], true);

  await chooseOption('water');
  await pressButton('Submit');
  await pressButton('Done');

  expect(await screen.findByText(/1 question needs an internet connection/)).toBeOnTheScreen();
});

it('waits for a connection when every item needs one', async () => {
  await startSession([{ mode: 'apply' }], true);
  expect(screen.getByText('Needs internet connection')).toBeOnTheScreen();

  act(() => server.setOffline(false));

  expect(await screen.findByLabelText('Your answer')).toBeOnTheScreen();
});

it('moves on when another device deletes the current item', async () => {
  const { itemIds } = await startSession([{}, choiceQuiz]);

  act(() => server.records.delete('practiceItems', itemIds[0]!));

  expect(await screen.findByText('What diffuses?')).toBeOnTheScreen();
});

it('restores an unsubmitted answer after a restart', async () => {
  const { app, itemIds } = await startSession([{}]);
  await fillField('Your answer', 'Water mo');

  await restartApp(app);
  await openScreen('PracticeSession', { itemIds });

  expect(await screen.findByDisplayValue('Water mo')).toBeOnTheScreen();
});

it('removes the draft of a submitted answer', async () => {
  const { app } = await startSession([{}]);

  await submitAnswer('Water moves.');
  await findScore(90);

  await waitFor(async () => expect(await app.storage.drafts.listKeys()).toEqual([]));
});

it('refuses an answer past the limit, and keeps it', async () => {
  await startSession([{}]);

  await fillField('Your answer', 'a'.repeat(10_001));

  expect(screen.getByText(/up to 10,000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});
