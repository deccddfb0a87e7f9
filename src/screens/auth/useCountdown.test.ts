import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('counts the time that passed while timers were paused', () => {
  const { result } = renderHook(() => useCountdown(30));

  jest.setSystemTime(Date.now() + 20_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.remainingSeconds).toBe(9);
});

it('runs again after a restart', () => {
  const { result } = renderHook(() => useCountdown(30));
  act(() => jest.advanceTimersByTime(45_000));

  act(() => result.current.restartCountdown());
  act(() => jest.advanceTimersByTime(2000));

  expect(result.current.remainingSeconds).toBe(28);
});
