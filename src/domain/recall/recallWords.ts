import { foldText, type TextRange } from '../text/foldText';

export interface RecallWord extends TextRange {
  /** As written, with the punctuation and dashes that follow it. */
  text: string;
  /** What is compared. */
  key: string;
}

const DASH = /[-\u2010-\u2015\u2212]/;
const MINUS = /[-\u2212]/;
/** Han and kana have no spaces between words, so each character is compared alone. */
const UNSPACED_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff]/;
/** Punctuation that separates words even when the space after it is left out. */
const SEPARATOR = /[,;:/!?…，。、；：]/;
const LETTER_OR_NUMBER = /[\p{L}\p{M}\p{N}]/u;
const DIGIT = /\d/;

/** Most words are of this form, and need none of the rules below. */
const PLAIN_WORD = /^([A-Za-z]+)[.,]?$/;

const SIGNED_NUMBER = /^[^\p{L}\p{N}]*-\.?\d/u;
/** A formula such as `HCO3-` or `Cl-`, whose last character is its charge. */
const ANION = /^\p{P}*(?:[A-Z][a-z]?\d*)+[-\u2212]\p{P}*$/u;
const THOUSANDS_SEPARATOR = /(\d),(?=\d{3}(?!\d))/g;
/** A number with its inner separators, or else a character that carries meaning. */
const SIGNIFICANT_PART = /\.?\d+(?:[.,:/]\d+)*|[\p{L}\p{M}\p{N}\p{Sm}\p{Sc}%°]/gu;

/** `isRunEnd` tells the charge of `Cl-` from the hyphen of `X-ray`. */
const createKey = (word: string, isRunEnd: boolean): string => {
  const folded = foldText(word).replace(THOUSANDS_SEPARATOR, '$1');
  // A full stop after a letter ends an abbreviation, as in `Fig.3`; it is no decimal point.
  const parts = folded.replace(/(\p{L})\./gu, '$1').match(SIGNIFICANT_PART);
  if (!parts) {
    return '';
  }
  const sign = SIGNED_NUMBER.test(folded) ? '-' : '';
  const charge = isRunEnd && ANION.test(word.normalize('NFKC')) ? '-' : '';
  return sign + parts.join('') + charge;
};

/** Whether a word ends between `index` and the next character of a run without white space. */
const isWordEnd = (run: string, wordStart: number, index: number): boolean => {
  const [previous, current, next] = [
    run.charAt(index - 1),
    run.charAt(index),
    run.charAt(index + 1),
  ];
  if (UNSPACED_CHARACTER.test(next)) {
    return true;
  }
  if (!LETTER_OR_NUMBER.test(next) || !LETTER_OR_NUMBER.test(run.slice(wordStart, index + 1))) {
    return false;
  }
  const isInsideNumber = DIGIT.test(previous) && DIGIT.test(next) && !DASH.test(current);
  const isSign = MINUS.test(current) && DIGIT.test(next) && /[=(<>^]/.test(previous);
  const isBreak = DASH.test(current) || SEPARATOR.test(current) || UNSPACED_CHARACTER.test(current);
  return isBreak && !isInsideNumber && !isSign;
};

/** Splits at white space and dashes. Punctuation that stands alone is no word. */
export const splitRecallWords = (text: string): RecallWord[] => {
  const words: RecallWord[] = [];
  for (const { 0: run, index: runStart } of text.matchAll(/\S+/g)) {
    const letters = PLAIN_WORD.exec(run)?.[1];
    if (letters) {
      words.push({
        start: runStart,
        end: runStart + run.length,
        text: run,
        key: letters.toLowerCase(),
      });
      continue;
    }
    let wordStart = 0;
    for (let index = 0; index < run.length; index += 1) {
      const isRunEnd = index === run.length - 1;
      if (isRunEnd || isWordEnd(run, wordStart, index)) {
        const word = run.slice(wordStart, index + 1);
        const range = { start: runStart + wordStart, end: runStart + index + 1 };
        words.push({ ...range, text: word, key: createKey(word, isRunEnd) });
        wordStart = index + 1;
      }
    }
  }
  return words.filter(word => word.key !== '');
};
