import { listExtractedWords } from './alignWords';
import { measureSimilarity } from './similarity';
import { splitPunctuation } from './textSpans';
import type { AlignedWord, Correction, Extraction } from './types';

/** The API's limit on `WordText`. */
const MAX_CORRECTION_LENGTH = 200;
/** A less similar replacement is a rewording, which says nothing about the recogniser. */
const MIN_READING_SIMILARITY = 0.5;
/** A confident reading shorter than this is too common a word to flag after one correction. */
const MIN_RECURRING_READING_LENGTH = 4;

/** What the learner's corrections say about a book's words. Keys come from `getWordKey`. */
export interface Vocabulary {
  /** Words that the learner kept or typed, with their spelling. */
  knownWords: ReadonlyMap<string, string>;
  /** The corrections of each misreading, newest first. */
  corrections: ReadonlyMap<string, readonly string[]>;
}

/** Drops surrounding punctuation and a sentence's initial capital; other case is a misreading. */
export const getWordKey = (word: string): string => {
  const { core } = splitPunctuation(word);
  return core.length > 2 ? core.charAt(0).toLowerCase() + core.slice(1) : core;
};

/** `corrections` must be ordered oldest first. */
export const buildVocabulary = (corrections: readonly Correction[]): Vocabulary => {
  const knownWords = new Map<string, string>();
  const correctionsByReading = new Map<string, string[]>();
  for (const { reading, correction } of corrections) {
    for (const word of correction.split(/\s+/)) {
      knownWords.set(getWordKey(word), splitPunctuation(word).core);
    }
    if (correction !== reading) {
      const key = getWordKey(reading);
      const older = correctionsByReading.get(key)?.filter(other => other !== correction) ?? [];
      correctionsByReading.set(key, [correction, ...older]);
    }
  }
  return { knownWords, corrections: correctionsByReading };
};

export const isKnownWord = (word: string, vocabulary: Vocabulary): boolean =>
  vocabulary.knownWords.has(getWordKey(word));

/** Returns the record of settling `reading` as `replacement`; null when it teaches nothing. */
export const createCorrection = (reading: string, replacement: string): Correction | null => {
  const pair = {
    reading: splitPunctuation(reading).core,
    correction: splitPunctuation(replacement.trim()).core,
  };
  const isStorable = Object.values(pair).every(
    text => text !== '' && text.length <= MAX_CORRECTION_LENGTH,
  );
  return isStorable ? pair : null;
};

/** Returns the unedited words that are low-confidence or a known misreading, and not known. */
export const findFlaggedWords = (
  words: readonly AlignedWord[],
  extraction: Extraction | null,
  vocabulary: Vocabulary,
): AlignedWord[] => {
  const misreadings = [...vocabulary.corrections.keys()].filter(
    key => key.length >= MIN_RECURRING_READING_LENGTH,
  );
  // The substring test spares most words the cost of `getWordKey`.
  const isMisreading = (text: string) =>
    misreadings.some(key => text.includes(key.slice(1)) && getWordKey(text) === key);
  return words.filter(({ text, source, isEdited }) => {
    const extracted = source && !isEdited ? extraction?.words[source.start] : undefined;
    return (
      extracted !== undefined &&
      (extracted.isLowConfidence || (extracted.confidence < 1 && isMisreading(text))) &&
      !isKnownWord(text, vocabulary)
    );
  });
};

/** Counts the entries of `Page.flaggedWords` that later corrections in the book did not settle. */
export const countWordsToCheck = (
  flaggedWords: readonly string[],
  vocabulary: Vocabulary,
): number => flaggedWords.filter(word => !isKnownWord(word, vocabulary)).length;

/** Returns the respellings in `words` that `vocabulary` lacks, as made by free editing. */
export const findNewCorrections = (
  words: readonly AlignedWord[],
  extraction: Extraction | null,
  vocabulary: Vocabulary,
): Correction[] => {
  const sourceWords = listExtractedWords(extraction);
  const typedBySource = new Map<number, string>();
  for (const { text, source, isEdited } of words) {
    if (isEdited && source && source.end === source.start + 1) {
      const previousFragment = typedBySource.get(source.start);
      typedBySource.set(source.start, previousFragment ? `${previousFragment} ${text}` : text);
    }
  }
  return [...typedBySource].flatMap(([sourceIndex, typed]) => {
    const pair = createCorrection(sourceWords[sourceIndex] ?? '', typed);
    const isNew =
      pair !== null &&
      pair.correction !== pair.reading &&
      measureSimilarity(pair.reading, pair.correction) >= MIN_READING_SIMILARITY &&
      !vocabulary.corrections.get(getWordKey(pair.reading))?.includes(pair.correction);
    return isNew ? [pair] : [];
  });
};
