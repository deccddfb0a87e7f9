import {
  addDays,
  countDaysBetween,
  getDateAtOffset,
  type LocalDate,
  type LocalTime,
} from './localDate';

interface ActiveDay {
  first: LocalTime;
  last: LocalTime;
}

/** Flying east can skip a calendar day, so the gap is also measured in the earlier time zone. */
const areConsecutiveDays = (earlier: LocalTime, later: LocalTime): boolean =>
  [later.localDate, getDateAtOffset(later.createdAt, earlier.utcOffsetMinutes)].some(
    laterDate => countDaysBetween(earlier.localDate, laterDate) <= 1,
  );

/** Latest first. */
const listActiveDays = (attempts: Iterable<LocalTime>): ActiveDay[] => {
  const days = new Map<LocalDate, ActiveDay>();
  for (const attempt of attempts) {
    const day = days.get(attempt.localDate);
    if (!day) {
      days.set(attempt.localDate, { first: attempt, last: attempt });
    } else if (attempt.createdAt < day.first.createdAt) {
      day.first = attempt;
    } else if (attempt.createdAt > day.last.createdAt) {
      day.last = attempt;
    }
  }
  return [...days.values()].sort((left, right) =>
    left.first.localDate > right.first.localDate ? -1 : 1,
  );
};

/** Consecutive days with an attempt. Yesterday's streak lasts until today ends. */
export const countStreakDays = (attempts: Iterable<LocalTime>, now: LocalTime): number => {
  // Flying west can leave an attempt dated tomorrow; a later date comes from a wrong clock.
  const latestDate = addDays(now.localDate, 1);
  const days = listActiveDays(attempts).filter(day => day.first.localDate <= latestDate);
  const breakIndex = days.findIndex(
    (day, index) => !areConsecutiveDays(day.last, days[index - 1]?.first ?? now),
  );
  return breakIndex === -1 ? days.length : breakIndex;
};
