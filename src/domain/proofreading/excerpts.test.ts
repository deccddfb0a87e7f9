import { findDifferences, getExcerpt } from './excerpts';

const listDifferences = (firstText, secondText) =>
  findDifferences(firstText, secondText).map(({ first, second }) => [
    firstText.slice(first.start, first.end),
    secondText.slice(second.start, second.end),
  ]);

test('an excerpt shows four words on each side', () => {
  expect(getExcerpt('a b c d e X f g h i j', { start: 10, end: 11 })).toEqual({
    before: '… b c d e ',
    text: 'X',
    after: ' f g h i …',
  });
});

test('an excerpt stops at the ends of its line', () => {
  expect(getExcerpt('a\n\nb X\n\nc', { start: 5, end: 6 })).toMatchObject({
    before: 'b ',
    after: '',
  });
});

test('lists each differing run of two texts', () => {
  expect(listDifferences('the cell wall is thin', 'the ce11 wall is very thin')).toEqual([
    ['cell ', 'ce11 '],
    ['', 'very '],
  ]);
});

test('a paragraph break is a difference', () => {
  expect(listDifferences('one two', 'one\n\ntwo')).toEqual([['one ', 'one\n\n']]);
});
