import { findDifferences, getExcerpt, getJoinedExcerpts, groupDifferences } from './excerpts';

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

test.each([
  ['overlapping contexts', 'a b c d e f g', [2]],
  ['disjoint contexts', 'a b c d e f g h', [1, 1]],
  ['separate lines', 'a\nb', [1, 1]],
])('groups differences with %s', (_name, gap, expectedSizes) => {
  const firstText = `one ${gap} two`;

  const groups = groupDifferences(firstText, findDifferences(firstText, `1 ${gap} 2`));

  expect(groups.map(group => group.length)).toEqual(expectedSizes);
});

test('joined excerpts mark each range and repeat no word', () => {
  const ranges = [
    { start: 2, end: 3 },
    { start: 6, end: 7 },
  ];

  expect(getJoinedExcerpts('a X b Y c', ranges)).toEqual([
    { before: 'a ', text: 'X', after: ' b ' },
    { before: '', text: 'Y', after: ' c' },
  ]);
});
