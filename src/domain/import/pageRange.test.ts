import {
  checkRange,
  createInitialRange,
  moveRangeStart,
  parseRangeEnd,
  selectRangeEnd,
} from './pageRange';

const pageLabels = ['i', 'ii', '1', '2', '3', '4', '1', '2'];
const bounds = { pageLabels, maxPageCount: 3 };
const createRange = (firstIndex, lastIndex) => ({
  first: selectRangeEnd(pageLabels, firstIndex),
  last: selectRangeEnd(pageLabels, lastIndex),
});

test.each([
  ['a printed label before a position', '3', 4],
  ['a Roman label in any case, with spaces', ' II ', 1],
  ['a position where no label matches', '7', 6],
  ['no page past the end', '9', null],
  ['no page for 0', '0', null],
  ['no page for an empty field', '', null],
  ['no page for a decimal', '1.5', null],
])('parseRangeEnd finds %s', (_name, text, expectedIndex) => {
  expect(parseRangeEnd(pageLabels, text).pageIndex).toBe(expectedIndex);
});

test('a repeated label names its first page from the start of the range', () => {
  expect(parseRangeEnd(pageLabels, '2', 5).pageIndex).toBe(7);
});

test('the initial range is the most pages that fit', () => {
  expect(createInitialRange(bounds)).toEqual(createRange(0, 2));
});

test.each([
  [2, 2, 'valid'],
  [2, 4, 'valid'],
  [2, 5, 'tooLong'],
  [2, 1, 'reversed'],
])('the range from index %i to %i is %s', (firstIndex, lastIndex, expectedStatus) => {
  expect(checkRange(createRange(firstIndex, lastIndex), 3).status).toBe(expectedStatus);
});

test('moving the start keeps a last page that still fits', () => {
  const range = moveRangeStart(createRange(0, 2), selectRangeEnd(pageLabels, 1), bounds);

  expect(range).toEqual(createRange(1, 2));
});

test('moving the start past the last page extends the range, within the PDF', () => {
  const range = moveRangeStart(createRange(0, 2), selectRangeEnd(pageLabels, 6), bounds);

  expect(range).toEqual(createRange(6, 7));
});
