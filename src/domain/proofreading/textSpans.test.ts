import {
  findChangedRange,
  findSpanAtOffset,
  removeRange,
  splitParagraphs,
  splitPunctuation,
  splitWords,
} from './textSpans';

test('splits paragraphs at blank lines only', () => {
  const paragraphs = splitParagraphs(' one\ntwo \n \n\nthree\r\n\r\nfour\n');
  expect(paragraphs.map(paragraph => paragraph.text)).toEqual(['one\ntwo', 'three', 'four']);
});

test.each([
  [0, 'one'],
  [4, 'one'],
  [5, 'two'],
  [99, 'two'],
])('offset %d belongs to the word "%s"', (offset, expected) => {
  expect(findSpanAtOffset(splitWords(' one two'), offset).text).toBe(expected);
});

test.each([
  ['a X b', 'a b'],
  ['X b', 'b'],
  ['a X', 'a'],
  ['a X\n\nb', 'a\n\nb'],
  ['a\n\nX b', 'a\n\nb'],
  ['a\n\nX\n\nb', 'a\n\nb'],
])('removing X from %j leaves %j', (text, expected) => {
  const start = text.indexOf('X');
  expect(removeRange(text, { start, end: start + 1 })).toBe(expected);
});

test.each([
  ['a cat', 'a coat', { start: 3, end: 4 }],
  ['a coat', 'a cat', { start: 3, end: 3 }],
  ['aa', 'aaa', { start: 2, end: 3 }],
])('finds what changed from %j to %j', (previousText, text, expected) => {
  expect(findChangedRange(previousText, text)).toEqual(expected);
});

test.each([
  ['(“cell’s”),', { prefix: '(“', core: 'cell’s', suffix: '”),' }],
  ['Ca²⁺.', { prefix: '', core: 'Ca²⁺', suffix: '.' }],
  ['...', { prefix: '', core: '...', suffix: '' }],
])('separates the punctuation of %j', (word, expected) => {
  expect(splitPunctuation(word)).toEqual(expected);
});
