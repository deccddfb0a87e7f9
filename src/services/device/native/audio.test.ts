import { fakeDisk } from '../../../../test/device/fakeBlobUtil';
import { player, recorder } from './audio';

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(async path => fakeDisk.set(path, 'audio')),
  stopRecorder: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startPlayer: jest.fn(),
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
};

jest.mock('react-native-nitro-sound', () => ({
  AudioSourceAndroidType: {},
  createSound: () => mockSound,
}));
jest.mock(
  'react-native-blob-util',
  () => require('../../../../test/device/fakeBlobUtil').fakeBlobUtil,
);

beforeEach(() => fakeDisk.clear());

test("moves a finished recording into the user's directory as an m4a file", async () => {
  const recording = await recorder.startRecording('ada', jest.fn());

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
  await recorder.startRecording('ada', onProgress);

  mockSound.addRecordBackListener.mock.lastCall[0]({ currentPosition: 1200, currentMetering });

  expect(onProgress).toHaveBeenCalledWith({ durationMs: 1200, level });
});

test('plays a stored file by its encoded URI', async () => {
  const file = { fileName: 'ada/1.m4a', mimeType: 'audio/mp4', byteCount: 5 };

  await player.startPlayback(file, { onProgress: jest.fn(), onEnd: jest.fn() });

  expect(mockSound.startPlayer).toHaveBeenCalledWith('file:///My%20Documents/users/ada/1.m4a');
});
