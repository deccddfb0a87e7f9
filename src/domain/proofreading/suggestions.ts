import { measureSimilarity } from './similarity';
import { splitPunctuation } from './textSpans';
import type { AlignedWord, Extraction } from './types';
import { getWordKey, isKnownWord, type Vocabulary } from './vocabulary';

const MAX_SUGGESTION_COUNT = 3;
/** Admits one wrong character in four, or two in eight. */
const MIN_TERM_SIMILARITY = 0.75;
const MAX_TERM_LENGTH_DIFFERENCE = 2;

export interface WordSuggestions {
  /** Replacements for the whole word, punctuation included, likeliest first. */
  suggestions: string[];
  /** The first suggestion where that is likelier, else the word as it stands. */
  likeliest: string;
}

const startsWithCapital = (word: string): boolean => /^\p{Lu}/u.test(word);

/** Gives `replacement` the punctuation of `word`, and its capital where both share an initial. */
const adaptToWord = (replacement: string, word: string): string => {
  const { prefix, core, suffix } = splitPunctuation(word);
  const initial = core.charAt(0);
  const needsCapital = startsWithCapital(core) && replacement.startsWith(initial.toLowerCase());
  return prefix + (needsCapital ? initial + replacement.slice(1) : replacement) + suffix;
};

const findSimilarTerms = (key: string, terms: Iterable<string>): string[] =>
  [...new Set(terms)]
    .filter(term => Math.abs(term.length - key.length) <= MAX_TERM_LENGTH_DIFFERENCE)
    .filter(term => getWordKey(term) !== key)
    .map(term => ({ term, similarity: measureSimilarity(term, key) }))
    .filter(({ similarity }) => similarity >= MIN_TERM_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .map(({ term }) => term);

/**
 * Ranks the learner's corrections of this reading first, then the recogniser's suggestions, then
 * similar words that the learner settled elsewhere in the book.
 */
export const rankSuggestions = (
  word: AlignedWord,
  extraction: Extraction | null,
  vocabulary: Vocabulary,
): WordSuggestions => {
  const key = getWordKey(word.text);
  const extracted = word.source && !word.isEdited ? extraction?.words[word.source.start] : null;
  const learned = (vocabulary.corrections.get(key) ?? []).map(text => adaptToWord(text, word.text));
  const terms = findSimilarTerms(key, vocabulary.knownWords.values());
  const ranked = new Set([
    ...learned,
    ...(extracted?.suggestions ?? []),
    ...terms.map(term => adaptToWord(term, word.text)),
  ]);
  ranked.delete(word.text);
  const suggestions = [...ranked].slice(0, MAX_SUGGESTION_COUNT);

  const isSuggestionLikelier =
    !word.isEdited &&
    !isKnownWord(word.text, vocabulary) &&
    (learned.length > 0 || extracted?.isSuggestionLikelier === true);
  return { suggestions, likeliest: (isSuggestionLikelier && suggestions[0]) || word.text };
};
