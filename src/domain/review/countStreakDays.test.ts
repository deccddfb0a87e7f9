import fc from 'fast-check';
import { countStreakDays } from './countStreakDays';
import { getDateAtOffset } from './localDate';

const createTime = (hourIndex, utcOffsetHours = 0) => {
  const createdAt = new Date(Date.UTC(2027, 0, 1, hourIndex)).toISOString();
  const utcOffsetMinutes = utcOffsetHours * 60;
  return { createdAt, utcOffsetMinutes, localDate: getDateAtOffset(createdAt, utcOffsetMinutes) };
};
const createNoon = dayIndex => createTime(dayIndex * 24 + 12);

test.each([
  ['no attempts', [], 0],
  ['days up to today', [8, 9, 10], 3],
  ['days up to yesterday', [8, 9], 2],
  ['a missed yesterday', [7, 8], 0],
  ['the days after a gap', [6, 7, 9, 10], 2],
  ['two attempts in a day', [10, 10], 1],
  ['an attempt dated far ahead by a wrong clock', [9, 10, 300], 2],
])('counts %s', (_name, dayIndexes, expectedDayCount) => {
  expect(countStreakDays(dayIndexes.map(createNoon), createNoon(10))).toBe(expectedDayCount);
});

test('survives a calendar day that is skipped by crossing the date line', () => {
  const departure = createTime(28, -8);
  const arrival = createTime(46, 11);

  expect(countStreakDays([departure, arrival], arrival)).toBe(2);
});

test('an attempt every 24 hours never breaks the streak, in any time zones', () => {
  const utcOffsets = fc.array(fc.integer({ min: -11, max: 12 }), { minLength: 1, maxLength: 30 });

  fc.assert(
    fc.property(utcOffsets, fc.nat(23), (offsets, hour) => {
      const attempts = offsets.map((offset, dayIndex) => createTime(dayIndex * 24 + hour, offset));
      const activeDayCount = new Set(attempts.map(attempt => attempt.localDate)).size;
      expect(countStreakDays(attempts, attempts.at(-1))).toBe(activeDayCount);
    }),
    { seed: 1 },
  );
});
