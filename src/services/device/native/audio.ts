import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AudioSourceAndroidType, createSound, type AudioSet } from 'react-native-nitro-sound';
import { v4 as createUuid } from 'uuid';
import { convertDecibelsToLevel } from '../audioLevel';
import type { PlayerAdapter, RecorderAdapter } from '../types';
import { files, storeTemporaryFile } from './files';
import { convertPathToUri, fs } from './fileSystem';

const PROGRESS_INTERVAL_SECONDS = 0.1;
/** When a call takes the microphone, iOS pauses the recorder and the library only stops reporting. */
export const PROGRESS_TIMEOUT_MS = 3000;

/**
 * AAC in MP4, mono, 22 kHz, 64 kbit/s. A preset, because the library can drop one of several numeric
 * settings in an iOS release build, and the encoder refuses the remaining combination.
 */
const AUDIO_SETTINGS: AudioSet = {
  AudioSourceAndroid: AudioSourceAndroidType.VOICE_RECOGNITION,
  AudioQuality: 'low',
};

export const recorder: RecorderAdapter = {
  async startRecording(userId, onProgress, onInterruption) {
    const sound = createSound();
    // The library takes a path here, not a URI, and iOS chooses the container by its extension.
    const path = `${fs.dirs.CacheDir}/${createUuid()}.m4a`;
    const isMeteringEnabled = true;
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    await sound.startRecorder(path, AUDIO_SETTINGS, isMeteringEnabled);
    // The screen would otherwise lock during a long answer, which ends the recording.
    activateKeepAwake();

    let progressTimer = setTimeout(onInterruption, PROGRESS_TIMEOUT_MS);
    sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) => {
      clearTimeout(progressTimer);
      progressTimer = setTimeout(onInterruption, PROGRESS_TIMEOUT_MS);
      onProgress({ durationMs: currentPosition, level: convertDecibelsToLevel(currentMetering) });
    });
    return {
      async stop() {
        sound.removeRecordBackListener();
        deactivateKeepAwake();
        // An event that was already queued can still restart the timer during this call.
        await sound.stopRecorder().finally(() => clearTimeout(progressTimer));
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
