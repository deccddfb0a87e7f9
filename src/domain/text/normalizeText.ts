// Babel rewrites a pattern with the `u` flag into one that also consumes the preceding character.
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

const replaceIfUnpaired = (surrogates: string) => (surrogates.length === 2 ? surrogates : '\uFFFD');

/** The form in which the server stores text: NFC, valid Unicode, and no NUL. */
export const normalizeText = (text: string): string =>
  text.replaceAll('\0', '').replace(SURROGATES, replaceIfUnpaired).normalize('NFC');
