import type { AttemptSummary, ErrorEntrySummary, RecordTable } from '../../store/records';

export interface Mistake {
  entry: ErrorEntrySummary;
  attempt: AttemptSummary;
}

/** An item's mistakes, which the notebook shows and resolves together. */
export interface MistakeGroup {
  itemId: string;
  chapterId: string;
  /** Latest first. */
  mistakes: [Mistake, ...Mistake[]];
  isResolved: boolean;
}

/** Latest first. */
const listMistakes = (
  errorEntries: RecordTable<'errorEntries'>,
  attempts: RecordTable<'attempts'>,
): Mistake[] => {
  const mistakes: (Mistake & { dateMs: number; timeMs: number })[] = [];
  errorEntries.forEach(entry => {
    const attempt = attempts.get(entry.attemptId);
    if (attempt && !entry.isDismissed) {
      const dateMs = Date.parse(attempt.localDate);
      mistakes.push({ entry, attempt, dateMs, timeMs: Date.parse(attempt.createdAt) });
    }
  });
  return mistakes.sort(
    (first, second) => second.dateMs - first.dateMs || second.timeMs - first.timeMs,
  );
};

/** The most recent mistake comes first. */
export const groupMistakes = (
  errorEntries: RecordTable<'errorEntries'>,
  attempts: RecordTable<'attempts'>,
): MistakeGroup[] => {
  const groups = new Map<string, MistakeGroup>();
  for (const mistake of listMistakes(errorEntries, attempts)) {
    const { itemId, chapterId } = mistake.attempt;
    const group = groups.get(itemId);
    if (group) {
      group.mistakes.push(mistake);
      group.isResolved &&= mistake.entry.resolved;
    } else {
      groups.set(itemId, {
        itemId,
        chapterId,
        mistakes: [mistake],
        isResolved: mistake.entry.resolved,
      });
    }
  }
  return [...groups.values()];
};
