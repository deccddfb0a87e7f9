import { useEffect, useState } from 'react';
import { callDevRoute } from './devApi';

/** Returns the route's last successful result, or null. */
export const useDevRoute = <Result>(path: string, pollIntervalMs?: number): Result | null => {
  const [result, setResult] = useState<Result | null>(null);

  useEffect(() => {
    const loadResult = () => callDevRoute<Result>(path).then(setResult, () => setResult(null));
    void loadResult();
    if (pollIntervalMs === undefined) {
      return undefined;
    }
    const timer = setInterval(loadResult, pollIntervalMs);
    return () => clearInterval(timer);
  }, [path, pollIntervalMs]);

  return result;
};
