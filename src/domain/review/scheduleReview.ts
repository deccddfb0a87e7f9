import { addDays, type LocalDate } from './localDate';

const INITIAL_EASE = 2.5;
const MIN_EASE = 1.3;
const MAX_QUALITY = 5;
const MIN_PASSING_QUALITY = 3;
const FIRST_INTERVALS_DAYS = [1, 6];
/** Keeps the due date within four-digit years. */
const MAX_INTERVAL_DAYS = 36_500;

export interface ReviewSchedule {
  ease: number;
  intervalDays: number;
  repetitions: number;
  dueAt: LocalDate;
}

export interface ScoredAttempt {
  localDate: LocalDate;
  score: number | null;
}

export interface ReviewHistory {
  /** Absent until an attempt is graded. */
  schedule?: ReviewSchedule;
  /** The days on which the item was attempted while it was due. */
  reviewCount: number;
}

/** Ease moves in steps of 0.02, so rounding to hundredths only removes floating-point error. */
const roundToHundredths = (value: number) => Math.round(value * 100) / 100;

/** One step of SM-2. A pass before the due date leaves the schedule alone. */
export const scheduleReview = (
  previous: ReviewSchedule | undefined,
  score: number,
  date: LocalDate,
): ReviewSchedule => {
  const quality = Math.min(MAX_QUALITY, Math.max(0, Math.round(score / 20)));
  const isPass = quality >= MIN_PASSING_QUALITY;
  if (isPass && previous && date < previous.dueAt) {
    return previous;
  }
  const { ease = INITIAL_EASE, repetitions = 0, intervalDays = 0 } = previous ?? {};
  const grownIntervalDays = Math.round(roundToHundredths(intervalDays * ease));
  const nextIntervalDays = isPass
    ? (FIRST_INTERVALS_DAYS[repetitions] ?? Math.min(MAX_INTERVAL_DAYS, grownIntervalDays))
    : 1;
  const shortfall = MAX_QUALITY - quality;
  return {
    ease: Math.max(MIN_EASE, roundToHundredths(ease + 0.1 - shortfall * (0.08 + shortfall * 0.02))),
    intervalDays: nextIntervalDays,
    repetitions: isPass ? repetitions + 1 : 0,
    dueAt: addDays(date, nextIntervalDays),
  };
};

const compareByDateAndScore = (first: ScoredAttempt, second: ScoredAttempt): number => {
  if (first.localDate === second.localDate) {
    return (first.score ?? 0) - (second.score ?? 0);
  }
  return first.localDate < second.localDate ? -1 : 1;
};

/** Derives an item's schedule from its attempts, in any order. Each day's lowest score counts, once. */
export const replayAttempts = (attempts: readonly ScoredAttempt[]): ReviewHistory => {
  let schedule: ReviewSchedule | undefined;
  let reviewCount = 0;
  let lastDate: LocalDate | undefined;
  [...attempts].sort(compareByDateAndScore).forEach(({ localDate, score }) => {
    if (score !== null && localDate !== lastDate) {
      reviewCount += schedule && schedule.dueAt <= localDate ? 1 : 0;
      schedule = scheduleReview(schedule, score, localDate);
      lastDate = localDate;
    }
  });
  return { schedule, reviewCount };
};
