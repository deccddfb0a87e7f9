import fc from 'fast-check';

import { parseIsbn } from './isbn';

const digit = fc.integer({ min: 0, max: 9 });

const isbn13 = fc.array(digit, { minLength: 9, maxLength: 9 }).map(titleDigits => {
  const digits = [9, 7, 8, ...titleDigits];
  const sum = digits.reduce((total, value, index) => total + value * (index % 2 ? 3 : 1), 0);
  return [...digits, (10 - (sum % 10)) % 10];
});

describe('parseIsbn', () => {
  it('reads an ISBN with any printed prefix and separators', () => {
    const prefix = fc.constantFrom('', 'ISBN ', 'isbn:', 'ISBN-13: ');
    const separator = fc.constantFrom('', '-', ' ', '–', '\u00a0', '\u200e');
    const separators = fc.array(separator, { minLength: 13, maxLength: 13 });

    fc.assert(
      fc.property(isbn13, prefix, separators, (digits, start, gaps) => {
        const printed = start + digits.map((value, index) => `${value}${gaps[index]}`).join('');

        expect(parseIsbn(printed)).toEqual({ isbn: digits.join('') });
      }),
      { seed: 1 },
    );
  });

  it('refuses an ISBN with one mistyped digit', () => {
    fc.assert(
      fc.property(isbn13, fc.nat(12), fc.integer({ min: 1, max: 9 }), (digits, position, shift) => {
        const mistyped = digits.map((value, index) =>
          index === position ? (value + shift) % 10 : value,
        );

        expect(parseIsbn(mistyped.join('')).errorCode).toBeDefined();
      }),
      { seed: 1 },
    );
  });
});
