export interface TextRange {
  /** UTF-16 offset of the first character. */
  start: number;
  /** UTF-16 offset after the last character. */
  end: number;
}

const RAISED_OR_LOWERED_RUN = /[²³¹\u2070-\u209c]+/g;
/** A letter, or a bracketed group that ends in one, as before the 2 of `Ca(OH)₂`. */
const ENDS_WITH_LETTER = /[\p{L}\p{M}][)\]]?$/u;
const LETTER_CONTEXT_LENGTH = 3;

/** Ligatures, the ellipsis, the micro sign and full-width forms. */
const COMPATIBILITY_FORM = /[\ufb00-\ufb06…µ\uff01-\uff5e]/g;
const SINGLE_QUOTE = /[‘’‚‛′ʼ`´]/g;
const DOUBLE_QUOTE = /[“”„‟″«»]/g;
const DASH = /[\u2010-\u2015\u2212]/g;
const INVISIBLE_CHARACTER = /[\u00ad\u200b\u2060\ufeff]/g;
/** Any white space other than one plain space, which needs no replacement. */
const IRREGULAR_SPACE = /\s{2,}|[^\S ]/g;

const flattenAfterLetter = (run: string, offset: number, text: string): string => {
  const context = text.slice(Math.max(0, offset - LETTER_CONTEXT_LENGTH), offset);
  return ENDS_WITH_LETTER.test(context) ? run.normalize('NFKC') : run;
};

/**
 * Returns the form in which texts are compared: one case, plain quotes, dashes and spaces, and plain
 * characters for those raised or lowered after a letter (`Ca²⁺` is `ca2+`). Accents are kept, and
 * so is an exponent: `10²` is not `102`.
 */
export const foldText = (text: string): string =>
  text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(RAISED_OR_LOWERED_RUN, flattenAfterLetter)
    .replace(COMPATIBILITY_FORM, character => character.normalize('NFKC'))
    .replace(SINGLE_QUOTE, "'")
    .replace(DOUBLE_QUOTE, '"')
    .replace(DASH, '-')
    .replace(IRREGULAR_SPACE, ' ')
    .toLowerCase()
    .replace(/ς/g, 'σ');

/** Binary search for the length of the shortest prefix that folds to `foldedLength` or more. */
const findPrefixLength = (text: string, foldedLength: number): number => {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (foldText(text.slice(0, middle)).length < foldedLength) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/** Maps a non-empty range of `foldText(text)` to the characters of `text` that it came from. */
export const unfoldRange = (text: string, foldedRange: TextRange): TextRange => ({
  start: findPrefixLength(text, foldedRange.start + 1) - 1,
  end: findPrefixLength(text, foldedRange.end),
});
