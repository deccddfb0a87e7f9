import { countStreakDays } from '../domain/review/countStreakDays';
import { addDays, type LocalDate, type LocalTime } from '../domain/review/localDate';
import {
  replayAttempts,
  type ReviewHistory,
  type ReviewSchedule,
} from '../domain/review/scheduleReview';
import type { AttemptSummary, ItemSummary, RecordTable, RecordTables } from './records';
import { selectChildren } from './records';

const CHART_DAY_COUNT = 30;

export interface ItemHistory extends ReviewHistory {
  /** The latest graded attempt. */
  lastAttempt?: AttemptSummary;
}

export interface ScheduledItem {
  item: ItemSummary;
  schedule: ReviewSchedule;
  lastAttempt: AttemptSummary;
}

export interface Progress {
  /** Oldest first, ending today. */
  days: { date: LocalDate; attemptCount: number }[];
  attemptCount: number;
  /** Absent until an attempt is graded. */
  averageScore?: number;
  reviewCount: number;
  streakDayCount: number;
}

const isLaterAttempt = (attempt: AttemptSummary, other: AttemptSummary): boolean =>
  attempt.localDate === other.localDate
    ? Date.parse(attempt.createdAt) > Date.parse(other.createdAt)
    : attempt.localDate > other.localDate;

const findLastGradedAttempt = (attempts: readonly AttemptSummary[]) =>
  attempts.reduce<AttemptSummary | undefined>(
    (last, attempt) =>
      attempt.score !== null && (!last || isLaterAttempt(attempt, last)) ? attempt : last,
    undefined,
  );

// Keyed by an item's first attempt, so that a new attempt replays one item instead of all.
const historyCache = new WeakMap<
  AttemptSummary,
  { attempts: readonly AttemptSummary[]; history: ItemHistory }
>();

export const selectItemHistory = (
  attemptTable: RecordTable<'attempts'>,
  itemId: string,
): ItemHistory => {
  const attempts = selectChildren('attempts', attemptTable, itemId);
  const firstAttempt = attempts[0];
  if (!firstAttempt) {
    return { reviewCount: 0 };
  }
  const cached = historyCache.get(firstAttempt);
  if (
    cached?.attempts.length === attempts.length &&
    cached.attempts.every((attempt, index) => attempt === attempts[index])
  ) {
    return cached.history;
  }
  const { schedule, reviewCount } = replayAttempts(attempts);
  const history = { schedule, reviewCount, lastAttempt: findLastGradedAttempt(attempts) };
  historyCache.set(firstAttempt, { attempts, history });
  return history;
};

/** The item's passage is gone: its page was approved without it, or was deleted. */
export const isSourceChanged = (item: ItemSummary, pages: RecordTable<'pages'>): boolean =>
  item.isSourceChanged || item.sourcePageIds.some(pageId => !pages.has(pageId));

/** Every item that has a due date, lowest last score first. */
export const selectScheduledItems = (
  tables: Pick<RecordTables, 'practiceItems' | 'attempts' | 'pages'>,
): ScheduledItem[] => {
  const scheduledItems: ScheduledItem[] = [];
  tables.practiceItems.forEach(item => {
    const { schedule, lastAttempt } = selectItemHistory(tables.attempts, item.id);
    if (schedule && lastAttempt && !isSourceChanged(item, tables.pages)) {
      scheduledItems.push({ item, schedule, lastAttempt });
    }
  });
  return scheduledItems.sort(
    (first, second) => (first.lastAttempt.score ?? 0) - (second.lastAttempt.score ?? 0),
  );
};

/** The items that have an unresolved entry in the error notebook. */
export const selectErrorItemIds = (entries: RecordTable<'errorEntries'>): Set<string> =>
  new Set(
    [...entries.values()]
      .filter(entry => !entry.resolved && !entry.isDismissed)
      .map(entry => entry.itemId),
  );

export const selectProgress = (attempts: RecordTable<'attempts'>, now: LocalTime): Progress => {
  const countsByDate = new Map<LocalDate, number>();
  const itemIds = new Set<string>();
  const scores: number[] = [];
  attempts.forEach(({ localDate, itemId, score }) => {
    countsByDate.set(localDate, (countsByDate.get(localDate) ?? 0) + 1);
    itemIds.add(itemId);
    if (score !== null) {
      scores.push(score);
    }
  });
  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
  return {
    days: Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
      const date = addDays(now.localDate, index + 1 - CHART_DAY_COUNT);
      return { date, attemptCount: countsByDate.get(date) ?? 0 };
    }),
    attemptCount: attempts.size,
    averageScore: scores.length > 0 ? Math.round(sum(scores) / scores.length) : undefined,
    reviewCount: sum([...itemIds].map(itemId => selectItemHistory(attempts, itemId).reviewCount)),
    streakDayCount: countStreakDays(attempts.values(), now),
  };
};
