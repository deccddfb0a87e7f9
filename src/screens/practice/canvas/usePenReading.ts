import { useEffect, useRef, useState } from 'react';

import type { Stroke } from '../../../domain/ink/strokes';
import { getErrorCode, type AppErrorCode, type Schemas } from '../../../services/api';
import { useUserServices } from '../../../services/appServices';

type SendRequest<Result> = (request: {
  body: Schemas['PenInput'];
  signal: AbortSignal;
}) => Promise<Result>;

export interface PenReading {
  isReading: boolean;
  errorCode?: AppErrorCode;
  startReading: () => Promise<void>;
  stopReading: () => void;
}

/** Has the server read strokes. `result` is set from its response until `closeResult`. */
export const usePenReading = <Result>(
  chapterId: string,
  strokes: readonly Stroke[],
  sendRequest: SendRequest<Result>,
) => {
  const { sync } = useUserServices();
  const [status, setStatus] = useState<'idle' | 'reading' | 'read'>('idle');
  const [errorCode, setErrorCode] = useState<AppErrorCode>();
  const [lastReading, setLastReading] = useState<{ strokes: readonly Stroke[]; result: Result }>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const startReading = async () => {
    setErrorCode(undefined);
    if (lastReading?.strokes === strokes) {
      setStatus('read');
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const body = { chapterId, strokes: strokes.map(stroke => stroke.map(point => [...point])) };
    setStatus('reading');
    try {
      await sync.waitForOutbox();
      const result = await sendRequest({ body, signal });
      if (!signal.aborted) {
        setLastReading({ strokes, result });
        setStatus('read');
      }
    } catch (error) {
      if (!signal.aborted) {
        setErrorCode(getErrorCode(error));
        setStatus('idle');
      }
    }
  };

  return {
    isReading: status === 'reading',
    result: status === 'read' ? lastReading?.result : undefined,
    errorCode,
    startReading,
    stopReading(): void {
      controllerRef.current?.abort();
      setStatus('idle');
    },
    closeResult: () => setStatus('idle'),
  };
};
