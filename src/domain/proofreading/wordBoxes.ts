import { alignWords } from './alignWords';
import type { AlignedWord, Extraction, Point, Quadrilateral, Range } from './types';

/** A tap this many word heights outside a box still selects its word. */
const TAP_TOLERANCE_IN_WORD_HEIGHTS = 1.5;

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const listCorners = (box: Quadrilateral): Point[] =>
  [0, 2, 4, 6].map(index => ({ x: box[index] ?? 0, y: box[index + 1] ?? 0 }));

export const getBounds = (points: readonly Point[]): Bounds => ({
  left: Math.min(...points.map(point => point.x)),
  top: Math.min(...points.map(point => point.y)),
  right: Math.max(...points.map(point => point.x)),
  bottom: Math.max(...points.map(point => point.y)),
});

export const getWordBoxes = (word: AlignedWord, extraction: Extraction | null): Quadrilateral[] =>
  word.source && extraction
    ? extraction.words.slice(word.source.start, word.source.end).flatMap(({ boxes }) => boxes)
    : [];

/** Returns the boxes of the words of `text` that overlap `range`, such as a cited quote. */
export const findRangeBoxes = (
  text: string,
  range: Range,
  extraction: Extraction | null,
): Quadrilateral[] =>
  alignWords(text, extraction)
    .filter(word => word.start < range.end && word.end > range.start)
    .flatMap(word => getWordBoxes(word, extraction));

export interface NearestWord {
  word: AlignedWord;
  bounds: Bounds;
  distanceInWordHeights: number;
}

export const findNearestWord = (
  point: Point,
  words: readonly AlignedWord[],
  extraction: Extraction,
): NearestWord | null => {
  const aspectRatio = extraction.imageWidth / extraction.imageHeight;
  let nearest: NearestWord | null = null;
  let nearestDistance = Infinity;
  for (const word of words) {
    for (const box of getWordBoxes(word, extraction)) {
      const bounds = getBounds(listCorners(box));
      const height = bounds.bottom - bounds.top;
      const gapX = Math.max(bounds.left - point.x, 0, point.x - bounds.right) * aspectRatio;
      // Measured from the centre line, because the boxes of tilted lines overlap vertically.
      const gapY = point.y - (bounds.top + height / 2);
      const distance = Math.hypot(gapX, gapY);
      if (distance < nearestDistance) {
        nearest = { word, bounds, distanceInWordHeights: distance / height };
        nearestDistance = distance;
      }
    }
  }
  return nearest;
};

export const findWordAtPoint = (
  point: Point,
  words: readonly AlignedWord[],
  extraction: Extraction,
): AlignedWord | null => {
  const nearest = findNearestWord(point, words, extraction);
  return nearest && nearest.distanceInWordHeights <= TAP_TOLERANCE_IN_WORD_HEIGHTS
    ? nearest.word
    : null;
};

/** Merges each run of boxes that continues one line of print into a single box. */
export const mergeLineBoxes = (boxes: readonly Quadrilateral[]): Quadrilateral[] => {
  const lines: Quadrilateral[] = [];
  for (const box of boxes) {
    const line = lines.at(-1);
    const previous = line && getBounds(listCorners(line));
    const { left, top, bottom } = getBounds(listCorners(box));
    if (
      line &&
      previous &&
      left > previous.left &&
      top < previous.bottom &&
      bottom > previous.top
    ) {
      lines[lines.length - 1] = [...line.slice(0, 2), ...box.slice(2, 6), ...line.slice(6)];
    } else {
      lines.push(box);
    }
  }
  return lines;
};
