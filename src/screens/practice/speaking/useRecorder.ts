import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useUserServices } from '../../../services/appServices';
import { useDevice, type ActiveRecording, type RecordingProgress } from '../../../services/device';

export const MAX_RECORDING_DURATION_MS = 180_000;
export const METER_BAR_COUNT = 29;

/** Records an answer. A call, or leaving the screen or the app, ends the recording and keeps it. */
export const useRecorder = (itemId: string) => {
  const { recorder, files } = useDevice();
  const { user, recordings } = useUserServices();
  const [status, setStatus] = useState<'idle' | 'busy' | 'recording' | 'failed'>('idle');
  const [meter, setMeter] = useState({ durationMs: 0, levels: [] as number[] });
  const activeRef = useRef<ActiveRecording>(undefined);
  const durationMsRef = useRef(0);
  const isMountedRef = useRef(true);

  const endRecording = async (outcome: 'keep' | 'discard') => {
    const active = activeRef.current;
    if (!active) {
      return;
    }
    activeRef.current = undefined;
    setStatus('busy');
    try {
      const file = await active.stop();
      await (outcome === 'keep'
        ? recordings.addRecording(itemId, file, durationMsRef.current)
        : files.removeFile(file.fileName));
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
    setMeter({ durationMs: 0, levels: [] });
  };

  const showProgress = ({ durationMs, level }: RecordingProgress) => {
    durationMsRef.current = durationMs;
    setMeter(({ levels }) => ({ durationMs, levels: [...levels, level].slice(-METER_BAR_COUNT) }));
    if (durationMs >= MAX_RECORDING_DURATION_MS) {
      void endRecording('keep');
    }
  };

  const startRecording = async () => {
    setStatus('busy');
    durationMsRef.current = 0;
    try {
      activeRef.current = await recorder.startRecording(user.id, showProgress, () =>
        endRecording('keep'),
      );
      setStatus('recording');
    } catch {
      setStatus('failed');
    }
    if (!isMountedRef.current) {
      await endRecording('discard');
    }
  };

  const keepRecording = useEffectEvent(() => endRecording('keep'));
  useEffect(() => {
    isMountedRef.current = true;
    const subscription = AppState.addEventListener(
      'change',
      appState => appState === 'background' && keepRecording(),
    );
    return () => {
      isMountedRef.current = false;
      subscription.remove();
      void keepRecording();
    };
  }, []);

  return { status, ...meter, startRecording, endRecording };
};
