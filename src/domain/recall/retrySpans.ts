import { diffWords, findWrongRanges, type DiffToken } from './compareRecall';
import { splitRecallWords, type RecallWord } from './recallWords';

/** A word that stays visible, or a run of wrong words to recall again. */
export interface RetrySpan {
  words: RecallWord[];
  isBlank: boolean;
}

export const splitRetrySpans = (passage: string, diff: DiffToken[]): RetrySpan[] => {
  const wrongRanges = findWrongRanges(passage, diff);
  const spans: RetrySpan[] = [];
  for (const word of splitRecallWords(passage)) {
    const range = wrongRanges.find(({ start, end }) => start <= word.start && word.end <= end);
    if (range && range.start < word.start) {
      spans.at(-1)?.words.push(word);
    } else {
      spans.push({ words: [word], isBlank: range !== undefined });
    }
  }
  return spans;
};

/** Returns the whole passage's diff. `answers` holds each blank's text by its span index. */
export const compareRetry = (spans: RetrySpan[], answers: Record<number, string>): DiffToken[] =>
  spans.flatMap(({ words, isBlank }, spanIndex) =>
    diffWords(words, isBlank ? splitRecallWords(answers[spanIndex] ?? '') : words),
  );
