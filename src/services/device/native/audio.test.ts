import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { fakeDisk } from '../../../../test/device/fakeBlobUtil';
import { player, PROGRESS_TIMEOUT_MS, recorder } from './audio';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(async path => fakeDisk.set(path, 'audio')),
  stopRecorder: jest.fn(async () => {}),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startPlayer: jest.fn(),
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
};

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => ({
  AudioSourceAndroidType: {},
  createSound: () => mockSound,
}));
jest.mock(
  'react-native-blob-util',
  () => require('../../../../test/device/fakeBlobUtil').fakeBlobUtil,
);

const reportProgress = (progress = { currentPosition: 0 }) =>
  mockSound.addRecordBackListener.mock.lastCall[0](progress);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  fakeDisk.clear();
});

test("moves a finished recording into the user's directory as an m4a file", async () => {
  const recording = await recorder.startRecording('ada', jest.fn(), jest.fn());

  const file = await recording.stop();

  expect(file.fileName).toMatch(/^ada\/.+\.m4a$/);
  expect([...fakeDisk.keys()]).toEqual([`/My Documents/users/${file.fileName}`]);
});

test.each([
  [-160, 0],
  [-27.5, 0.5],
  [0, 1],
])('reports %d dB as level %d', async (currentMetering, level) => {
  const onProgress = jest.fn();
  await recorder.startRecording('ada', onProgress, jest.fn());

  reportProgress({ currentPosition: 1200, currentMetering });

  expect(onProgress).toHaveBeenCalledWith({ durationMs: 1200, level });
});

test('keeps the screen awake until the recording stops, even if stopping fails', async () => {
  const recording = await recorder.startRecording('ada', jest.fn(), jest.fn());
  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  mockSound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  await expect(recording.stop()).rejects.toThrow('stop failed');

  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('reports an interruption once progress has ceased', async () => {
  const onInterruption = jest.fn();
  await recorder.startRecording('ada', jest.fn(), onInterruption);
  jest.advanceTimersByTime(PROGRESS_TIMEOUT_MS - 1);
  reportProgress();
  jest.advanceTimersByTime(PROGRESS_TIMEOUT_MS - 1);
  expect(onInterruption).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

test('reports no interruption after the recording has stopped', async () => {
  const onInterruption = jest.fn();
  const recording = await recorder.startRecording('ada', jest.fn(), onInterruption);

  await recording.stop();
  jest.advanceTimersByTime(PROGRESS_TIMEOUT_MS);

  expect(onInterruption).not.toHaveBeenCalled();
});

test('plays a stored file by its encoded URI', async () => {
  const file = { fileName: 'ada/1.m4a', mimeType: 'audio/mp4', byteCount: 5 };

  await player.startPlayback(file, { onProgress: jest.fn(), onEnd: jest.fn() });

  expect(mockSound.startPlayer).toHaveBeenCalledWith('file:///My%20Documents/users/ada/1.m4a');
});
