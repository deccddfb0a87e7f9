import type { Recording } from '../../../services/speech';

export type RecordingStage = 'offline' | 'transcribing' | 'stopped' | 'failed' | 'silent' | 'ready';

export const getRecordingStage = (recording: Recording, isOnline: boolean): RecordingStage => {
  const { status, errorCode, recognizedText } = recording;
  if (status === 'transcribed') {
    return recognizedText === '' ? 'silent' : 'ready';
  }
  if (status !== 'queued') {
    return status;
  }
  if (!isOnline || errorCode === 'network_unavailable') {
    return 'offline';
  }
  return errorCode ? 'failed' : 'transcribing';
};
