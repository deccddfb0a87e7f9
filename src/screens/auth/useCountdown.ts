import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Counts down by the clock, since timers pause while the learner reads mail in another app. */
export const useCountdown = (durationSeconds: number) => {
  const [nowMs, setNowMs] = useState(Date.now);
  const [startMs, setStartMs] = useState(nowMs);
  const remainingSeconds = Math.max(0, durationSeconds - Math.round((nowMs - startMs) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  const restartCountdown = () => {
    setStartMs(Date.now());
    setNowMs(Date.now());
  };

  return { remainingSeconds, restartCountdown };
};
