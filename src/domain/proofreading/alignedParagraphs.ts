import { splitParagraphs } from './textSpans';
import type { AlignedWord, Extraction } from './types';

/** Splits `text` into paragraphs. One is a heading when all its extracted words were read as one. */
export const splitAlignedParagraphs = (
  text: string,
  words: readonly AlignedWord[],
  extraction: Extraction | null,
) => {
  let wordIndex = 0;
  return splitParagraphs(text).map(paragraph => {
    const firstIndex = wordIndex;
    while ((words[wordIndex]?.start ?? Infinity) < paragraph.end) {
      wordIndex++;
    }
    const ownWords = words.slice(firstIndex, wordIndex);
    const sources = ownWords.flatMap(word => word.source ?? []);
    const isHeading =
      sources.length > 0 && sources.every(({ start }) => extraction?.words[start]?.isHeading);
    return { ...paragraph, words: ownWords, isHeading };
  });
};

export type AlignedParagraph = ReturnType<typeof splitAlignedParagraphs>[number];
