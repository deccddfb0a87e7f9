import { findNextPageToReview } from './reviewQueue';

const findNextId = (statuses, pageId) =>
  findNextPageToReview(
    statuses.map((status, index) => ({ id: `${index}`, status })),
    pageId,
  )?.id;

test('skips pages that do not need review', () => {
  expect(findNextId(['needs_review', 'approved', 'extracting', 'needs_review'], '0')).toBe('3');
});

test('wraps to the start of the chapter', () => {
  expect(findNextId(['needs_review', 'approved', 'needs_review'], '2')).toBe('0');
});

test('never returns the current page', () => {
  expect(findNextId(['needs_review'], '0')).toBeUndefined();
});
