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

/* eslint-disable no-bitwise -- A row of the table is a bit vector. */
/**
 * Builds the longest-common-subsequence table of all suffix pairs, a row at a time (Hyyrö, 2004),
 * since a cell at a time is too slow in an interpreter. The result tells whether the two suffixes
 * have as many words in common without the passage's first word as with it.
 */
const findSkippableWords = (passage: RecallWord[], answer: RecallWord[]) => {
  const getWordBit = (passageIndex: number) => 1n << BigInt(passage.length - 1 - passageIndex);
  const bitsByKey = new Map<string, bigint>();
  passage.forEach(({ key }, passageIndex) => {
    bitsByKey.set(key, (bitsByKey.get(key) ?? 0n) | getWordBit(passageIndex));
  });

  const allBits = (1n << BigInt(passage.length)) - 1n;
  let row = allBits;
  const rows = [...answer]
    .reverse()
    .map(({ key }) => {
      const matchedBits = row & (bitsByKey.get(key) ?? 0n);
      row = ((row + matchedBits) | (row - matchedBits)) & allBits;
      return row;
    })
    .reverse();
  return (passageIndex: number, answerIndex: number) =>
    ((rows[answerIndex] ?? allBits) & getWordBit(passageIndex)) !== 0n;
};
/* eslint-enable no-bitwise */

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
  const isSkippable = findSkippableWords(passage, answer);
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
    } else if (isSkippable(passageIndex, answerIndex)) {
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
