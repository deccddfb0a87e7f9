import fc from 'fast-check';
import { addDays } from './localDate';
import { replayAttempts, scheduleReview } from './scheduleReview';

const START_DATE = '2027-01-10';
const createAttempt = (dayIndex, score) => ({ localDate: addDays(START_DATE, dayIndex), score });

test('five 100s on due days give intervals of 1, 6, 16, 45 and 131 days', () => {
  let schedule;
  const intervals = Array.from({ length: 5 }, () => {
    schedule = scheduleReview(schedule, 100, schedule?.dueAt ?? START_DATE);
    return schedule.intervalDays;
  });

  expect(intervals).toEqual([1, 6, 16, 45, 131]);
});

test('a first score of 40 gives ease 2.18, due tomorrow', () => {
  expect(scheduleReview(undefined, 40, START_DATE)).toMatchObject({
    ease: 2.18,
    dueAt: '2027-01-11',
  });
});

test('three 100s in a day leave the item due tomorrow', () => {
  const attempts = [100, 100, 100].map(score => createAttempt(0, score));

  expect(replayAttempts(attempts).schedule.dueAt).toBe('2027-01-11');
});

test("counts a day's lowest score", () => {
  expect(replayAttempts([createAttempt(0, 40), createAttempt(0, 100)]).schedule.ease).toBe(2.18);
});

describe('before the due date', () => {
  const attempts = [createAttempt(0, 100), createAttempt(1, 100)];

  test('a pass leaves the schedule alone', () => {
    expect(replayAttempts([...attempts, createAttempt(3, 60)])).toEqual(replayAttempts(attempts));
  });

  test('a failure resets the schedule', () => {
    expect(replayAttempts([...attempts, createAttempt(3, 40)]).schedule).toMatchObject({
      repetitions: 0,
      dueAt: '2027-01-14',
    });
  });
});

test('an ungraded attempt schedules nothing', () => {
  expect(replayAttempts([createAttempt(0, null)]).schedule).toBeUndefined();
});

test('counts only attempts on a due item as reviews', () => {
  const attempts = [0, 1, 3, 20].map(dayIndex => createAttempt(dayIndex, 100));

  expect(replayAttempts(attempts).reviewCount).toBe(2);
});

describe('for any history', () => {
  const history = fc.array(
    fc.tuple(fc.nat(400), fc.nat(100)).map(([dayIndex, score]) => createAttempt(dayIndex, score)),
    { minLength: 1, maxLength: 40 },
  );
  const assertProperty = predicate => fc.assert(fc.property(history, predicate), { seed: 1 });

  test('the order of arrival does not matter', () =>
    assertProperty(attempts => {
      expect(replayAttempts([...attempts].reverse())).toEqual(replayAttempts(attempts));
    }));

  test('ease never falls below 1.3', () =>
    assertProperty(attempts => {
      expect(replayAttempts(attempts).schedule.ease).toBeGreaterThanOrEqual(1.3);
    }));

  test('the item is due after its last attempt', () =>
    assertProperty(attempts => {
      const { dueAt } = replayAttempts(attempts).schedule;
      expect(attempts.filter(attempt => attempt.localDate >= dueAt)).toEqual([]);
    }));
});
