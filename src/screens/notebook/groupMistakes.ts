import { isLaterAttempt } from '../../store/practiceSelectors';
import type { AttemptSummary, ErrorEntrySummary, RecordTables } from '../../store/records';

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

/** The most recent mistake comes first. */
export const groupMistakes = ({
  errorEntries,
  attempts,
}: Pick<RecordTables, 'errorEntries' | 'attempts'>): MistakeGroup[] => {
  const mistakes = [...errorEntries.values()]
    .flatMap(entry => {
      const attempt = attempts.get(entry.attemptId);
      return attempt && !entry.isDismissed ? [{ entry, attempt }] : [];
    })
    .sort((first, second) => (isLaterAttempt(first.attempt, second.attempt) ? -1 : 1));

  const groups = new Map<string, MistakeGroup>();
  for (const mistake of mistakes) {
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
