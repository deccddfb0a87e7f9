import { findSpanAtOffset, PARAGRAPH_SEPARATOR, replaceRange, splitParagraphs } from './textSpans';
import type { AlignedWord, Extraction, LeftOutLine } from './types';
import { findNearestWord, getBounds, listCorners } from './wordBoxes';

/** Returns the left-out lines that are not yet a paragraph of `text`. */
export const findRestorableLines = (text: string, extraction: Extraction | null): LeftOutLine[] => {
  const paragraphs = new Set(splitParagraphs(text).map(paragraph => paragraph.text));
  return extraction?.leftOutLines.filter(line => !paragraphs.has(line.text.trim())) ?? [];
};

/** Inserts `line` as a paragraph, before or after the paragraph nearest to it in the image. */
export const restoreLine = (
  text: string,
  line: LeftOutLine,
  words: readonly AlignedWord[],
  extraction: Extraction,
): string => {
  const { left, top, right, bottom } = getBounds(listCorners(line.box));
  const centre = { x: (left + right) / 2, y: (top + bottom) / 2 };
  const nearest = findNearestWord(centre, words, extraction);
  const paragraph = findSpanAtOffset(splitParagraphs(text), nearest?.word.start ?? text.length);
  if (!paragraph) {
    return line.text;
  }
  const isAbove = nearest !== null && centre.y < nearest.bounds.top;
  const ordered = isAbove ? [line.text, paragraph.text] : [paragraph.text, line.text];
  return replaceRange(text, paragraph, ordered.join(PARAGRAPH_SEPARATOR));
};
