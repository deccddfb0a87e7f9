import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButtonAndFlush } from '../../../../test/pressButton';
import { openScreen, renderApp, restartApp } from '../../../../test/renderApp';
import { InMemoryServer } from '../../../../test/server';

const TRANSCRIPT = 'Water moves across a membrane';

let server;
beforeEach(() => {
  server = new InMemoryServer();
});

const openSpeaking = async (itemFields = {}) => {
  const page = server.addPage(server.addChapter().id, { text: TRANSCRIPT }, { status: 'approved' });
  const item = server.addItem(page, itemFields);
  const app = await renderApp(server);
  await openScreen('PracticeSession', { itemIds: [item.id], mode: 'speaking' });
  return { ...app, item };
};

const recordAnswer = async () => {
  await pressButtonAndFlush('Record');
  await pressButtonAndFlush('Finish');
};

const reportProgress = (device, progress) =>
  act(async () => device.recorder.startRecording.mock.lastCall[1](progress));

test('grades the corrected words only after Submit, then deletes the recording', async () => {
  const { device } = await openSpeaking();
  await recordAnswer();
  await screen.findByDisplayValue(TRANSCRIPT);
  await fillField('Confirm your words', 'Water crosses a membrane');
  expect(server.records.list('attempts')).toEqual([]);

  await pressButtonAndFlush('Submit');

  await screen.findByText(server.grade.feedback);
  expect(server.records.list('attempts')).toMatchObject([
    { mode: 'speaking', rawInput: TRANSCRIPT, confirmedText: 'Water crosses a membrane' },
  ]);
  expect(device.storedFileNames.size).toBe(0);
});

test.each([
  ['typing', 'answer'],
  ['exact', 'recitation'],
])('transcribes a %s item with purpose %s', async (mode, purpose) => {
  await openSpeaking({ mode });

  await recordAnswer();

  await screen.findByDisplayValue(TRANSCRIPT);
  expect(server.requests).toContainEqual(
    expect.objectContaining({ body: expect.objectContaining({ purpose }) }),
  );
});

test('offers Settings when the microphone is denied', async () => {
  const { device } = await openSpeaking();
  device.permissionStatuses.microphone = 'denied';

  await pressButtonAndFlush('Record');

  await screen.findByText('Microphone access is off');
  expect(device.recorder.startRecording).not.toHaveBeenCalled();
});

test('says so when the recorder cannot start', async () => {
  const { device } = await openSpeaking();
  device.recorder.startRecording.mockRejectedValueOnce(new Error('microphone is busy'));

  await pressButtonAndFlush('Record');

  expect(await screen.findByText(/The recording didn’t work/)).toBeOnTheScreen();
});

test('shows the level, warns, and ends the recording at three minutes', async () => {
  const { device } = await openSpeaking();
  await pressButtonAndFlush('Record');
  await screen.findByText('Recording');

  await reportProgress(device, { durationMs: 170_000, level: 0.6 });
  expect(screen.getByLabelText('Sound level')).toHaveAccessibilityValue({ now: 60 });
  expect(screen.getByText('10 seconds left')).toBeOnTheScreen();

  await reportProgress(device, { durationMs: 180_000, level: 0.6 });
  await screen.findByDisplayValue(TRANSCRIPT);
});

test('keeps a recording that a phone call interrupts', async () => {
  const { device } = await openSpeaking();
  await pressButtonAndFlush('Record');
  await screen.findByText('Recording');

  await act(async () => device.recorder.startRecording.mock.lastCall[2]());

  expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
});

test('discards a cancelled recording', async () => {
  const { device } = await openSpeaking();
  await pressButtonAndFlush('Record');

  await pressButtonAndFlush('Cancel');

  await screen.findByText('Say your answer');
  expect(device.storedFileNames.size).toBe(0);
});

test('plays the recording until it ends', async () => {
  const { device } = await openSpeaking();
  await recordAnswer();
  await screen.findByDisplayValue(TRANSCRIPT);

  await pressButtonAndFlush('Play recording');
  expect(screen.getByRole('button', { name: 'Stop playing' })).toBeOnTheScreen();

  act(() => device.player.startPlayback.mock.lastCall[1].onEnd());
  expect(screen.getByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
});

test('Stop ends the job on the server, and Retry starts another', async () => {
  server.recognition.transcription = { status: 'pending', text: '' };
  await openSpeaking();
  await recordAnswer();
  await waitFor(() => expect(server.countRequests('GET /transcriptions/{id}')).toBeGreaterThan(0));

  await pressButtonAndFlush('Stop');
  await waitFor(() => expect(server.countRequests('DELETE /transcriptions/{id}')).toBe(1));

  server.recognition.transcription = { status: 'done', text: TRANSCRIPT };
  await pressButtonAndFlush('Retry');
  await screen.findByDisplayValue(TRANSCRIPT);
});

test('keeps the recording and names the cause when transcription fails', async () => {
  server.recognition.transcription = {
    status: 'failed',
    text: '',
    errorCode: 'transcription_failed',
  };
  const { device } = await openSpeaking();

  await recordAnswer();

  await screen.findByText(/couldn’t be turned into words/);
  expect(device.storedFileNames.size).toBe(1);
});

test('offers no Submit for silence', async () => {
  server.recognition.transcription = { status: 'done', text: '' };
  await openSpeaking();

  await recordAnswer();

  await screen.findByText(/No words were heard/);
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});

test('says why the mode is unavailable before any recording', async () => {
  server.recognition.isSpeechAvailable = false;

  await openSpeaking();

  await screen.findByText(/^Speech recognition isn’t available/);
  expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();

  await pressButtonAndFlush('Type instead');

  expect(screen.getByLabelText('Your answer')).toBeOnTheScreen();
});

test('keeps an offline recording across a restart, to confirm from the Review tab', async () => {
  const app = await openSpeaking();
  await act(async () => server.setOffline(true));
  await recordAnswer();
  await pressButtonAndFlush('Continue');
  await restartApp(app);
  fireEvent.press(screen.getByRole('tab', { name: /Review/ }));
  await screen.findByText('Waiting for a connection');

  await act(async () => server.setOffline(false));
  fireEvent.press(await screen.findByText('Ready to confirm'));

  await screen.findByDisplayValue(TRANSCRIPT);
  expect(server.records.list('attempts')).toEqual([]);
});

test('deletes the recording of an item that another device deleted', async () => {
  const { device, item } = await openSpeaking();
  await recordAnswer();
  await screen.findByDisplayValue(TRANSCRIPT);

  await act(async () => server.records.delete('practiceItems', item.id));

  await waitFor(() => expect(device.storedFileNames.size).toBe(0));
});
