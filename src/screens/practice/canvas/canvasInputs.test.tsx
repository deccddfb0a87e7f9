import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { fillField, pressButton } from '../../../../test/pressButton';
import { openScreen, renderApp, restartApp } from '../../../../test/renderApp';
import { InMemoryServer } from '../../../../test/server';

let server;
beforeEach(() => {
  server = new InMemoryServer();
});

const openCanvas = async mode => {
  const reading = { text: 'Water moves.' };
  const page = server.addPage(server.addChapter().id, reading, { status: 'approved' });
  const item = server.addItem(page, { mode: mode === 'drawing' ? mode : 'typing' });
  const params = { itemIds: [item.id], mode };
  const app = await renderApp(server);
  await openScreen('PracticeSession', params);
  await screen.findByRole('radio', { name: 'Pen' });
  return { app, params };
};

const createStroke = x => [
  [x, 10],
  [x, 90],
];

const drawStroke = async x => {
  // The gesture takes the callbacks of the last render in a microtask.
  await act(async () => {});
  const events = [10, 10, 90, 90].map(y => ({ x, y }));
  await act(async () => fireGestureHandler(getByGestureTestId('ink'), events));
};

const readSentStrokes = async () => {
  await pressButton('Continue');
  await screen.findByLabelText('Confirm your words');
  return server.requests.findLast(({ routeName }) => routeName === 'POST /handwriting').body
    .strokes;
};

test('submits the corrected words of handwriting', async () => {
  await openCanvas('writing');
  await drawStroke(20);
  expect(await readSentStrokes()).toEqual([createStroke(20)]);
  await fillField('Confirm your words', 'Water flows');

  await pressButton('Submit');

  await screen.findByText(server.grade.feedback);
  expect(server.records.list('attempts')).toMatchObject([
    { mode: 'writing', rawInput: 'Water moves', confirmedText: 'Water flows' },
  ]);
});

test('erases only the stroke under the eraser', async () => {
  await openCanvas('writing');
  await drawStroke(20);
  await drawStroke(120);

  fireEvent.press(screen.getByRole('radio', { name: 'Eraser' }));
  await drawStroke(25);

  expect(await readSentStrokes()).toEqual([createStroke(120)]);
});

test('undoes Clear, then the last stroke', async () => {
  await openCanvas('writing');
  await drawStroke(20);
  await drawStroke(120);
  await pressButton('Clear');

  await pressButton('Undo');
  await pressButton('Undo');

  expect(await readSentStrokes()).toEqual([createStroke(20)]);
});

test('writes below the earlier lines after moving down the page', async () => {
  await openCanvas('writing');
  await drawStroke(20);

  await pressButton('Move down the page');
  await drawStroke(20);

  expect((await readSentStrokes())[1]).toEqual([
    [20, 138],
    [20, 218],
  ]);
});

test('keeps the strokes across a restart', async () => {
  const { app, params } = await openCanvas('writing');
  await drawStroke(20);

  await restartApp(app);
  await openScreen('PracticeSession', params);

  expect(await readSentStrokes()).toEqual([createStroke(20)]);
});

test('keeps corrections across a restart', async () => {
  const { app, params } = await openCanvas('writing');
  await drawStroke(20);
  await pressButton('Continue');
  await fillField('Confirm your words', 'Water flows');

  await restartApp(app);
  await openScreen('PracticeSession', params);
  await readSentStrokes();

  expect(screen.getByLabelText('Confirm your words')).toHaveDisplayValue('Water flows');
});

test('drops corrections when the writing changes', async () => {
  await openCanvas('writing');
  await drawStroke(20);
  await pressButton('Continue');
  await fillField('Confirm your words', 'Water flows');

  await pressButton('Edit writing');
  await drawStroke(120);
  await readSentStrokes();

  expect(screen.getByLabelText('Confirm your words')).toHaveDisplayValue('Water moves');
});

test('keeps corrections after a look at unchanged writing', async () => {
  await openCanvas('writing');
  await drawStroke(20);
  await pressButton('Continue');
  await fillField('Confirm your words', 'Water flows');

  await pressButton('Edit writing');
  await pressButton('Continue');

  expect(await screen.findByDisplayValue('Water flows')).toBeOnTheScreen();
});

test('offers Retry when the connection drops', async () => {
  await openCanvas('writing');
  await drawStroke(20);
  await act(async () => server.setOffline(true));
  await pressButton('Continue');
  await screen.findByRole('alert');

  await act(async () => server.setOffline(false));
  await pressButton('Retry');

  expect(await screen.findByDisplayValue('Water moves')).toBeOnTheScreen();
});

test('Stop returns to the canvas and ignores a late response', async () => {
  await openCanvas('writing');
  let respond;
  server.routes['POST /handwriting'] = () => new Promise(resolve => (respond = resolve));
  await drawStroke(20);
  await pressButton('Continue');
  await waitFor(() => expect(respond).toBeDefined());

  await pressButton('Stop');
  await act(async () => respond({ text: 'Late' }));

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('submits a drawing with its labels and description, and shows it in the result', async () => {
  await openCanvas('drawing');
  await drawStroke(20);
  await pressButton('Continue');
  await screen.findByDisplayValue('Membrane, Water');
  await fillField('Description (optional)', 'Water crosses it.');

  await pressButton('Submit');

  await screen.findByText(server.grade.feedback);
  expect(screen.getByRole('button', { name: 'Your sketch' })).toBeOnTheScreen();
  expect(server.records.list('attempts')).toMatchObject([
    { confirmedText: 'Membrane, Water\nWater crosses it.', drawingKey: expect.any(String) },
  ]);
});
