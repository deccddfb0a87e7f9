import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns one function that calls the latest `callback`, so memoised children do not render. */
export const useStableCallback = <Parameters extends unknown[], Result>(
  callback: (...parameters: Parameters) => Result,
) => {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...parameters: Parameters) => latest.current(...parameters), []);
};
