import fc from 'fast-check';

import { checkRange, createInitialRange, moveRangeStart, parseRangeEnd } from './pageRange';

const label = fc.oneof(fc.nat(9).map(String), fc.constantFrom('xix', 'A-1', 'Cover'));
const pageLabels = fc.array(label, { minLength: 1 });

describe('parseRangeEnd', () => {
  it('finds a page by its own label, from that page on', () => {
    fc.assert(
      fc.property(pageLabels, labels => {
        labels.forEach((text, index) =>
          expect(parseRangeEnd(labels, ` ${text.toUpperCase()} `, index).pageIndex).toBe(index),
        );
      }),
      { seed: 1 },
    );
  });

  it('gives a valid range or an unknown page for any typed first page', () => {
    const typedText = fc.oneof(label, fc.integer().map(String), fc.string());

    fc.assert(
      fc.property(pageLabels, typedText, (labels, text) => {
        const bounds = { pageLabels: labels, maxPageCount: 3 };
        const first = parseRangeEnd(labels, text);
        const range = moveRangeStart(createInitialRange(bounds), first, bounds);

        expect(checkRange(range, 3).status).toBe(
          first.pageIndex === null ? 'unknownPage' : 'valid',
        );
        expect(range.last.pageIndex).toBeLessThan(labels.length);
      }),
      { seed: 1 },
    );
  });
});
