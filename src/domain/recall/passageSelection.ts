import { splitParagraphs, splitWords, type Range } from '../proofreading';
import { splitRecallWords } from './recallWords';

export type SelectionUnit = 'sentence' | 'word';

export interface PassageSelection extends Range {
  /** Only the first word is chosen so far. */
  isOpen: boolean;
}

const SENTENCE_END = /[.!?…。！？]["'”’)\]]*$/;
const LOWER_CASE_START = /^\p{P}*\p{Ll}/u;
/** An initial, `e.g.`, or an abbreviation that usually precedes a name or a number. */
const ABBREVIATION =
  /^\p{P}*(?:\p{Lu}|(?:\p{L}\.)+\p{L}|[Ff]igs?|[Ee]qs?|Dr|Mrs?|Ms|Prof|St|No|Vol|Ch|pp?|vs|cf|ca?|al|approx)\.$/u;

const MAX_OPENING_WORD_COUNT = 4;
/** The cue gives away at most one word in this many. */
const PASSAGE_WORDS_PER_OPENING_WORD = 5;

const splitSentences = (paragraph: string): Range[] => {
  const sentences: Range[] = [];
  let previousWord = '';
  for (const { text, start, end } of splitWords(paragraph)) {
    const sentence = sentences.at(-1);
    const isSentenceStart =
      SENTENCE_END.test(previousWord) &&
      !ABBREVIATION.test(previousWord) &&
      !LOWER_CASE_START.test(text);
    if (sentence && !isSentenceStart) {
      sentence.end = end;
    } else {
      sentences.push({ start, end });
    }
    previousWord = text;
  }
  return sentences;
};

/** The ranges of `text` that a tap can choose, paragraph by paragraph. */
export const splitSelectableRanges = (text: string, unit: SelectionUnit): Range[][] =>
  splitParagraphs(text).map(paragraph =>
    (unit === 'word' ? splitWords : splitSentences)(paragraph.text).map(({ start, end }) => ({
      start: paragraph.start + start,
      end: paragraph.start + end,
    })),
  );

/** Words are tapped in pairs, in either order; any other tap starts a new selection. */
export const selectRange = (
  selection: PassageSelection | undefined,
  tapped: Range,
  unit: SelectionUnit,
): PassageSelection =>
  selection?.isOpen
    ? {
        start: Math.min(selection.start, tapped.start),
        end: Math.max(selection.end, tapped.end),
        isOpen: false,
      }
    : { start: tapped.start, end: tapped.end, isOpen: unit === 'word' };

/** The first words, which identify a hidden passage. Empty when it is too short to spare one. */
export const getPassageOpening = (passage: string): string => {
  const words = splitRecallWords(passage);
  const wordCount = Math.floor(words.length / PASSAGE_WORDS_PER_OPENING_WORD);
  const end = words[Math.min(wordCount, MAX_OPENING_WORD_COUNT) - 1]?.end ?? 0;
  return passage
    .slice(0, end)
    .replace(/\s+/g, ' ')
    .replace(/[,;:.]$/, '');
};
