// With the `u` flag, a valid pair is one code point and does not match.
const unpairedSurrogates = /[\uD800-\uDFFF]/gu;

/** The form in which the server stores text: NFC, valid Unicode, and no NUL. */
export const normalizeText = (text: string): string =>
  text.replaceAll('\0', '').replace(unpairedSurrogates, '\uFFFD').normalize('NFC');
