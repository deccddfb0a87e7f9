export type IsbnParseResult =
  | { isbn: string; errorCode?: never }
  | { isbn?: never; errorCode: 'isbn_invalid' | 'isbn_check_digit_invalid' };

const PRINTED_PREFIX = /^\s*ISBN(?:[\p{Pd} ]?1[03](?=[:\s]))?:?/u;
const SEPARATOR = /[\s\p{Pd}\p{Cf}.\u2212]/gu;
const ISBN_SHAPE = /^(\d{9}[\dX]|\d{13})$/;

const hasValidCheckDigit = (isbn: string): boolean => {
  const digits = [...isbn].map(character => (character === 'X' ? 10 : Number(character)));
  if (digits.length === 10) {
    return digits.reduce((sum, digit, index) => sum + digit * (10 - index), 0) % 11 === 0;
  }
  return (
    digits.reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3), 0) % 10 === 0
  );
};

/**
 * Reduces an ISBN, as printed or typed, to its 10 or 13 characters. The device checks it too, so that
 * a book added offline is not refused later.
 */
export const parseIsbn = (text: string): IsbnParseResult => {
  const isbn = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(PRINTED_PREFIX, '')
    .replace(SEPARATOR, '');
  if (!ISBN_SHAPE.test(isbn) || (isbn.length === 13 && !/^97[89]/.test(isbn))) {
    return { errorCode: 'isbn_invalid' };
  }
  return hasValidCheckDigit(isbn) ? { isbn } : { errorCode: 'isbn_check_digit_invalid' };
};
