import { foldText, unfoldRange, type TextRange } from './foldText';

export interface SearchDocument {
  id: string;
  text: string;
  foldedText: string;
}

export interface SearchMatch {
  document: SearchDocument;
  /** In `foldedText`. `createExcerpt` maps it to `text`, so only displayed matches pay for that. */
  foldedRange: TextRange;
}

export interface Excerpt {
  range: TextRange;
  before: string;
  match: string;
  after: string;
}

const EXCERPT_BEFORE_LENGTH = 40;
const EXCERPT_AFTER_LENGTH = 120;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

export const createSearchDocument = (id: string, text: string): SearchDocument => ({
  id,
  text,
  foldedText: foldText(text),
});

/** Finds the first occurrence that starts a word, else the first occurrence. */
const findOccurrence = (text: string, term: string) => {
  const firstIndex = text.indexOf(term);
  for (let index = firstIndex; index !== -1; index = text.indexOf(term, index + 1)) {
    if (!WORD_CHARACTER.test(text.charAt(index - 1))) {
      return { range: { start: index, end: index + term.length }, isWordStart: true };
    }
  }
  return firstIndex === -1
    ? null
    : { range: { start: firstIndex, end: firstIndex + term.length }, isWordStart: false };
};

/**
 * Returns the documents that hold every word of the query. The exact phrase at the start of a word
 * ranks first, then the phrase inside a word, then separate words; ties keep the given order.
 */
export const searchDocuments = (
  documents: readonly SearchDocument[],
  query: string,
): SearchMatch[] => {
  const phrase = foldText(query).trim();
  if (phrase === '') {
    return [];
  }
  const terms = phrase.split(' ');
  const longestTerm = terms.reduce((longest, term) =>
    term.length > longest.length ? term : longest,
  );
  const wordStartMatches: SearchMatch[] = [];
  const innerMatches: SearchMatch[] = [];
  const separateTermMatches: SearchMatch[] = [];

  for (const document of documents) {
    const { foldedText } = document;
    if (!terms.every(term => foldedText.includes(term))) {
      continue;
    }
    const phraseOccurrence = findOccurrence(foldedText, phrase);
    if (phraseOccurrence) {
      const matches = phraseOccurrence.isWordStart ? wordStartMatches : innerMatches;
      matches.push({ document, foldedRange: phraseOccurrence.range });
    } else {
      const start = foldedText.indexOf(longestTerm);
      separateTermMatches.push({
        document,
        foldedRange: { start, end: start + longestTerm.length },
      });
    }
  }
  return [...wordStartMatches, ...innerMatches, ...separateTermMatches];
};

const collapseSpaces = (text: string): string => text.replace(/\s+/g, ' ');

/** Returns the match in the original text, with its context cut at word boundaries. */
export const createExcerpt = ({ document: { text }, foldedRange }: SearchMatch): Excerpt => {
  const range = unfoldRange(text, foldedRange);
  const contextStart = Math.max(0, range.start - EXCERPT_BEFORE_LENGTH);
  const contextEnd = range.end + EXCERPT_AFTER_LENGTH;
  const before = collapseSpaces(text.slice(contextStart, range.start));
  const after = collapseSpaces(text.slice(range.end, contextEnd));

  return {
    range,
    before: contextStart > 0 ? `…${before.replace(/^\S* /, '')}` : before,
    match: collapseSpaces(text.slice(range.start, range.end)),
    after: contextEnd < text.length ? `${after.replace(/ \S*$/, '')}…` : after,
  };
};
