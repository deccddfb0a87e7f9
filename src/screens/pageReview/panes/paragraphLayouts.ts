import type { LayoutRectangle } from 'react-native';

import { findSpanAtOffset, type Range } from '../../../domain/proofreading';

// A phone cannot measure a span inside a `Text`, so positions are interpolated within the
// paragraph, which is accurate to about a line.

/** By paragraph index. */
export type ParagraphLayouts = ReadonlyMap<number, LayoutRectangle>;

/** Returns undefined until the paragraph has been laid out. */
export const getOffsetY = (
  offset: number,
  paragraphs: readonly Range[],
  layouts: ParagraphLayouts,
): number | undefined => {
  const paragraph = findSpanAtOffset(paragraphs, offset);
  const layout = paragraph && layouts.get(paragraphs.indexOf(paragraph));
  return (
    layout &&
    layout.y + ((offset - paragraph.start) / (paragraph.end - paragraph.start)) * layout.height
  );
};

export const getOffsetAtY = (
  y: number,
  paragraphs: readonly Range[],
  layouts: ParagraphLayouts,
): number => {
  for (const [index, { start, end }] of paragraphs.entries()) {
    const layout = layouts.get(index);
    if (layout && y < layout.y + layout.height) {
      return Math.round(start + (Math.max(y - layout.y, 0) / layout.height) * (end - start));
    }
  }
  return paragraphs.at(-1)?.end ?? 0;
};
