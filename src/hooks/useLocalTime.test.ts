import { act, renderHook } from '@testing-library/react-native';

import { useLocalTime } from './useLocalTime';

const MS_PER_HOUR = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: new Date(2030, 4, 14, 22, 0) }));
afterEach(() => jest.useRealTimers());

test('returns one object to every caller during a day', () => {
  const first = renderHook(useLocalTime);
  jest.advanceTimersByTime(MS_PER_HOUR);

  const second = renderHook(useLocalTime);

  expect(second.result.current).toBe(first.result.current);
});

test.each([
  [3, '2030-05-15'],
  [27, '2030-05-16'],
])('after %i hours the date is %s', (hourCount, expectedDate) => {
  const { result } = renderHook(useLocalTime);

  for (let hourIndex = 0; hourIndex < hourCount; hourIndex++) {
    act(() => jest.advanceTimersByTime(MS_PER_HOUR));
  }

  expect(result.current.localDate).toBe(expectedDate);
});
