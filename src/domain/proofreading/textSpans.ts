import type { Range, TextSpan } from './types';

export const PARAGRAPH_SEPARATOR = '\n\n';

const findSpans = (text: string, pattern: RegExp): TextSpan[] => {
  const spans: TextSpan[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    spans.push({ text: match[0], start: match.index, end: pattern.lastIndex });
  }
  return spans;
};

export const splitWords = (text: string): TextSpan[] => findSpans(text, /\S+/g);

/** Splits at blank lines. A paragraph starts and ends with a word. */
export const splitParagraphs = (text: string): TextSpan[] => {
  const ranges: Range[] = [];
  for (const { start, end } of splitWords(text)) {
    const previous = ranges.at(-1);
    if (previous && !/\n\s*\n/.test(text.slice(previous.end, start))) {
      previous.end = end;
    } else {
      ranges.push({ start, end });
    }
  }
  return ranges.map(range => ({ ...range, text: text.slice(range.start, range.end) }));
};

/** Returns the last span that starts at or before `offset`, else the first span. */
export const findSpanAtOffset = <Span extends Range>(
  spans: readonly Span[],
  offset: number,
): Span | undefined => {
  const nextIndex = spans.findIndex(span => span.start > offset);
  return spans.at(nextIndex === -1 ? -1 : Math.max(nextIndex - 1, 0));
};

export const replaceRange = (text: string, range: Range, replacement: string): string =>
  text.slice(0, range.start) + replacement + text.slice(range.end);

const countLineBreaks = (whiteSpace: string): number => whiteSpace.split('\n').length - 1;

/** Removes `range` and one of its two separators, keeping the one with more line breaks. */
export const removeRange = (text: string, range: Range): string => {
  const before = text.slice(0, range.start).trimEnd();
  const after = text.slice(range.end).trimStart();
  if (before === '' || after === '') {
    return before + after;
  }
  const leading = text.slice(before.length, range.start);
  const trailing = text.slice(range.end, text.length - after.length);
  const separator = countLineBreaks(trailing) > countLineBreaks(leading) ? trailing : leading;
  return before + separator + after;
};

/** Returns the range of `text` that differs from `previousText`; empty after a pure deletion. */
export const findChangedRange = (previousText: string, text: string): Range => {
  const sharedLength = Math.min(previousText.length, text.length);
  let start = 0;
  while (start < sharedLength && previousText[start] === text[start]) {
    start++;
  }
  let suffixLength = 0;
  while (
    suffixLength < sharedLength - start &&
    previousText.at(-1 - suffixLength) === text.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  return { start, end: text.length - suffixLength };
};

export interface WordParts {
  prefix: string;
  core: string;
  suffix: string;
}

/** Separates the surrounding punctuation. A word of punctuation alone is its own core. */
export const splitPunctuation = (word: string): WordParts => {
  const characters = Array.from(word);
  const isCore = characters.map(character => !/\p{P}/u.test(character));
  const start = isCore.indexOf(true);
  if (start === -1) {
    return { prefix: '', core: word, suffix: '' };
  }
  const end = isCore.lastIndexOf(true) + 1;
  return {
    prefix: characters.slice(0, start).join(''),
    core: characters.slice(start, end).join(''),
    suffix: characters.slice(end).join(''),
  };
};

/** The API's limit on a page's text, in characters. */
const MAX_PAGE_TEXT_LENGTH = 50_000;

export const isTextTooLong = (text: string): boolean =>
  text.length > MAX_PAGE_TEXT_LENGTH && Array.from(text).length > MAX_PAGE_TEXT_LENGTH;
