import { AudioSourceAndroidType, createSound, type AudioSet } from 'react-native-nitro-sound';
import { v4 as createUuid } from 'uuid';
import { convertDecibelsToLevel } from '../audioLevel';
import type { PlayerAdapter, RecorderAdapter } from '../types';
import { files, storeTemporaryFile } from './files';
import { convertPathToUri, fs } from './fileSystem';

const PROGRESS_INTERVAL_SECONDS = 0.1;

/** AAC in MP4, the default on both platforms, at the rate that speech recognition uses. */
const audioSettings: AudioSet = {
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
  AudioChannels: 1,
  AudioSamplingRate: 16_000,
  AudioEncodingBitRate: 32_000,
};

export const recorder: RecorderAdapter = {
  async startRecording(userId, onProgress) {
    const sound = createSound();
    // The library takes a path here, not a URI, and iOS chooses the container by its extension.
    const path = `${fs.dirs.CacheDir}/${createUuid()}.m4a`;
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    await sound.startRecorder(path, audioSettings, true);
    sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) =>
      onProgress({ durationMs: currentPosition, level: convertDecibelsToLevel(currentMetering) }),
    );
    return {
      async stop() {
        sound.removeRecordBackListener();
        await sound.stopRecorder();
        return storeTemporaryFile(userId, convertPathToUri(path), 'audio/mp4');
      },
    };
  },
};

export const player: PlayerAdapter = {
  async startPlayback(file, { onProgress, onEnd }) {
    const sound = createSound();
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition));
    sound.addPlaybackEndListener(onEnd);
    await sound.startPlayer(files.getFileUri(file.fileName));
    return {
      async stop() {
        sound.removePlayBackListener();
        sound.removePlaybackEndListener();
        await sound.stopPlayer();
      },
    };
  },
};
