import type { Schemas } from '../../services/api';
import type { TextRange } from '../text/foldText';
import { splitRecallWords, type RecallWord } from './recallWords';

export type DiffToken = Schemas['DiffToken'];

export interface RecallResult {
  diff: DiffToken[];
  matchedWordCount: number;
  passageWordCount: number;
  score: number;
}

/** Returns the length of the longest common subsequence of any two suffixes. */
const measureCommonSuffixes = (passage: RecallWord[], answer: RecallWord[]) => {
  const rowLength = answer.length + 1;
  const lengths = new Uint16Array((passage.length + 1) * rowLength);
  const getLength = (passageIndex: number, answerIndex: number) =>
    lengths[passageIndex * rowLength + answerIndex] ?? 0;
  for (let passageIndex = passage.length - 1; passageIndex >= 0; passageIndex -= 1) {
    const key = passage[passageIndex]?.key;
    for (let answerIndex = answer.length - 1; answerIndex >= 0; answerIndex -= 1) {
      lengths[passageIndex * rowLength + answerIndex] =
        key === answer[answerIndex]?.key
          ? getLength(passageIndex + 1, answerIndex + 1) + 1
          : Math.max(
              getLength(passageIndex + 1, answerIndex),
              getLength(passageIndex, answerIndex + 1),
            );
    }
  }
  return getLength;
};

/** Between two matches, a missing and an extra word pair up as one changed word. */
const describeGap = (missingWords: RecallWord[], extraWords: RecallWord[]): DiffToken[] => [
  ...missingWords.map(({ text }, index): DiffToken => {
    const answerToken = extraWords[index]?.text;
    return answerToken
      ? { token: text, kind: 'changed', answerToken }
      : { token: text, kind: 'missing' };
  }),
  ...extraWords
    .slice(missingWords.length)
    .map(({ text }): DiffToken => ({ token: text, kind: 'extra' })),
];

export const diffWords = (passage: RecallWord[], answer: RecallWord[]): DiffToken[] => {
  const getLength = measureCommonSuffixes(passage, answer);
  const diff: DiffToken[] = [];
  let [passageIndex, answerIndex, passageGapStart, answerGapStart] = [0, 0, 0, 0];
  while (passageIndex < passage.length && answerIndex < answer.length) {
    const word = passage[passageIndex];
    if (word && word.key === answer[answerIndex]?.key) {
      const missingWords = passage.slice(passageGapStart, passageIndex);
      const extraWords = answer.slice(answerGapStart, answerIndex);
      diff.push(...describeGap(missingWords, extraWords), { token: word.text, kind: 'ok' });
      passageIndex += 1;
      answerIndex += 1;
      [passageGapStart, answerGapStart] = [passageIndex, answerIndex];
    } else if (
      getLength(passageIndex + 1, answerIndex) >= getLength(passageIndex, answerIndex + 1)
    ) {
      passageIndex += 1;
    } else {
      answerIndex += 1;
    }
  }
  return [...diff, ...describeGap(passage.slice(passageGapStart), answer.slice(answerGapStart))];
};

export const summarizeDiff = (diff: DiffToken[]): RecallResult => {
  const matchedWordCount = diff.filter(({ kind }) => kind === 'ok').length;
  const passageWordCount = diff.filter(({ kind }) => kind !== 'extra').length;
  const score = Math.round((100 * matchedWordCount) / Math.max(1, passageWordCount));
  return { diff, matchedWordCount, passageWordCount, score };
};

/** Compares an answer with a passage word by word. Extra words cost nothing. */
export const compareRecall = (passage: string, answer: string): RecallResult =>
  summarizeDiff(diffWords(splitRecallWords(passage), splitRecallWords(answer)));

/** The ranges of `passage` to recall again: each run of missing or changed words. */
export const findWrongRanges = (passage: string, diff: DiffToken[]): TextRange[] => {
  const passageTokens = diff.filter(({ kind }) => kind !== 'extra');
  const isWrong = (wordIndex: number) => (passageTokens[wordIndex]?.kind ?? 'ok') !== 'ok';
  const ranges: TextRange[] = [];
  splitRecallWords(passage).forEach(({ start, end }, wordIndex) => {
    const lastRange = ranges.at(-1);
    if (isWrong(wordIndex) && lastRange && isWrong(wordIndex - 1)) {
      lastRange.end = end;
    } else if (isWrong(wordIndex)) {
      ranges.push({ start, end });
    }
  });
  return ranges;
};
