import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addApprovedPage,
  findScore,
  OSMOSIS_TEXT,
  pressGiveUp,
  submitAnswer,
} from '../../../../test/practiceSteps';
import { fillField, pressButton } from '../../../../test/pressButton';
import { openScreen, renderApp } from '../../../../test/renderApp';
import { InMemoryServer } from '../../../../test/server';

let server: InMemoryServer;
let itemId: string;

beforeEach(() => {
  server = new InMemoryServer();
  itemId = server.addItem(addApprovedPage(server, server.addChapter().id)).id;
});

const openQuestion = async () => {
  const app = await renderApp(server);
  await openScreen('PracticeSession', { itemIds: [itemId] });
  return app;
};

const failQuestion = async () => {
  server.grade = { score: 40, feedback: 'You left out the energy.' };
  const app = await openQuestion();
  await submitAnswer('Water moves.');
  await findScore(40);
  return app;
};

it('shows the score, the key points, the grader and its warning', async () => {
  const keyPoints = [
    { text: 'Water diffuses', isCovered: true },
    { text: 'No energy', isCovered: false },
  ];
  server.grade = { score: 75, feedback: 'Mostly right.', keyPoints };
  await openQuestion();

  await submitAnswer('Water diffuses.');

  expect(await findScore(75)).toBeOnTheScreen();
  [
    '1 of 2 key points covered',
    'Mostly right.',
    'No energy',
    'Built-in grader',
    /AI can be wrong/,
  ].forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
  expect(screen.queryByRole('switch', { name: 'Add to error notebook' })).toBeNull();
});

it('opens the source on its page', async () => {
  await failQuestion();

  await pressButton(/See it on the page/);

  expect(await screen.findByRole('heading', { name: 'Page 84' })).toBeOnTheScreen();
});

it('adds a score of 40 to the notebook, with a note, and schedules it for tomorrow', async () => {
  const app = await failQuestion();

  await fillField('Note', 'It is passive.');
  await act(() => app.sync.syncNow());

  expect(screen.getByText('Next review tomorrow')).toBeOnTheScreen();
  expect(server.records.list('errorEntries')).toMatchObject([
    { itemId, note: 'It is passive.', isDismissed: false },
  ]);
});

it('takes the entry out of the notebook when the switch is turned off', async () => {
  const app = await failQuestion();

  fireEvent.press(await screen.findByRole('switch', { name: 'Add to error notebook' }));
  await act(() => app.sync.syncNow());

  expect(server.records.list('errorEntries')).toMatchObject([{ isDismissed: true }]);
});

it('lets the learner overrule the grade', async () => {
  const app = await failQuestion();

  await pressButton('I was right');
  await act(() => app.sync.syncNow());

  expect(screen.getByText('You graded this yourself')).toBeOnTheScreen();
  expect(server.records.list('attempts')).toMatchObject([{ score: 100, gradedBy: 'learner' }]);
});

it('offers to resolve an earlier error after a pass', async () => {
  const app = await failQuestion();
  await pressButton('Done');
  server.grade = { score: 90, feedback: '' };
  await openScreen('PracticeSession', { itemIds: [itemId] });
  await submitAnswer('Water diffuses, with no energy.');

  await pressButton('Mark resolved');
  await act(() => app.sync.syncNow());

  expect(server.records.list('errorEntries')).toMatchObject([{ resolved: true }]);
});

it('scores "Don’t know" as 0 without asking the grader', async () => {
  const app = await openQuestion();

  await pressGiveUp();
  await act(() => app.sync.syncNow());

  expect(await findScore(0)).toBeOnTheScreen();
  expect(server.countRequests('POST /grade')).toBe(0);
});

it('stops a slow grading, and retries it', async () => {
  const gradeRoute = server.routes['POST /grade']!;
  server.routes['POST /grade'] = () => new Promise(() => {});
  await openQuestion();
  await submitAnswer('Water diffuses.');
  await waitFor(() => expect(server.countRequests('POST /grade')).toBe(1));

  await pressButton('Stop');
  expect(screen.getByText(/Grading was stopped/)).toBeOnTheScreen();
  server.routes['POST /grade'] = gradeRoute;
  await pressButton('Retry');

  expect(await findScore(90)).toBeOnTheScreen();
});

it.each([
  ['service_unavailable', /isn’t available right now/],
  ['page_not_approved', /needs approving again/],
] as const)('explains a grading refused with %s', async (code, message) => {
  server.failRequests('POST /grade', code);
  await openQuestion();

  await submitAnswer('Water diffuses.');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(async () => {
    await openQuestion();
    act(() => server.setOffline(true));
    await submitAnswer('Water diffuses.');
    await screen.findByText('Not graded yet');
  });

  it('shows the source, and takes the learner’s own grade', async () => {
    expect(screen.getByText(OSMOSIS_TEXT)).toBeOnTheScreen();

    await pressButton('I was wrong');

    expect(await findScore(0)).toBeOnTheScreen();
  });

  it('grades the answer on reconnection', async () => {
    act(() => server.setOffline(false));

    expect(await findScore(90)).toBeOnTheScreen();
  });

  it('grades the answer after the result was left', async () => {
    await pressButton('Done');

    act(() => server.setOffline(false));

    await waitFor(() => expect(server.records.list('attempts')).toMatchObject([{ score: 90 }]));
  });
});
