import type { Schemas } from '../../src/services/api';

const WORDS_PER_LINE = 8;
const LINE_HEIGHT = 0.03;

export interface PageReading {
  text: string;
  /** Suggestions, likeliest first, by the word as it stands in `text`. */
  lowConfidenceWords?: Record<string, string[]>;
  leftOutLines?: Schemas['LeftOutLine'][];
  notices?: Schemas['PageNotice'][];
  pageLabel?: string;
}

const createBox = (wordIndex: number): Schemas['Quadrilateral'] => {
  const left = (wordIndex % WORDS_PER_LINE) / WORDS_PER_LINE;
  const right = left + 0.9 / WORDS_PER_LINE;
  const top = (Math.floor(wordIndex / WORDS_PER_LINE) * LINE_HEIGHT) % 1;
  const bottom = top + 0.8 * LINE_HEIGHT;
  return [left, top, right, top, right, bottom, left, bottom];
};

/** An extraction whose words are laid out on a regular grid. */
export const createExtraction = (
  id: string,
  pageId: string,
  { text, lowConfidenceWords = {}, leftOutLines = [] }: PageReading,
): Schemas['Extraction'] => ({
  id,
  pageId,
  imageKey: `${id}.jpg`,
  imageWidth: 1500,
  imageHeight: 2000,
  ocrText: text,
  leftOutLines,
  words: [...text.matchAll(/\S+/g)].map(({ 0: word, index: start }, wordIndex) => {
    const suggestions = new Map(Object.entries(lowConfidenceWords)).get(word);
    return {
      start,
      end: start + word.length,
      boxes: [createBox(wordIndex)],
      confidence: suggestions ? 0.4 : 0.99,
      ...(suggestions && {
        isLowConfidence: true,
        suggestions,
        isSuggestionLikelier: suggestions.length > 0,
      }),
    };
  }),
});
