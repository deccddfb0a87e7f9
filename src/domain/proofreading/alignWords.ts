import { diffArrays } from 'diff';
import { measureSimilarity } from './similarity';
import { splitWords } from './textSpans';
import type { AlignedWord, Extraction, Range } from './types';

/** Bounds the diff's quadratic case. Texts that differ by more words stay unaligned. */
const MAX_EDIT_LENGTH = 4000;
/** Shorter runs of equal words occur by chance, so they do not count as moved text. */
const MIN_MOVED_WORD_COUNT = 4;
/** An edited word is compared with this many source words at each end of a replaced run. */
const MAX_CANDIDATE_COUNT = 4;
/** Below this, short unrelated words such as "note" and "the" would be aligned. */
const MIN_SOURCE_SIMILARITY = 0.6;
/** Longer replacements are rewrites, whose words have no counterpart. */
const MAX_REPLACEMENT_WORD_COUNT = 40;

/** Unaligned words and the source words that they replace, as indexes. */
interface Replacement {
  wordIndexes: number[];
  sourceIndexes: number[];
}

const listIndexes = (items: readonly unknown[]): number[] => items.map((_, index) => index);

const setSource = (word: AlignedWord | undefined, source: Range, isEdited: boolean) => {
  if (word) {
    word.source = source;
    word.isEdited = isEdited;
  }
};

/** Aligns the runs of at least `minRunLength` equal words, and returns what lies between them. */
const alignEqualRuns = (
  words: AlignedWord[],
  sourceWords: readonly string[],
  { wordIndexes, sourceIndexes }: Replacement,
  minRunLength: number,
): Replacement[] => {
  const changes = diffArrays(
    sourceIndexes.map(index => sourceWords[index]),
    wordIndexes.map(index => words[index]?.text),
    { maxEditLength: MAX_EDIT_LENGTH },
  );
  let replacement: Replacement = { wordIndexes: [], sourceIndexes: [] };
  const replacements = [replacement];
  let wordCursor = 0;
  let sourceCursor = 0;
  for (const { added, removed, count } of changes ?? []) {
    const runWords = removed ? [] : wordIndexes.slice(wordCursor, wordCursor + count);
    const runSources = added ? [] : sourceIndexes.slice(sourceCursor, sourceCursor + count);
    wordCursor += runWords.length;
    sourceCursor += runSources.length;
    if (added || removed || count < minRunLength) {
      replacement.wordIndexes.push(...runWords);
      replacement.sourceIndexes.push(...runSources);
      continue;
    }
    runWords.forEach((wordIndex, runIndex) => {
      const start = runSources[runIndex] ?? 0;
      setSource(words[wordIndex], { start, end: start + 1 }, false);
    });
    replacement = { wordIndexes: [], sourceIndexes: [] };
    replacements.push(replacement);
  }
  return replacements;
};

/** Finds the source word that `text` corrects or was split from, or the ones that it joins. */
const findSimilarSource = (
  text: string,
  sourceWords: readonly string[],
  sourceIndexes: readonly number[],
): Range | null => {
  const candidates = new Set([
    ...sourceIndexes.slice(0, MAX_CANDIDATE_COUNT),
    ...sourceIndexes.slice(-MAX_CANDIDATE_COUNT),
  ]);
  let best: Range | null = null;
  let bestSimilarity = 0;
  for (const start of candidates) {
    for (let end = start + 1; end <= start + 3 && candidates.has(end - 1); end++) {
      const sourceText = sourceWords.slice(start, end).join('');
      const isFragment = end === start + 1 && sourceText.includes(text);
      const similarity = Math.max(
        measureSimilarity(text, sourceText),
        isFragment ? MIN_SOURCE_SIMILARITY : 0,
      );
      if (similarity >= MIN_SOURCE_SIMILARITY && similarity > bestSimilarity) {
        best = { start, end };
        bestSimilarity = similarity;
      }
    }
  }
  return best;
};

const alignReplacement = (
  words: AlignedWord[],
  sourceWords: readonly string[],
  { wordIndexes, sourceIndexes }: Replacement,
) => {
  if (wordIndexes.length > MAX_REPLACEMENT_WORD_COUNT) {
    return;
  }
  let remainingSources = sourceIndexes;
  let nextSourceIndex = 0;
  wordIndexes.forEach((wordIndex, runIndex) => {
    const word = words[wordIndex];
    const pairedIndex = wordIndexes.length === sourceIndexes.length && sourceIndexes[runIndex];
    const source =
      typeof pairedIndex === 'number'
        ? { start: pairedIndex, end: pairedIndex + 1 }
        : findSimilarSource(word?.text ?? '', sourceWords, remainingSources);
    if (source) {
      setSource(word, source, true);
      nextSourceIndex = source.end;
    }
    // The last source word stays available to an adjacent fragment of a split word.
    const firstAvailableIndex = source ? source.end - 1 : nextSourceIndex;
    remainingSources = remainingSources.filter(index => index >= firstAvailableIndex);
  });
};

/** Returns the indexes of the source words that some word of `words` stands for. */
export const collectSourceIndexes = (words: readonly AlignedWord[]): Set<number> => {
  const indexes = new Set<number>();
  for (const { source } of words) {
    for (let index = source?.start ?? 0; index < (source?.end ?? 0); index++) {
      indexes.add(index);
    }
  }
  return indexes;
};

/** Maps each word of `text` to the `sourceWords` that it came from, through edits and moves. */
export const alignToWords = (text: string, sourceWords: readonly string[]): AlignedWord[] => {
  const words = splitWords(text).map(({ text: wordText, start, end }): AlignedWord => ({
    text: wordText,
    start,
    end,
    source: null,
    isEdited: true,
  }));
  const everything = { wordIndexes: listIndexes(words), sourceIndexes: listIndexes(sourceWords) };
  const replacements = alignEqualRuns(words, sourceWords, everything, 1);

  const unaligned = {
    wordIndexes: replacements.flatMap(replacement => replacement.wordIndexes),
    sourceIndexes: replacements.flatMap(replacement => replacement.sourceIndexes),
  };
  const unmoved = alignEqualRuns(words, sourceWords, unaligned, MIN_MOVED_WORD_COUNT);
  const unmovedSources = new Set(unmoved.flatMap(replacement => replacement.sourceIndexes));

  for (const { wordIndexes, sourceIndexes } of replacements) {
    alignReplacement(words, sourceWords, {
      wordIndexes: wordIndexes.filter(index => words[index]?.source === null),
      sourceIndexes: sourceIndexes.filter(index => unmovedSources.has(index)),
    });
  }
  return words;
};

export const listExtractedWords = (extraction: Extraction | null): string[] =>
  extraction?.words.map(word => extraction.ocrText.slice(word.start, word.end)) ?? [];

interface Alignment {
  sourceWords: string[];
  text: string;
  words: readonly AlignedWord[];
}

// An edit is aligned when it is saved and again when it is rendered; the second time is free.
const latestAlignments = new WeakMap<Extraction, Alignment>();

/** Maps each word of `text` to its indexes in `extraction.words`. */
export const alignWords = (text: string, extraction: Extraction | null): readonly AlignedWord[] => {
  if (!extraction) {
    return alignToWords(text, []);
  }
  const latest = latestAlignments.get(extraction);
  if (latest?.text === text) {
    return latest.words;
  }
  const sourceWords = latest?.sourceWords ?? listExtractedWords(extraction);
  const words = alignToWords(text, sourceWords);
  latestAlignments.set(extraction, { sourceWords, text, words });
  return words;
};
