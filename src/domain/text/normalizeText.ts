// With the `u` flag, a valid pair is one code point and does not match.
const UNPAIRED_SURROGATES = /[\uD800-\uDFFF]/gu;

/** The form in which the server stores text: NFC, valid Unicode, and no NUL. */
export const normalizeText = (text: string): string =>
  text.replaceAll('\0', '').replace(UNPAIRED_SURROGATES, '\uFFFD').normalize('NFC');
