const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const WORDS = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’-]*/gu;
const PATTERN_SYNTAX = /[\\^$.*+?()[\]{}|/]/g;

/** The first letter or digit, in upper case and without its accent; empty if there is none. */
export const getInitial = (text: string): string =>
  WORD_CHARACTER.exec(text.normalize('NFKD'))?.[0].toUpperCase() ?? '';

/**
 * Returns the word of `sentence` that stands for each term, skipping filler words. Returns
 * `undefined` if the sentence is not an acrostic of the terms, as a rhyme or an acronym is not.
 */
export const alignAcrostic = (sentence: string, terms: readonly string[]): string[] | undefined => {
  const alignedWords: string[] = [];
  for (const word of sentence.match(WORDS) ?? []) {
    if (getInitial(word) === getInitial(terms[alignedWords.length] ?? '')) {
      alignedWords.push(word);
    }
  }
  return alignedWords.length === terms.length ? alignedWords : undefined;
};

export interface TextSegment {
  text: string;
  /** The term that `text` is an occurrence of. */
  term?: string;
}

/** Splits `text` around whole-word occurrences of `terms` and their plurals, in any case. */
export const splitAtTerms = (text: string, terms: readonly string[]): TextSegment[] => {
  if (terms.length === 0) {
    return [{ text }];
  }
  const longestFirst = [...terms].sort((first, second) => second.length - first.length);
  const groups = longestFirst.map(term => `(${term.replace(PATTERN_SYNTAX, '\\$&')})`).join('|');
  const pattern = new RegExp(`(?<![\\p{L}\\p{N}])(?:${groups})s?(?![\\p{L}\\p{N}])`, 'giu');
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(pattern)) {
    const term = longestFirst[match.slice(1).findIndex(Boolean)];
    segments.push({ text: text.slice(offset, match.index) }, { text: match[0], term });
    offset = match.index + match[0].length;
  }
  return [...segments, { text: text.slice(offset) }].filter(segment => segment.text);
};
