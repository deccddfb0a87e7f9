import { findLabelRange, findQuoteRanges, groupCitationsByPage } from './sources';

it('groups quotes under the page that is cited first', () => {
  const citations = [
    { number: 1, pageId: 'b', quote: 'One', heading: 'Osmosis' },
    { number: 2, pageId: 'a', quote: 'Two' },
    { number: 3, pageId: 'b', quote: 'Three' },
  ];

  expect(groupCitationsByPage(citations)).toEqual([
    { pageId: 'b', quotes: ['One', 'Three'], heading: 'Osmosis' },
    { pageId: 'a', quotes: ['Two'] },
  ]);
});

it('finds no range for a quote that the text has lost', () => {
  expect(findQuoteRanges('Cells divide.', ['divide', 'grow'])).toEqual([
    { start: 6, end: 12 },
    undefined,
  ]);
});

it.each([
  [
    ['82', '83', '84'],
    ['82', '84'],
  ],
  [['82', '84'], undefined],
  [['xix', 'xx'], undefined],
])('gives labels %j the range %j', (labels, expected) => {
  expect(findLabelRange(labels)).toEqual(expected);
});
